import { useWindowDimensions } from 'react-native';
import { PANE_WIDTH } from '../constants/layout.constants';
import { useIsWideLayout } from './useIsWideLayout';

export function useScreenWidth(): number {
  const { width } = useWindowDimensions();
  return useIsWideLayout() ? PANE_WIDTH : width;
}
