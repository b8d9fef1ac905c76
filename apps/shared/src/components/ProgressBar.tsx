import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS } from '../constants/layout.constants';
import type { ColorName } from '../constants/theme.constants';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';

interface ProgressBarProps extends ViewProps {
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
}

export function ProgressBar({ fraction, color, ...viewProps }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.track} {...viewProps}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flexGrow: 1, borderRadius: RADIUS.round, backgroundColor: colors.divider },
  bar: { height: 8, borderRadius: RADIUS.round },
}));
