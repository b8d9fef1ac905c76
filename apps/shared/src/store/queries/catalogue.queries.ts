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
      query: request => api => api.getCity(request.id, request.currency),
      providesTags: ['Content'],
    }),
    getPlace: build.query<PlaceDetail, RecordRequest>({
      query: request => api => api.getPlace(request.id, request.currency),
      providesTags: ['Content'],
    }),
    listDeals: build.infiniteQuery<
      Page<DealListing>,
      { scope: DealScope; currency: DisplayCurrency },
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: page => api =>
        api.listDeals(page.queryArg.scope, page.queryArg.currency, page.pageParam),
      providesTags: ['Catalogue'],
    }),
    getRoute: build.query<Route, RouteRequest>({
      query: request => api => api.getRoute(request),
      providesTags: ['Catalogue'],
    }),
  }),
});
