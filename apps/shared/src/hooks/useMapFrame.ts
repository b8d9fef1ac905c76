import { clampNumber } from '@nightpin/core';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PANE_WIDTH, TAB_BAR_HEIGHT, TOP_BAR_HEIGHT } from '../constants/layout.constants';
import { MAX_TEXT_SCALE } from '../constants/typography.constants';
import type { MapInsets } from '../platform/map.types';
import { useIsWideLayout } from './useIsWideLayout';

// Half a price label, so that a pin at the edge of the searched area is whole.
const EDGE_INSET = 28;
const SEARCH_BAR_INSET = 80;
const FILTER_CARD_INSET = 186;
/** How much taller the filter card is at twice the text size. */
const FILTER_CARD_GROWTH = 48;
const MIN_HEIGHT_FOR_FILTER_CARD = 480;

interface MapFrame {
  /** The edges of the results map that controls cover. */
  insets: MapInsets;
  /** The width of the uncovered map over its height. */
  aspect: number;
  /** False where the filters are only in the List: beside it, and in a window that the card would fill. */
  hasFilterCard: boolean;
}

export function useMapFrame(): MapFrame {
  const window = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const hasFilterCard = !isWide && window.height >= MIN_HEIGHT_FOR_FILTER_CARD;
  const textGrowth = clampNumber(window.fontScale, 1, MAX_TEXT_SCALE) - 1;
  const cardInset = hasFilterCard
    ? FILTER_CARD_INSET + FILTER_CARD_GROWTH * textGrowth
    : EDGE_INSET;
  const top = isWide ? EDGE_INSET : safeArea.top + SEARCH_BAR_INSET;
  const bottom = isWide ? EDGE_INSET : safeArea.bottom + TAB_BAR_HEIGHT + cardInset;
  const insets = useMemo(
    () => ({ top, bottom, left: EDGE_INSET, right: EDGE_INSET }),
    [top, bottom],
  );

  const width = window.width - (isWide ? PANE_WIDTH : 0) - 2 * EDGE_INSET;
  const height = window.height - (isWide ? TOP_BAR_HEIGHT : 0) - top - bottom;
  return { insets, hasFilterCard, aspect: clampNumber(width / height, 0.25, 4) };
}
