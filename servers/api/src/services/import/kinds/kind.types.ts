import type { Database } from '../../../db/database';
import type { CopyRow } from '../../../db/repositories/import/copy.repository';
import type { MergeTarget } from '../../../db/repositories/import/mergeTarget';
import type { RowSet } from '../../../db/repositories/import/sqlFragments';
import type { ColumnMapping } from '../columnMapping';
import type { FieldSchema, FieldValues } from '../fieldSchema';
import type { ImportOptions } from '../import.types';
import type { IssueList } from '../issueLog';
import type { Layout } from '../layouts/layout.types';
import type { Cell, RecordSelector } from '../readers/reader.types';
import type { Warn } from '../recordParser';

export interface ImportContext {
  db: Database;
  source: string;
  mapping: ColumnMapping;
  options: ImportOptions;
}

/** How the records of one file become rows of a table. */
export interface ImportPlan<Schema extends FieldSchema = FieldSchema> {
  target: MergeTarget;
  /** There are no stored rows to compare with and no references to resolve. */
  isDirectlyCopyable?: boolean;
  /** A stored row that `resolveReferences` finds under another key takes the file's id. */
  assignsFileIds?: boolean;
  /** Applies the rules that span several fields. Throws `InvalidValueError` to skip the record. */
  buildRow(values: FieldValues<Schema>, warn: Warn, cells: Cell[]): CopyRow;
  /** Links the staged rows to stored ones, and reports those that it had to reject. */
  resolveReferences?(reportSkipped: (issues: IssueList) => void): Promise<void>;
  /** Updates other tables, after the import has changed rows of `target`. */
  updateDependentRows?(): Promise<void>;
  listAdvice?(usableRows: RowSet): string[] | Promise<string[]>;
}

/** Everything that differs between `import hotels`, `import rates` and the other kinds. */
export interface ImportKind<Schema extends FieldSchema = FieldSchema> {
  schema: Schema;
  /** The field that identifies a row, if it is not `id`. */
  idField?: string;
  /** Tried in order before Nightpin's own layout. */
  layouts?: Layout[];
  /** Other names that Nightpin's own layout accepts for a field's column. */
  columnAliases?: Readonly<Record<string, readonly string[]>>;
  osmSelector?: RecordSelector;
  createPlan(context: ImportContext): ImportPlan<Schema> | Promise<ImportPlan<Schema>>;
}
