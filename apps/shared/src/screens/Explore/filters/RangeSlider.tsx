import { clampNumber } from '@nightpin/core';
import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, Platform, View, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../constants/layout.constants';
import { createThemedStyles } from '../../../contexts/ThemeContext';
import { SliderThumb, THUMB_SIZE } from './SliderThumb';

/** Indexes of stops, with `low` below `high`. */
export interface IndexRange {
  low: number;
  high: number;
}

type Thumb = keyof IndexRange;
const THUMBS: Thumb[] = ['low', 'high'];

interface RangeSliderProps {
  range: IndexRange;
  lastIndex: number;
  labels: Record<Thumb, string>;
  describeIndex: (index: number) => string;
  onChange: (range: IndexRange) => void;
  /** Drawn above the track, between the centres of its first and last stop. */
  children: ReactNode;
}

/** Two thumbs over evenly spaced stops. Slider libraries would announce the index rather than the price. */
export function RangeSlider({
  range,
  lastIndex,
  labels,
  describeIndex,
  onChange,
  children,
}: RangeSliderProps): ReactNode {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(1);
  const drag = useRef({ thumb: 'low' as Thumb, trackPageX: 0 });
  const toPercent = (index: number): `${number}%` => `${(index / lastIndex) * 100}%`;

  function moveThumb(thumb: Thumb, index: number): void {
    const allowedIndex =
      thumb === 'low'
        ? clampNumber(index, 0, range.high - 1)
        : clampNumber(index, range.low + 1, lastIndex);
    if (allowedIndex !== range[thumb]) onChange({ ...range, [thumb]: allowedIndex });
  }

  function continueDrag({ nativeEvent }: GestureResponderEvent): void {
    const { thumb, trackPageX } = drag.current;
    moveThumb(thumb, Math.round(((nativeEvent.pageX - trackPageX) / trackWidth) * lastIndex));
  }

  function startDrag(event: GestureResponderEvent): boolean {
    const trackX = event.nativeEvent.locationX - THUMB_SIZE / 2;
    const isNearerLow = (trackX / trackWidth) * lastIndex < (range.low + range.high) / 2;
    drag.current = {
      thumb: isNearerLow ? 'low' : 'high',
      trackPageX: event.nativeEvent.pageX - trackX,
    };
    continueDrag(event);
    // True stops an Android scroll view from taking the gesture over.
    return true;
  }

  return (
    <View
      testID="range-slider"
      style={styles.slider}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
    >
      <View style={styles.content}>
        {children}
        <View style={styles.track}>
          <View
            style={[
              styles.selection,
              { left: toPercent(range.low), width: toPercent(range.high - range.low) },
            ]}
          />
          {THUMBS.map(thumb => (
            <SliderThumb
              key={thumb}
              label={labels[thumb]}
              index={range[thumb]}
              lastIndex={lastIndex}
              valueText={describeIndex(range[thumb])}
              left={toPercent(range[thumb])}
              onMove={index => moveThumb(thumb, index)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const BROWSER_DRAG_STYLE = {
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'pointer',
} as ViewStyle;

const useStyles = createThemedStyles(colors => ({
  slider: { minHeight: MIN_TOUCH_SIZE, ...Platform.select({ web: BROWSER_DRAG_STYLE }) },
  // Touches go to the slider itself, so that `locationX` is relative to it.
  content: {
    paddingHorizontal: THUMB_SIZE / 2,
    paddingBottom: THUMB_SIZE / 2,
    pointerEvents: 'none',
  },
  track: {
    height: 4,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  selection: { position: 'absolute', height: 4, backgroundColor: colors.accentFill },
}));
