import type { Page } from '@nightpin/core';
import { useMemo } from 'react';
import type { Failure } from '../utils/failure.utils';

/** The part of an RTK Query infinite query that a list needs. */
export interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: Failure;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => Promise<unknown>;
}

export interface PagedItems<Item> {
  items: Item[];
  hasLoaded: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  error: Failure | undefined;
  loadMore: () => void;
  reload: () => Promise<unknown>;
}

export function usePagedItems<Item>(query: PagedQuery<Item>): PagedItems<Item> {
  const { currentData, error, isFetching, hasNextPage } = query;
  const items = useMemo(() => currentData?.pages.flatMap(page => page.items) ?? [], [currentData]);
  return {
    items,
    hasLoaded: currentData !== undefined,
    hasMore: hasNextPage,
    isLoadingMore: isFetching,
    error: isFetching ? undefined : error,
    loadMore() {
      if (hasNextPage && !isFetching) query.fetchNextPage();
    },
    reload: () => query.refetch(),
  };
}
