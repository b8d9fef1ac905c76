import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout.constants';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

interface PagerArrowsProps {
  index: number;
  count: number;
  onSelect: (index: number) => void;
}

/** Previous and next over a photo, for those who cannot swipe. Both wrap around. */
export function PagerArrows({ index, count, onSelect }: PagerArrowsProps): ReactNode {
  const { t } = useTranslation();
  if (count < 2) return null;
  return (
    <Row spreads style={[StyleSheet.absoluteFill, styles.arrows]}>
      <IconButton
        floats
        icon="back"
        color="text"
        label={t('photo.previous')}
        onPress={() => onSelect((index + count - 1) % count)}
      />
      <IconButton
        floats
        icon="forward"
        color="text"
        label={t('photo.next')}
        onPress={() => onSelect((index + 1) % count)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ arrows: { padding: SPACING.sm, pointerEvents: 'box-none' } });
