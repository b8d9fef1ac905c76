import { useEffect } from 'react';
import { openInitialArea } from '../store/explore/explore.thunks';
import { useAppDispatch } from '../store/hooks';
import { useIsWideLayout } from './useIsWideLayout';
import { useMapFrame } from './useMapFrame';

/** Gives the wide layout's results map its first area once `isShown`, also when Explore has not been opened. */
export function useInitialSideArea(isShown: boolean): void {
  const dispatch = useAppDispatch();
  const isWide = useIsWideLayout();
  const { aspect } = useMapFrame();
  useEffect(() => {
    if (isWide && isShown) void dispatch(openInitialArea({}, aspect));
  }, [aspect, dispatch, isShown, isWide]);
}
