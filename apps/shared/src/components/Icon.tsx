import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { type IconName, ICONS } from '../constants/icon.constants';
import type { ColorName } from '../constants/theme.constants';
import { useTheme } from '../contexts/ThemeContext';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const FIXED_SIZE = { flexShrink: 0 };

/** Decorative: the control or text around it carries the label. */
export const Icon = memo(function Icon({ name, size = 16, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  const [width, height, , , path] = ICONS[name].icon;
  // Font Awesome paths reach up to 32 units beyond their nominal box.
  const viewBox = `-32 -32 ${width + 64} ${height + 64}`;
  return (
    <Svg width={size} height={size} viewBox={viewBox} style={FIXED_SIZE} aria-hidden>
      <Path d={String(path)} fill={colors[color]} />
    </Svg>
  );
});
