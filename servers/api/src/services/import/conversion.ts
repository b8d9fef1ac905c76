import type { CopyRow } from '../../db/repositories/import/copy.repository';
import { createColumnsError } from './columnLookup';
import type { ImportOptions, SampleRow } from './import.types';
import { addIssue, createIssueLog, type IssueLog } from './issueLog';
import type { ImportPlan } from './kinds/kind.types';
import type { SourceRecord } from './readers/reader.types';
import { quoteCell } from './recordParser';
import type { SourceFile } from './sourceFile';
import { AmbiguousValueError, InvalidValueError } from './values/valueErrors';

export interface ConversionResult extends IssueLog {
  recordCount: number;
  sampleRows: SampleRow[];
  /** These rows are faulty rather than missing, so `replace` leaves them alone. */
  skippedIds: string[];
  endsWithDefect: boolean;
}

const SAMPLE_ROW_COUNT = 5;
const PROGRESS_INTERVAL_ROWS = 25_000;

/** Turns the file's valid records into rows. `result` is complete once `batches` is exhausted. */
export function convertFile(
  { table, mapping, parseRecord, parseRecordId }: SourceFile,
  plan: ImportPlan,
  { replace, onProgress }: ImportOptions,
): { batches: AsyncIterable<CopyRow[]>; result: ConversionResult } {
  const result: ConversionResult = {
    ...createIssueLog(),
    recordCount: 0,
    sampleRows: [],
    skippedIds: [],
    endsWithDefect: false,
  };

  /** Those of the current record, which are logged only if it is imported. */
  const warnings: string[] = [];
  const warn = (problem: string): void => void warnings.push(problem);

  function logIssue(type: keyof IssueLog, record: SourceRecord, problem: string): void {
    const id = String(mapping.sources.get('id')?.readCell(record.cells) ?? '').trim();
    const reason = id ? `${problem} (id ${quoteCell(id)})` : problem;
    addIssue(result[type], { recordNumber: record.number, reason });
  }

  function skipRecord(record: SourceRecord, problem: string): void {
    logIssue('skipped', record, problem);
    const id = replace ? parseRecordId(record) : null;
    // A substring would keep its whole block of the file in memory.
    if (id !== null) result.skippedIds.push(structuredClone(id));
  }

  function convertRecord(record: SourceRecord): CopyRow | null {
    const recordNumber = record.number;
    warnings.length = 0;
    try {
      const values = parseRecord(record, warn);
      const row = plan.buildRow(values, warn, record.cells);
      for (const problem of warnings) logIssue('warnings', record, problem);
      if (result.sampleRows.length < SAMPLE_ROW_COUNT) {
        result.sampleRows.push({ recordNumber, values });
      }
      return Object.assign(row, { recordNumber });
    } catch (error) {
      if (error instanceof AmbiguousValueError) {
        const location = `${table.numberingUnit} ${recordNumber}`;
        throw createColumnsError(`Ambiguous value at ${location}: ${error.message}`, table.columns);
      }
      if (!(error instanceof InvalidValueError)) throw error;
      skipRecord(record, error.message);
      return null;
    }
  }

  function countRecord(record: SourceRecord): void {
    result.endsWithDefect = record.defect !== undefined;
    if (++result.recordCount % PROGRESS_INTERVAL_ROWS !== 0) return;
    onProgress?.(`Read ${result.recordCount.toLocaleString('en')} rows`);
  }

  async function* convertBatches(): AsyncGenerator<CopyRow[]> {
    for await (const records of table.readBatches()) {
      records.forEach(countRecord);
      yield records.map(convertRecord).filter(row => row !== null);
    }
  }

  return { batches: convertBatches(), result };
}
