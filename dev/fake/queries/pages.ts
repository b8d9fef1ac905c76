import type { SortKey } from '@nightpin/api/db/keyset';
import { createPage, getRowRange, mapPage } from '@nightpin/api/services/paging';
import type { Page } from '@nightpin/core';
import type { Cursor } from '@nightpin/shared/services/api.types';

interface PageQuery<Row, Item> {
  cursor: Cursor;
  order: 'newestFirst' | 'oldestFirst';
  pageSize?: number;
  getSortKey: (row: Row) => SortKey;
  mapRow: (row: Row) => Item;
}

/** Pages through `rows` with the server's cursors. */
export function selectPage<Row, Item>(rows: Row[], query: PageQuery<Row, Item>): Page<Item> {
  const { cursor, order, pageSize, getSortKey, mapRow } = query;
  const direction = order === 'oldestFirst' ? 1 : -1;
  const compareKeys = (first: SortKey, second: SortKey): number =>
    direction *
    (first.timestamp.getTime() - second.timestamp.getTime() ||
      Number(first.id) - Number(second.id));

  const range = getRowRange(cursor ?? undefined, pageSize);
  const remainingRows = rows
    .filter(row => range.after === null || compareKeys(getSortKey(row), range.after) > 0)
    .sort((first, second) => compareKeys(getSortKey(first), getSortKey(second)));
  return mapPage(createPage(remainingRows, range, getSortKey), mapRow);
}
