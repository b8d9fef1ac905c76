import type { Page } from '@nightpin/core';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { Api, Cursor } from '../../services/api.types';
import { type ApiFailure, callApi } from '../callApi';
import type { AppDispatch } from '../store.types';

/** `Content` covers everything that a member's or a moderator's action can change. */
export const QUERY_TAGS = ['Catalogue', 'Content'] as const;

export const CURSOR_PAGING = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.next,
};

const runApiCall: BaseQueryFn<(api: Api) => Promise<unknown>, unknown, ApiFailure> = async (
  call,
  { dispatch },
) => {
  const { data, error } = await (dispatch as AppDispatch)(callApi(call));
  return error ? { error } : { data: data ?? null };
};

/** The server-data cache. Each endpoint's `query` returns a call on the `Api`. */
export const baseQueries = createApi({
  reducerPath: 'queries',
  baseQuery: runApiCall,
  tagTypes: QUERY_TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
