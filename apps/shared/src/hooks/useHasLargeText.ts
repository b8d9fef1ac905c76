import { useScreenWidth } from './useScreenWidth';
import { useTextScale } from './useTextScale';

const MIN_UNSCALED_WIDTH = 260;

/** True when the text is so large for the screen that it needs the width of pictures and icons beside it. */
export function useHasLargeText(): boolean {
  return useScreenWidth() / useTextScale() < MIN_UNSCALED_WIDTH;
}
