import { clampNumber, STAR_LEVELS } from '@nightpin/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ICONS } from '../constants/icon.constants';
import { scaleWithText } from '../constants/typography.constants';
import { useTheme } from '../contexts/ThemeContext';

/** The side of the square in which each 576 by 512 Font Awesome star is centred. */
const STAR_PITCH = 640;

interface StarsProps {
  value: number;
  /** A hotel class shows only its own stars; a rating shows all five. */
  kind: 'class' | 'rating';
  size?: number;
}

const Star = memo(function Star({ index, fillRatio }: { index: number; fillRatio: number }) {
  const { colors } = useTheme();
  const filledIcon = fillRatio === 1 ? ICONS.star : ICONS.starHalf;
  const [, , , , path] = (fillRatio === 0 ? ICONS.starOutline : filledIcon).icon;
  return (
    <Path
      d={String(path)}
      fill={fillRatio === 0 ? colors.muted : colors.star}
      transform={`translate(${index * STAR_PITCH} 0)`}
    />
  );
});

/** One drawing for all stars, because each `Svg` is a native view in every row of a list. */
export const Stars = memo(function Stars({ value, kind, size = 14 }: StarsProps) {
  const { t } = useTranslation();
  const label =
    kind === 'class' ? t('hotel.stars', { count: value }) : t('rating.outOfFive', { value });
  const levels = STAR_LEVELS.filter(level => kind === 'rating' || level <= value);
  const nearestHalf = Math.round(value * 2) / 2;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ width: scaleWithText(size * levels.length), height: scaleWithText(size) }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`-32 -64 ${STAR_PITCH * levels.length} ${STAR_PITCH}`}
        aria-hidden
      >
        {levels.map(level => (
          <Star
            key={level}
            index={level - 1}
            fillRatio={clampNumber(nearestHalf - level + 1, 0, 1)}
          />
        ))}
      </Svg>
    </View>
  );
});
