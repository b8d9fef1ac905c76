import { useWindowDimensions } from 'react-native';

const MAX_SHORT_WINDOW_HEIGHT = 480;

/** True for a phone on its side, where bars have to leave room for the content. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_WINDOW_HEIGHT;
}
