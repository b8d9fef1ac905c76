/** Workbooks and JSON have typed cells. Delimited text has strings only. */
export type Cell = string | number | boolean | Date | Cell[] | null | undefined;

export interface SourceRecord {
  /** One-based, in the table's `numberingUnit`. */
  number: number;
  /** In the order of the table's `columns`. */
  cells: Cell[];
  /** Set when the record is malformed, so that its cells cannot be trusted. */
  defect?: string;
}

type RecordBatches = Iterable<SourceRecord[]> | AsyncIterable<SourceRecord[]>;

/** What every reader makes of its format. */
export interface SourceTable {
  format: string;
  numberingUnit: 'line' | 'row' | 'record';
  columns: string[];
  /** Set when the format makes one decimal separator likely. */
  likelyDecimalSeparator?: '.';
  /** Each call starts again at the first record. */
  readBatches: () => RecordBatches;
}

/** Selects the records in which any of the columns has one of its listed values. */
export type RecordSelector = Readonly<Record<string, readonly string[]>>;

export interface ReaderOptions {
  /** Identifies the header among the first rows. */
  isKnownColumn: (name: string) => boolean;
  /** The objects to read from an OpenStreetMap extract. */
  osmSelector?: RecordSelector;
  encoding?: string;
  sheet?: string;
}
