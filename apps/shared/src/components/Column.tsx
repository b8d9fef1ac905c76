import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../constants/layout.constants';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings leave. */
  fills?: boolean;
  /** Adds the page gutter on every side. */
  isPadded?: boolean;
}

export function Column({ gap, fills, isPadded, style, ...viewProps }: ColumnProps): ReactNode {
  return (
    <View
      style={[
        gap && { gap: SPACING[gap] },
        fills && styles.fills,
        isPadded && styles.padded,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  padded: { padding: SPACING.lg },
});
