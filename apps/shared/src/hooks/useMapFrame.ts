import { clampNumber } from '@nightpin/core';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PANE_WIDTH, TAB_BAR_HEIGHT, TOP_BAR_HEIGHT } from '../constants/layout.constants';
import type { MapInsets } from '../platform/map.types';
import { useIsWideLayout } from './useIsWideLayout';
import { useTextScale } from './useTextScale';

// Half a price label, so that a pin at the edge of the searched area is whole.
const EDGE_INSET = 28;
const SEARCH_BAR_INSET = 80;
/** Without the filter card, the catalogue's credit floats under the search bar. */
const CREDIT_INSET = 22;
const FILTER_BUTTON_INSET = 84;
const FILTER_CARD_INSET = 198;
/** With larger text the chips grow, and the card's first row may be two. */
const LARGE_TEXT_FILTER_CARD_INSET = 238;
const MIN_UNCOVERED_HEIGHT = 220;

interface MapFrame {
  /** The edges of the results map that controls cover. */
  insets: MapInsets;
  /** The width of the uncovered map over its height. */
  aspect: number;
  /** False beside the List, which has the filters, and in a window that the card would fill. */
  hasFilterCard: boolean;
}

export function useMapFrame(): MapFrame {
  const window = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const cardInset = useTextScale() > 1 ? LARGE_TEXT_FILTER_CARD_INSET : FILTER_CARD_INSET;
  const searchBarInset = safeArea.top + SEARCH_BAR_INSET;
  const tabBarInset = safeArea.bottom + TAB_BAR_HEIGHT;
  const hasFilterCard =
    !isWide && window.height - searchBarInset - tabBarInset - cardInset >= MIN_UNCOVERED_HEIGHT;
  const top = isWide ? EDGE_INSET : searchBarInset + (hasFilterCard ? 0 : CREDIT_INSET);
  const filterInset = hasFilterCard ? cardInset : FILTER_BUTTON_INSET;
  const bottom = isWide ? EDGE_INSET : tabBarInset + filterInset;
  const insets = useMemo(
    () => ({ top, bottom, left: EDGE_INSET, right: EDGE_INSET }),
    [top, bottom],
  );

  const width = window.width - (isWide ? PANE_WIDTH : 0) - 2 * EDGE_INSET;
  const height = window.height - (isWide ? TOP_BAR_HEIGHT : 0) - top - bottom;
  return { insets, hasFilterCard, aspect: clampNumber(width / height, 0.25, 4) };
}
