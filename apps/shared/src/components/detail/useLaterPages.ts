import type { Page } from '@nightpin/core';
import { type PagedItems, type PagedQuery, usePagedItems } from '../../hooks/usePagedItems';

/** Joins a record's first page with the later pages, whose query is skipped until `startQuery` is called. */
export function useLaterPages<Item>(
  firstPage: Page<Item>,
  query: PagedQuery<Item> & { isUninitialized: boolean },
  startQuery: () => void,
): PagedItems<Item> {
  const later = usePagedItems(query);
  const loadSecondPage = query.isUninitialized ? startQuery : later.reload;
  return {
    ...later,
    items: [...firstPage.items, ...later.items],
    hasLoaded: true,
    hasMore: later.hasLoaded ? later.hasMore : firstPage.next !== null,
    loadMore: later.hasLoaded ? later.loadMore : loadSecondPage,
  };
}
