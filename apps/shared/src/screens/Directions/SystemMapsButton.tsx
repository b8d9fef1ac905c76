import type { Position, TravelMode } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useEnvironment } from '../../contexts/EnvironmentContext';
import { useToast } from '../../contexts/ToastContext';

interface SystemMapsButtonProps {
  destination: Position;
  mode: TravelMode;
  variant: 'primary' | 'outlined';
}

export function SystemMapsButton({ destination, mode, variant }: SystemMapsButtonProps): ReactNode {
  const { t } = useTranslation();
  const { platform } = useEnvironment();
  const showToast = useToast();
  return (
    <Button
      variant={variant}
      icon="external"
      label={t('directions.openMaps')}
      onPress={() =>
        platform
          .openSystemMaps(destination, mode)
          .catch(() => showToast({ message: t('errors.noApp') }))
      }
    />
  );
}
