import { STAR_LEVELS } from '@nightpin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../utils/format.utils';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { Stars } from '../Stars';

const LEVELS_DESCENDING = [...STAR_LEVELS].reverse();

interface RatingBreakdownProps {
  avgRating: number;
  ratingCount: number;
  ratingBreakdown: number[];
}

export function RatingBreakdown({
  avgRating,
  ratingCount,
  ratingBreakdown,
}: RatingBreakdownProps): ReactNode {
  const { t } = useTranslation();
  const getCount = (level: number): number => ratingBreakdown[level - 1] ?? 0;
  return (
    <Row wraps gap="xl" testID="rating-breakdown">
      <Column gap="xs" style={styles.average}>
        <AppText variant="brand">{formatNumber(avgRating, 1)}</AppText>
        <Stars kind="rating" value={avgRating} size={17} />
        <AppText variant="meta" color="muted">
          {t('rating.reviewCount', { count: ratingCount })}
        </AppText>
      </Column>
      <Column style={styles.bars}>
        {LEVELS_DESCENDING.map(level => (
          <Row
            key={level}
            accessible
            role="img"
            aria-label={`${t('hotel.stars', { count: level })}: ${t('rating.reviewCount', { count: getCount(level) })}`}
          >
            <AppText variant="chip" style={styles.digits}>
              {level}
            </AppText>
            <ProgressBar fraction={getCount(level) / ratingCount} color="star" />
            <AppText variant="meta" color="muted" style={[styles.digits, styles.count]}>
              {formatNumber(getCount(level))}
            </AppText>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  average: { alignItems: 'center' },
  bars: { flexGrow: 1, minWidth: 160 },
  digits: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  count: { minWidth: 28, textAlign: 'right' },
});
