import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../contexts/ToastContext';

/** Returns a function that opens an address in another app, or says that there is none for it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return url => void Linking.openURL(url).catch(() => showToast({ message: t('errors.noApp') }));
}
