import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  FLOATING_SHADOW,
  MAP_CARD_MAX_WIDTH,
  RADIUS,
  SPACING,
} from '../../../constants/layout.constants';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { useAppSelector } from '../../../store/hooks';
import { PriceFilter } from '../filters/PriceFilter';
import { StarFilter } from '../filters/StarFilter';
import { CatalogueCredit } from './CatalogueCredit';
import { selectPreviewedHotel } from './HotelPreview';

export function FilterCard(): ReactNode {
  const styles = useStyles();
  // The card can be taller than the preview, and would show above it.
  const isHidden = useAppSelector(state => selectPreviewedHotel(state) !== undefined);
  return (
    <View testID="filter-card" style={[styles.card, isHidden && styles.hidden]}>
      <PriceFilter />
      <StarFilter />
      <CatalogueCredit />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAP_CARD_MAX_WIDTH,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.floating,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  hidden: { opacity: 0, pointerEvents: 'none' },
}));
