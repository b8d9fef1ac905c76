import type { IssueList } from './issueLog';
import type { SourceTable } from './readers/reader.types';
import type { DateOrder, DecimalSeparator } from './values/value.types';

export type ColumnOverride = [field: string, column: string];

export interface ImportOptions {
  source?: string;
  credit?: string;
  /** An empty column leaves the field out. */
  map?: ColumnOverride[];
  currency?: string;
  ratingScale?: number;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  encoding?: string;
  sheet?: string;
  dryRun?: boolean;
  replace?: boolean;
  /** Accepts a file that looks truncated or like another source's. */
  force?: boolean;
  photoHosts?: string[];
  onProgress?: (message: string) => void;
}

export interface MergeCounts {
  added: number;
  changed: number;
  unchanged: number;
  /** Retired or deleted by `replace`. */
  removed: number;
}

export interface SampleRow {
  recordNumber: number;
  values: Record<string, unknown>;
}

export interface ImportReport extends MergeCounts, Pick<SourceTable, 'format' | 'numberingUnit'> {
  layout: string;
  source: string;
  mappedFields: { name: string; columns: string[] }[];
  unusedColumns: string[];
  sampleRows: SampleRow[];
  skipped: IssueList;
  /** Problems in rows that were imported. */
  warnings: IssueList;
  /** What the operator still has to do for the rows to show in full. */
  advice: string[];
}
