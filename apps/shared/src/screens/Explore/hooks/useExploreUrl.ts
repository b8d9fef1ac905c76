import {
  type NavigationProp,
  type RouteProp,
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual, useStore } from 'react-redux';
import { useMapFrame } from '../../../hooks/useMapFrame';
import type { ExploreStackParamList } from '../../../navigation/navigation.types';
import { openInitialArea } from '../../../store/explore/explore.thunks';
import { useAppDispatch } from '../../../store/hooks';
import type { AppState } from '../../../store/store.types';
import { formatExploreParams, parseExploreParams } from '../exploreParams';

// Browsers limit how often a page may replace its URL.
const URL_UPDATE_DELAY_MS = 300;

/** Opens the first area, from the screen's URL if it has one, and then keeps that URL current. */
export function useExploreUrl(): void {
  const navigation = useNavigation<NavigationProp<ExploreStackParamList>>();
  const { params } = useRoute<RouteProp<ExploreStackParamList>>();
  const store = useStore<AppState>();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { aspect } = useMapFrame();

  useEffect(() => {
    if (isFocused) void dispatch(openInitialArea(parseExploreParams(params), aspect));
  }, [aspect, dispatch, isFocused, params]);

  useEffect(() => {
    if (!isFocused) return;
    function updateUrl(): void {
      const { filter, results, map } = store.getState();
      if (results.result === null || map.latestSearch === null || map.isSearching) return;
      const currentParams = formatExploreParams({ ...filter, bbox: results.result.bbox });
      if (!shallowEqual(currentParams, params)) navigation.setParams(currentParams);
    }
    let timer = setTimeout(updateUrl, URL_UPDATE_DELAY_MS);
    const unsubscribe = store.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(updateUrl, URL_UPDATE_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isFocused, navigation, params, store]);
}
