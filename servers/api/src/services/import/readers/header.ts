import type { Cell, ReaderOptions } from './reader.types';

export interface Header {
  rowIndex: number;
  columns: string[];
  knownColumnCount: number;
  namedColumnCount: number;
}

const HEADER_SEARCH_ROW_COUNT = 50;

export function isBlankRow(cells: Cell[]): boolean {
  return cells.every(cell => String(cell ?? '').trim() === '');
}

/** Sorts the most plausible header first. */
export function compareHeaders(first: Header, second: Header): number {
  return (
    second.knownColumnCount - first.knownColumnCount ||
    second.namedColumnCount - first.namedColumnCount
  );
}

/** Finds the header below any titles: the row with the most known columns, else the widest one. */
export function findHeader(rows: Cell[][], { isKnownColumn }: ReaderOptions): Header {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells, rowIndex) => {
    const columns = cells.map(cell => String(cell ?? '').trim());
    const names = columns.filter(Boolean);
    // Every kind needs two columns, so a lone cell is a title even if it reads like a column.
    const knownColumnCount = names.length > 1 ? names.filter(isKnownColumn).length : 0;
    return { rowIndex, columns, knownColumnCount, namedColumnCount: names.length };
  });
  const [best] = candidates.sort(compareHeaders);
  return best ?? { rowIndex: 0, columns: [], knownColumnCount: 0, namedColumnCount: 0 };
}
