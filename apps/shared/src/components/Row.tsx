import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../constants/layout.constants';
import { mapValues } from '../utils/mapValues';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  wraps?: boolean;
  /** Pushes the first and last child to the edges. */
  spreads?: boolean;
}

/** Lays its children out side by side, centred vertically. */
export function Row({ gap = 'sm', wraps, spreads, style, ...viewProps }: RowProps): ReactNode {
  return (
    <View
      style={[styles.row, gapStyles[gap], wraps && styles.wraps, spreads && styles.spreads, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  spreads: { justifyContent: 'space-between' },
});
const gapStyles = StyleSheet.create(mapValues(SPACING, columnGap => ({ columnGap })));
