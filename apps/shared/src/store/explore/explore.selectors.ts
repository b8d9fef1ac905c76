import {
  countResultMatches,
  type HotelFilter,
  type HotelSummary,
  matchesFilter,
  sortHotels,
} from '@nightpin/core';
import { createSelector } from '@reduxjs/toolkit';
import type { AppState } from '../store.types';
import { selectHotelFilter, selectSortOrder } from './filter.slice';
import { selectResult } from './results.slice';

/** Hotels in the searched area that match the filter, including those inside clusters. */
export const selectMatchCount = createSelector(
  [selectResult, selectHotelFilter],
  (result, filter) => (result ? countResultMatches(result, filter) : 0),
);

const selectSortedHotels = createSelector([selectResult, selectSortOrder], (result, order) =>
  result ? sortHotels(result.hotels, order, result.distanceOrigin) : [],
);

export const selectMatchingHotels = createSelector(
  [selectSortedHotels, (_state: AppState, filter: HotelFilter) => filter],
  (hotels, filter) => hotels.filter(hotel => matchesFilter(hotel, filter)),
);

export function selectListedHotels(state: AppState): HotelSummary[] {
  return selectMatchingHotels(state, selectHotelFilter(state));
}

export type ResultStatus = 'none' | 'noHotels' | 'noMatches' | 'clustered' | 'complete';

export const selectResultStatus = createSelector(
  [selectResult, selectMatchCount],
  (result, matchCount): ResultStatus => {
    if (result === null) return 'none';
    if (result.total === 0) return 'noHotels';
    if (matchCount === 0) return 'noMatches';
    return result.clusters.length > 0 ? 'clustered' : 'complete';
  },
);
