import type {
  CityGuide,
  DealListing,
  DisplayCurrency,
  HotelDetail,
  Page,
  PlaceDetail,
  Route,
  ServiceInfo,
  Suggestion,
} from '@nightpin/core';
import type { Cursor, DealScope, RouteRequest, SuggestionRequest } from '../../services/api.types';
import { loadDeals } from '../loadDeals';
import { loadCity, loadPlace } from '../loadGuide';
import { loadHotel, loadHotelsOrCached } from '../loadHotel';
import type { AppDispatch, StoreDependencies } from '../store.types';
import { baseQueries, CURSOR_PAGING } from './baseQueries';

interface RecordRequest {
  id: string;
  currency: DisplayCurrency;
}

export const {
  useGetServiceInfoQuery,
  useListSuggestionsQuery,
  useGetHotelQuery,
  useGetCachedHotelQuery,
  useListHotelDetailsQuery,
  useGetCityQuery,
  useGetPlaceQuery,
  useListDealsInfiniteQuery,
  useGetRouteQuery,
} = baseQueries.injectEndpoints({
  endpoints: build => ({
    getServiceInfo: build.query<ServiceInfo, undefined>({
      query: () => api => api.getServiceInfo(),
      providesTags: ['Catalogue'],
    }),
    listSuggestions: build.query<Suggestion[], SuggestionRequest>({
      query: request => api => api.listSuggestions(request),
      providesTags: ['Catalogue'],
    }),
    getHotel: build.query<HotelDetail, RecordRequest>({
      queryFn: ({ id, currency }, { dispatch }) =>
        (dispatch as AppDispatch)(loadHotel(id, currency)),
      providesTags: ['Content'],
    }),
    getCachedHotel: build.query<HotelDetail | null, string>({
      queryFn: async (id, { extra }) => ({
        data: await (extra as StoreDependencies).hotelCache.readHotel(id),
      }),
    }),
    listHotelDetails: build.query<HotelDetail[], { ids: string[]; currency: DisplayCurrency }>({
      queryFn: ({ ids, currency }, { dispatch }) =>
        (dispatch as AppDispatch)(loadHotelsOrCached(ids, currency)),
      providesTags: ['Content'],
    }),
    getCity: build.query<CityGuide, RecordRequest>({
      queryFn: ({ id, currency }, { dispatch }) =>
        (dispatch as AppDispatch)(loadCity(id, currency)),
      providesTags: ['Content'],
    }),
    getPlace: build.query<PlaceDetail, RecordRequest>({
      queryFn: ({ id, currency }, { dispatch }) =>
        (dispatch as AppDispatch)(loadPlace(id, currency)),
      providesTags: ['Content'],
    }),
    listDeals: build.infiniteQuery<
      Page<DealListing>,
      { scope: DealScope; currency: DisplayCurrency },
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: ({ queryArg: { scope, currency }, pageParam }, { dispatch }) =>
        (dispatch as AppDispatch)(loadDeals(scope, currency, pageParam)),
      providesTags: ['Catalogue'],
    }),
    getRoute: build.query<Route & Pick<RouteRequest, 'mode'>, RouteRequest>({
      query: request => async api => ({ ...(await api.getRoute(request)), mode: request.mode }),
      providesTags: ['Catalogue'],
    }),
  }),
});
