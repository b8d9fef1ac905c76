import type { ReactNode } from 'react';
import { type DimensionValue, Platform, View } from 'react-native';
import { RADIUS } from '../../../constants/layout.constants';
import { createThemedStyles } from '../../../contexts/ThemeContext';

export const THUMB_SIZE = 26;

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 5,
  PageDown: -5,
  End: Infinity,
  Home: -Infinity,
};

interface SliderThumbProps {
  label: string;
  index: number;
  lastIndex: number;
  valueText: string;
  left: DimensionValue;
  onMove: (index: number) => void;
}

/** One end of the slider, adjustable by a screen reader and by keyboard. */
export function SliderThumb({
  label,
  index,
  lastIndex,
  valueText,
  left,
  onMove,
}: SliderThumbProps): ReactNode {
  const styles = useStyles();

  function handleKeyDown(event: { key: string; preventDefault: () => void }): void {
    const step = KEY_STEPS[event.key];
    if (step === undefined) return;
    event.preventDefault();
    onMove(index + step);
  }

  return (
    <View
      accessible
      tabIndex={0}
      // iOS maps only this spelling of the slider role to its adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={index}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      {...Platform.select({ web: { onKeyDown: handleKeyDown } as object })}
      style={[styles.thumb, { left }]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.accentFill,
    borderRadius: RADIUS.round,
    backgroundColor: colors.onFill,
  },
}));
