import type { DisplayCurrency, HotelDetail, HotelSummary } from '@nightpin/core';
import { type ApiResult, callApi } from './callApi';
import { hotelRatingLoaded } from './explore/results.slice';
import { favouriteHotelsLoaded } from './favourites/favouriteHotels.slice';
import { selectFavouriteIds } from './favourites/favourites.slice';
import type { AppThunk } from './store.types';

export function storeFavouriteHotels(hotels: HotelSummary[]): AppThunk {
  return (dispatch, getState) => {
    dispatch(favouriteHotelsLoaded({ hotels, favouriteIds: [...selectFavouriteIds(getState())] }));
  };
}

/** Fetches a hotel, updates the rows that show it, and saves it for offline use. */
export function loadHotel(
  id: string,
  currency: DisplayCurrency,
): AppThunk<Promise<ApiResult<HotelDetail>>> {
  return async (dispatch, getState, { hotelCache, platform }) => {
    const result = await dispatch(callApi(api => api.getHotel(id, currency)));
    if (result.data) {
      const { avgRating, ratingCount } = result.data;
      dispatch(hotelRatingLoaded({ id, avgRating, ratingCount }));
      const favouriteIds = selectFavouriteIds(getState());
      if (favouriteIds.has(id)) dispatch(storeFavouriteHotels([result.data]));
      hotelCache
        .writeHotel(result.data, currency, favouriteIds)
        .catch(platform.crashReporter.reportError);
    }
    return result;
  };
}

/** Fetches several hotels, and takes the saved copy of each that cannot be fetched. Fails only if none is available. */
export function loadHotelsOrCached(
  ids: string[],
  currency: DisplayCurrency,
): AppThunk<Promise<ApiResult<HotelDetail[]>>> {
  return async (dispatch, _getState, { hotelCache }) => {
    async function loadHotelOrCached(id: string): Promise<ApiResult<HotelDetail>> {
      const result = await dispatch(loadHotel(id, currency));
      const cached = result.error && (await hotelCache.readHotel(id));
      return cached ? { data: cached } : result;
    }
    const results = await Promise.all(ids.map(loadHotelOrCached));
    const error = results.find(result => result.error)?.error;
    const hotels = results.flatMap(result => result.data ?? []);
    return error && hotels.length === 0 ? { error } : { data: hotels };
  };
}
