import type { Page } from '@nightpin/core';
import type { RowRange } from '../../db/keyset';
import type { ContentRow } from '../../db/repositories/community/contentRow';
import { createPage, mapPage } from '../paging';

export function createContentPage<Row extends ContentRow, Item>(
  rows: Row[],
  range: RowRange,
  mapRow: (row: Row) => Item,
): Page<Item> {
  const page = createPage(rows, range, row => ({ timestamp: new Date(row.createdAt), id: row.id }));
  return mapPage(page, mapRow);
}
