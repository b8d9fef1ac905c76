import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';

export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} aria-label={t('common.loading')} />;
}
