import type { CityGuide, CommunityOverview, DisplayCurrency, PlaceDetail } from '@nightpin/core';
import type { Api } from '../services/api.types';
import type { RecentCache } from '../storage/recentCache';
import { removePrivateContent } from '../storage/removePrivateContent';
import type { TripCaches } from '../storage/tripCaches';
import { type ApiResult, callApi, isConnectionFailure } from './callApi';
import type { AppThunk } from './store.types';

/** Fetches a record and saves it. Without a connection, resolves to the saved copy if there is one. */
function loadOrReadCached<Detail extends CommunityOverview>(
  id: string,
  call: (api: Api) => Promise<Detail>,
  getCache: (caches: TripCaches) => RecentCache<Detail>,
): AppThunk<Promise<ApiResult<Detail>>> {
  return async (dispatch, _getState, { tripCaches, platform }) => {
    const cache = getCache(tripCaches);
    const result = await dispatch(callApi(call));
    if (result.data) {
      cache
        .writeValue(id, removePrivateContent(result.data))
        .catch(platform.crashReporter.reportError);
    }
    const cached = result.error && isConnectionFailure(result.error) && (await cache.readValue(id));
    return cached ? { data: cached } : result;
  };
}

export function loadCity(
  id: string,
  currency: DisplayCurrency,
): AppThunk<Promise<ApiResult<CityGuide>>> {
  return loadOrReadCached(
    id,
    api => api.getCity(id, currency),
    caches => caches.cities,
  );
}

export function loadPlace(
  id: string,
  currency: DisplayCurrency,
): AppThunk<Promise<ApiResult<PlaceDetail>>> {
  return loadOrReadCached(
    id,
    api => api.getPlace(id, currency),
    caches => caches.places,
  );
}
