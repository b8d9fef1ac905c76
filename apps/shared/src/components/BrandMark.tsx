import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../contexts/ThemeContext';

/** The map pin with a crescent moon from `assets/icon.svg`. */
const MARK_PATH =
  'M54 30a18 18 0 0 0-18 18c0 11.2 11.4 23.9 16.2 28.7a2.55 2.55 0 0 0 3.6 0C60.6 71.9 72 59.2 72 48a18 18 0 0 0-18-18zM52.6 37.1a8.8 8.8 0 0 0 12.3 12.3A11 11 0 1 1 52.6 37.1z';

export function BrandMark({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="29 29 50 50" aria-hidden>
      <Path d={MARK_PATH} fillRule="evenodd" fill={colors.accentFill} />
    </Svg>
  );
}
