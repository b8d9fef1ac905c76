import { getTargetPagePath, type NamedTarget } from '@nightpin/core';
import { useTranslation } from 'react-i18next';
import { useEnvironment } from '../contexts/EnvironmentContext';
import { useToast } from '../contexts/ToastContext';

/** Returns a function that shares `message` with the link to a hotel, city or place. */
export function useShareLink(): (target: NamedTarget, message: string) => Promise<void> {
  const { t } = useTranslation();
  const { platform, publicUrl } = useEnvironment();
  const showToast = useToast();
  return async (target, message) => {
    try {
      const outcome = await platform.shareContent({
        title: target.name,
        message,
        url: publicUrl + getTargetPagePath(target),
      });
      if (outcome === 'copied') showToast({ message: t('share.copied') });
    } catch {
      showToast({ message: t('share.failed') });
    }
  };
}
