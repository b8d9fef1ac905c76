import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.constants';
import { scaleWithText } from '../constants/typography.constants';
import type { PriceLabel } from '../utils/price.utils';
import { Card } from './Card';
import { Price } from './hotel/Price';

interface PriceGridProps {
  cells: { key: string; heading: ReactNode; price: PriceLabel | null }[];
}

export function PriceGrid({ cells }: PriceGridProps): ReactNode {
  return (
    <View style={styles.grid}>
      {cells.map(({ key, heading, price }) => (
        <Card key={key} style={styles.cell}>
          {heading}
          <Price label={price} align="start" variant="label" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: {
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: scaleWithText(128),
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
});
