import { type BBox, type Position, type Suggestion } from '@nightpin/core';
import type { LocationResult } from '../../platform/platform.types';
import { callApi } from '../callApi';
import { locateUser, selectUserPosition } from '../location.slice';
import { selectCurrency } from '../settings.slice';
import type { AppThunk } from '../store.types';
import { filterChanged, type FilterState, selectHotelFilter } from './filter.slice';
import {
  cameraMoved,
  type MapSearch,
  searchFailed,
  searchStarted,
  userMovedMap,
} from './map.slice';
import { searchSucceeded } from './results.slice';

/** Without the poles, which a Mercator map stretches over most of the screen. */
const INHABITED_WORLD: BBox = [-180, -58, 180, 79];

function runSearch(options: Omit<MapSearch, 'currency'>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const search = { ...options, currency: selectCurrency(getState()) };
    dispatch(searchStarted(search));
    const filter = selectHotelFilter(getState());
    // Around a sight, distances are from the sight even when the user is close by.
    const near = search.destination?.kind === 'place' ? null : selectUserPosition(getState());
    const request = { area: search.area, filter, currency: search.currency, near };
    const { data: result, error } = await dispatch(callApi(api => api.searchHotels(request)));
    if (getState().map.latestSearch !== search) return;
    if (error) {
      dispatch(searchFailed(error));
      return;
    }
    dispatch(searchSucceeded({ result, searchedFilter: filter, destination: search.destination }));
    if (search.movesCamera && !getState().map.hasUserMoved) {
      dispatch(cameraMoved(result.bbox));
    }
  };
}

/** Moves the map to `bbox` and searches it. */
export function searchArea(
  bbox: BBox,
  destination: Suggestion | null = null,
): AppThunk<Promise<void>> {
  return runSearch({ area: { bbox }, destination, movesCamera: true });
}

/** `aspect` is the width of the visible map over its height. */
function searchAround(
  position: Position,
  aspect: number,
  destination: Suggestion | null = null,
): AppThunk<Promise<void>> {
  return runSearch({
    area: { around: { lat: position.lat, lng: position.lng }, aspect },
    destination,
    movesCamera: true,
  });
}

export function searchDestination(
  destination: Suggestion,
  aspect: number,
): AppThunk<Promise<void>> {
  // Where hotels are dense, a box in the map's own shape leaves no part of the screen without pins.
  const isDense = destination.wholeArea !== null || destination.kind === 'place';
  return isDense
    ? searchAround(destination, aspect, destination)
    : searchArea(destination.bbox, destination);
}

/** Searches the area that the user has moved the map to, or else repeats the latest search. */
export function repeatSearch(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { map, filter } = getState();
    if (map.hasUserMoved && filter.bbox) {
      await dispatch(
        runSearch({ area: { bbox: filter.bbox }, destination: null, movesCamera: false }),
      );
    } else if (map.latestSearch) {
      await dispatch(runSearch(map.latestSearch));
    }
  };
}

/** A fix that arrives after the user has searched or moved the map does not move it again. */
export function searchAroundUser(aspect: number): AppThunk<Promise<LocationResult>> {
  return async (dispatch, getState) => {
    const before = getState();
    const location = await dispatch(locateUser());
    const { map, filter } = getState();
    const hasMovedSince =
      map.hasUserMoved && (!before.map.hasUserMoved || filter.bbox !== before.filter.bbox);
    if (
      location.status === 'granted' &&
      !hasMovedSince &&
      map.latestSearch === before.map.latestSearch
    ) {
      await dispatch(searchAround(location.position, aspect));
    }
    return location;
  };
}

/** Opens the linked area, else the user's surroundings, else the last viewed area, else the world. */
export function openInitialArea(
  linkedFilter: Partial<FilterState>,
  aspect: number,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const { map, filter, results } = getState();
    if (map.cameraTarget !== null || map.latestSearch !== null) return;
    dispatch(filterChanged(linkedFilter));
    dispatch(
      cameraMoved(linkedFilter.bbox ?? results.result?.bbox ?? filter.bbox ?? INHABITED_WORLD),
    );

    if (linkedFilter.bbox) {
      const isSavedArea = String(linkedFilter.bbox) === String(results.result?.bbox);
      const search = dispatch(
        searchArea(linkedFilter.bbox, isSavedArea ? results.destination : null),
      );
      if (await platform.location.hasPermission()) await dispatch(locateUser());
      return search;
    }

    const searchFallbackArea = (): Promise<void> =>
      dispatch(searchArea(filter.bbox ?? INHABITED_WORLD));
    // A permission prompt can stay open for long, so the map is filled behind it.
    if (!(await platform.location.hasPermission()) && getState().map.latestSearch === null) {
      void searchFallbackArea();
    }
    await dispatch(searchAroundUser(aspect));
    if (getState().map.latestSearch === null && !getState().map.hasUserMoved) {
      await searchFallbackArea();
    }
  };
}

/** Retries after a failed search. Results in another currency are repriced, even after a pan or zoom. */
export function refreshStaleResults(): AppThunk {
  return (dispatch, getState) => {
    const { map, results, settings } = getState();
    const searchedCurrency = map.latestSearch?.currency ?? results.result?.currency;
    if (map.searchError === null && searchedCurrency === settings.currency) return;
    if (map.searchError !== null || map.latestSearch === null) {
      void dispatch(repeatSearch());
      return;
    }
    void dispatch(runSearch(map.latestSearch));
    // `searchStarted` clears this flag, which keeps the camera still and offers "Search this area".
    if (map.hasUserMoved) dispatch(userMovedMap());
  };
}
