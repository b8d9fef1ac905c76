import {
  DEAL_RADIUS_METRES,
  type DealListing,
  type DisplayCurrency,
  getDistanceMetres,
  type Page,
  type Position,
} from '@nightpin/core';
import type { Cursor, DealScope } from '../services/api.types';
import { type ApiResult, callApi, isConnectionFailure } from './callApi';
import type { AppThunk } from './store.types';

/** Cached deals were found around an earlier position, so their distances are measured again. */
function filterDealsNear(deals: DealListing[], position: Position): DealListing[] {
  return deals
    .map(deal => ({ ...deal, distance: getDistanceMetres(position, deal.hotel) }))
    .filter(deal => deal.distance <= DEAL_RADIUS_METRES);
}

/** Fetches a page of deals. The first page is saved, and is the fallback without a connection. */
export function loadDeals(
  scope: DealScope,
  currency: DisplayCurrency,
  cursor: Cursor,
): AppThunk<Promise<ApiResult<Page<DealListing>>>> {
  return async (dispatch, _getState, { tripCaches, platform }) => {
    const result = await dispatch(callApi(api => api.listDeals(scope, currency, cursor)));
    if (cursor !== null) return result;

    const cacheId = 'near' in scope ? 'near' : scope.interests.join();
    if (result.data) {
      tripCaches.deals
        .writeValue(cacheId, result.data.items)
        .catch(platform.crashReporter.reportError);
    } else if (isConnectionFailure(result.error)) {
      const cached = (await tripCaches.deals.readValue(cacheId)) ?? [];
      const items = 'near' in scope ? filterDealsNear(cached, scope.near) : cached;
      if (items.length > 0) return { data: { items, next: null } };
    }
    return result;
  };
}
