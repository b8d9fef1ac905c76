import { ApiError, type Page } from '@nightpin/core';
import type { RowRange, SortKey } from '../db/keyset';
import { DEFAULT_PAGE_SIZE } from './listSizes';

const CURSOR_PATTERN = /^(\d{1,13})-(\d{1,15})$/;

export function formatCursor({ timestamp, id }: SortKey): string {
  return `${timestamp.getTime()}-${id}`;
}

function parseCursor(cursor: string): SortKey {
  const [, milliseconds, id] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (id === undefined) {
    throw new ApiError('invalid_input', 'cursor must be the next value of the previous page.');
  }
  return { timestamp: new Date(Number(milliseconds)), id };
}

/** The range has one row more than the page, which shows whether another page follows. */
export function getRowRange(cursor: string | undefined, pageSize = DEFAULT_PAGE_SIZE): RowRange {
  return { after: cursor === undefined ? null : parseCursor(cursor), limit: pageSize + 1 };
}

export function createPage<Row>(
  rows: Row[],
  range: RowRange,
  getSortKey: (row: Row) => SortKey,
): Page<Row> {
  const items = rows.slice(0, range.limit - 1);
  const lastItem = items.at(-1);
  const hasNextPage = lastItem !== undefined && rows.length > items.length;
  return { items, next: hasNextPage ? formatCursor(getSortKey(lastItem)) : null };
}

export function mapPage<Row, Item>(page: Page<Row>, mapRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(mapRow), next: page.next };
}
