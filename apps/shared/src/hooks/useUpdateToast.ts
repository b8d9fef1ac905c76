import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnvironment } from '../contexts/EnvironmentContext';
import { useToast } from '../contexts/ToastContext';

/** Offers to reload when the platform has downloaded a new release. */
export function useUpdateToast(): void {
  const { t } = useTranslation();
  const { platform } = useEnvironment();
  const showToast = useToast();

  useEffect(
    () =>
      platform.subscribeToUpdates?.(reload =>
        showToast({
          message: t('app.updateReady'),
          action: { label: t('app.reload'), onPress: reload },
        }),
      ),
    [platform, showToast, t],
  );
}
