import { buildPriceHistogram, DEFAULT_FILTER } from '@nightpin/core';
import { type ReactNode, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../contexts/ThemeContext';
import { selectResult } from '../../../store/explore/results.slice';
import { useAppSelector } from '../../../store/hooks';
import type { IndexRange } from './RangeSlider';

const HEIGHT = 28;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH = 0.8;

/** One bar between each two stops, as a path in a space one unit wide for each bar. */
function drawBars(bucketCounts: number[]): string[] {
  const [freeCount = 0, firstCount = 0, ...otherCounts] = bucketCounts;
  const counts = [freeCount + firstCount, ...otherCounts];
  const maxCount = Math.max(...counts);
  return counts.map((count, index) => {
    const height = count === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (count / maxCount) * HEIGHT);
    return `M${index + (1 - BAR_WIDTH) / 2} ${HEIGHT}v${-height}h${BAR_WIDTH}v${height}z`;
  });
}

/** How the searched area's lowest rates are spread over the slider. */
export function PriceHistogram({ range }: { range: IndexRange }): ReactNode {
  const { colors } = useTheme();
  const result = useAppSelector(selectResult);
  const stars = useAppSelector(state => state.filter.stars);
  const bars = useMemo(
    () => drawBars(result ? buildPriceHistogram(result, { ...DEFAULT_FILTER, stars }) : []),
    [result, stars],
  );
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${bars.length} ${HEIGHT}`}
      preserveAspectRatio="none"
      aria-hidden
    >
      <Path d={bars.join('')} fill={colors.border} />
      <Path d={bars.slice(range.low, range.high).join('')} fill={colors.accentMuted} />
    </Svg>
  );
}
