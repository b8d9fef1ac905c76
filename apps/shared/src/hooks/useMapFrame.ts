import { clampNumber } from '@nightpin/core';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PANE_WIDTH, TAB_BAR_HEIGHT, TOP_BAR_HEIGHT } from '../constants/layout.constants';
import type { MapInsets } from '../platform/map.types';
import { useIsWideLayout } from './useIsWideLayout';

// Half a price label, so that a pin at the edge of the searched area is whole.
const EDGE_INSET = 28;
const SEARCH_BAR_INSET = 80;
const FILTER_CARD_INSET = 176;
// In a lower window the controls would leave no room, so the searched area reaches under them.
const MIN_HEIGHT_FOR_INSETS = 480;

export interface MapFrame {
  /** The edges of the results map that controls cover. */
  insets: MapInsets;
  /** The width of the uncovered map over its height. */
  aspect: number;
}

export function useMapFrame(): MapFrame {
  const window = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const clearsControls = !isWide && window.height >= MIN_HEIGHT_FOR_INSETS;
  const top = clearsControls ? safeArea.top + SEARCH_BAR_INSET : EDGE_INSET;
  const bottom = clearsControls ? safeArea.bottom + TAB_BAR_HEIGHT + FILTER_CARD_INSET : EDGE_INSET;
  const insets = useMemo(
    () => ({ top, bottom, left: EDGE_INSET, right: EDGE_INSET }),
    [top, bottom],
  );

  const width = window.width - (isWide ? PANE_WIDTH : 0) - 2 * EDGE_INSET;
  const height = window.height - (isWide ? TOP_BAR_HEIGHT : 0) - top - bottom;
  return { insets, aspect: clampNumber(width / height, 0.25, 4) };
}
