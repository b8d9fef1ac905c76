import { type ReactNode, startTransition } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  type ScrollViewProps,
} from 'react-native';

/** Reports scrolling in a transition, so that React yields to the browser while it renders new rows. */
export function ListScrollView({ onScroll, ...scrollViewProps }: ScrollViewProps): ReactNode {
  function reportScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    // The last event comes from a timer. If the screen is covered by then, its offset reads 0.
    if (event.nativeEvent.layoutMeasurement.height === 0) return;
    startTransition(() => onScroll?.(event));
  }

  return (
    <ScrollView
      {...scrollViewProps}
      // By default, react-native-web reports only the start and the end of a scroll.
      scrollEventThrottle={1}
      onScroll={reportScroll}
    />
  );
}
