import type { Cell, RecordSelector } from '../readers/reader.types';

export interface CombinedColumns {
  columns: readonly string[];
  /** Receives one cell for each of `columns`, undefined where the file lacks the column. */
  combine: (cells: Cell[]) => Cell;
}

/** A list names one column and its aliases. Case, spacing and punctuation do not matter. */
export type ColumnRule = readonly string[] | CombinedColumns;

/** Says which columns of a known kind of file hold which fields. */
export interface Layout {
  /** Also the default source. */
  name: string;
  /** The layout applies to a file that has all of these columns. */
  signature: readonly string[];
  fields: Readonly<Record<string, ColumnRule>>;
  /** Values for the fields whose column is missing or whose cell is empty. */
  defaults?: Readonly<Record<string, Cell>>;
  selector?: RecordSelector;
  credit?: string;
}
