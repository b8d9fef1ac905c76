import type { CopyRow } from './copy.repository';
import type { Fragment } from './sqlFragments';

type LocatedTable = 'hotels' | 'places' | 'cities';

/** Describes how staged rows merge into a catalogue table. Column names are camelCase. */
export interface MergeTarget {
  table: LocatedTable | 'roomRates' | 'deals' | 'exchangeRates';
  /** The first one is the id that the file gives a row. */
  keyColumns: readonly [string, ...string[]];
  /** The columns to write. The others keep their stored values. */
  columns: readonly string[];
  /** The new value of a stored row's column, where it is not simply the staged one. */
  updateExpressions?: Readonly<Record<string, Fragment>>;
  /** Text columns that exist only in the staging table, to look up references. */
  lookupColumns?: readonly string[];
  /** Column values that select the stored rows which the file replaces. */
  ownedRows: CopyRow;
  /** What happens to an owned row that the file lacks: it is deleted, or gets these values. */
  removal: 'delete' | CopyRow;
}

export const SOURCE_KEY = ['sourceId', 'source'] as const;

export function isLocatedTable(table: MergeTarget['table']): table is LocatedTable {
  return table === 'hotels' || table === 'places' || table === 'cities';
}

/** Travellers' reviews, photos and favourites refer to these rows, so they are never deleted. */
export function createRetiringTarget(
  table: 'hotels' | 'places',
  source: string,
  columns: readonly string[],
  updateExpressions: MergeTarget['updateExpressions'],
): MergeTarget {
  return {
    table,
    keyColumns: SOURCE_KEY,
    columns: [...columns, 'retired'],
    updateExpressions,
    ownedRows: { source, retired: false },
    removal: { retired: true },
  };
}

export function createDeletingTarget(
  table: 'roomRates' | 'deals',
  source: string,
  columns: readonly string[],
): MergeTarget {
  return {
    table,
    keyColumns: SOURCE_KEY,
    columns,
    lookupColumns: ['hotelSourceId'],
    ownedRows: { source },
    removal: 'delete',
  };
}
