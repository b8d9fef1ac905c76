import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { SPACING } from '../../constants/layout.constants';
import { TextScaleLimitContext } from '../../contexts/TextScaleLimitContext';
import { selectIsOffline } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';
import { Notice } from './Notice';

export function OfflineBanner({
  style = styles.fullWidth,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    isOffline && (
      <TextScaleLimitContext value="bar">
        <Notice tone="warning" icon="offline" message={t('common.offline')} style={style} />
      </TextScaleLimitContext>
    )
  );
}

const styles = StyleSheet.create({ fullWidth: { borderRadius: 0, paddingHorizontal: SPACING.lg } });
