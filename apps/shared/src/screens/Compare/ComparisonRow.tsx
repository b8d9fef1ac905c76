import type { HotelDetail } from '@nightpin/core';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACING } from '../../constants/layout.constants';
import { createThemedStyles } from '../../contexts/ThemeContext';

interface ComparisonRowProps {
  hotels: HotelDetail[];
  label?: string;
  /** A cell with nothing to show gets a dash. */
  renderCell: (hotel: HotelDetail) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One cell for each hotel. A row that would hold only dashes is left out. */
export function ComparisonRow({ hotels, label, renderCell, style }: ComparisonRowProps): ReactNode {
  const styles = useStyles();
  const cells = hotels.map(hotel => ({ id: hotel.id, content: renderCell(hotel) }));
  if (cells.every(cell => !cell.content)) return null;
  return (
    <View style={[styles.row, style]}>
      {label !== undefined && (
        <AppText variant="tag" color="muted" headingLevel={2}>
          {label}
        </AppText>
      )}
      <View style={styles.cells}>
        {cells.map(({ id, content }) => (
          <View key={id} style={styles.cell}>
            {content || <AppText color="muted">–</AppText>}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
}));
