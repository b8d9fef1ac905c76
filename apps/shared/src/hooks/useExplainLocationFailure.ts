import { useTranslation } from 'react-i18next';
import { useEnvironment } from '../contexts/EnvironmentContext';
import { useToast } from '../contexts/ToastContext';
import type { LocationResult } from '../platform/platform.types';

/** Returns a function that tells the user why a location that they asked for did not arrive. */
export function useExplainLocationFailure(): (result: LocationResult) => void {
  const { t } = useTranslation();
  const { openSystemSettings } = useEnvironment().platform;
  const showToast = useToast();
  return ({ status }) => {
    if (status === 'granted') return;
    const action = openSystemSettings
      ? { label: t('common.openSettings'), onPress: openSystemSettings }
      : undefined;
    showToast({ message: t(`location.${status}`), action });
  };
}
