import { type ReactNode, startTransition } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** Reports scrolling in a transition, so that React yields to the browser while it renders new rows. */
export function ListScrollView({ onScroll, ...scrollViewProps }: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      {...scrollViewProps}
      // By default, react-native-web reports only the start and the end of a scroll.
      scrollEventThrottle={1}
      onScroll={event => startTransition(() => onScroll?.(event))}
    />
  );
}
