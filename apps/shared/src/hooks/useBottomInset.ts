import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../constants/layout.constants';
import { useIsWideLayout } from './useIsWideLayout';

/** The height that the home indicator and the tab bar cover at the bottom of this screen. */
export function useBottomInset(): number {
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isWide = useIsWideLayout();
  return useSafeAreaInsets().bottom + (isInsideTab && !isWide ? TAB_BAR_HEIGHT : 0);
}
