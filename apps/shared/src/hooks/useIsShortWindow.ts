import { useWindowDimensions } from 'react-native';

const MAX_PHONE_WIDTH = 480;

/** True for a phone on its side, where bars have to leave room for the content. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  // The width excludes an upright phone's browser, whose keyboard also reduces the height.
  return height <= MAX_PHONE_WIDTH && width > MAX_PHONE_WIDTH;
}
