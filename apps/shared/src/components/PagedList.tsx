import type { ReactElement, ReactNode } from 'react';
import type { PagedItems } from '../hooks/usePagedItems';
import { PageFooter } from './feedback/PageFooter';
import { ScreenLoadState } from './feedback/ScreenLoadState';
import { RowList, type RowListProps } from './RowList';

interface PagedListProps<Item> extends Omit<RowListProps<Item>, 'data'> {
  paged: PagedItems<Item>;
  emptyState: ReactElement;
}

/** A full-screen list that loads further pages near its end. */
export function PagedList<Item>({
  paged,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  if (!paged.hasLoaded) return <ScreenLoadState error={paged.error} onRetry={paged.reload} />;
  return (
    <RowList
      data={paged.items}
      onRefresh={paged.reload}
      onEndReached={paged.error ? undefined : paged.loadMore}
      ListEmptyComponent={paged.hasMore ? null : emptyState}
      ListFooterComponent={<PageFooter paged={paged} />}
      {...listProps}
    />
  );
}
