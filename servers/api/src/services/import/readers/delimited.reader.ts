import { createRowParser } from './delimitedRows';
import { findHeader, type Header, isBlankRow } from './header';
import type { Cell, ReaderOptions, SourceRecord, SourceTable } from './reader.types';
import { readLineBlocks, type TextFile } from './textFile';

interface Dialect {
  delimiter: string;
  columns: string[];
  /** 0 when the file has no header. */
  headerLineNumber: number;
}

interface DialectCandidate extends Dialect, Header {
  /** How many of the first rows have as many cells as the header. */
  regularRowCount: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROW_COUNT = 10;

/** Some programs end each row with the delimiter, but not the header. */
function hasEmptyExtraCell(rows: Cell[][], { rowIndex, columns }: Header): boolean {
  const sample = rows
    .slice(rowIndex + 1, rowIndex + 1 + SAMPLE_ROW_COUNT)
    .filter(row => !isBlankRow(row));
  return (
    sample.length > 1 && sample.every(row => row.length === columns.length + 1 && row.at(-1) === '')
  );
}

function tryDelimiter(file: TextFile, delimiter: string, options: ReaderOptions): DialectCandidate {
  const parser = createRowParser(delimiter);
  const records = [...parser.parseLines(`${file.head}\n`), ...parser.parseRemainder()];
  const rows = records.map(record => record.cells);
  const header = findHeader(rows, options);
  const regularRows = rows.filter(row => row.length > 1 && row.length === header.columns.length);
  const headerLineNumber = records[header.rowIndex]?.number ?? 0;
  const columns = hasEmptyExtraCell(rows, header) ? [...header.columns, ''] : header.columns;
  return { ...header, columns, delimiter, headerLineNumber, regularRowCount: regularRows.length };
}

function detectDialect(file: TextFile, options: ReaderOptions): Dialect {
  return DELIMITERS.map(delimiter => tryDelimiter(file, delimiter, options)).reduce(
    (best, next) => {
      const scoreDifference =
        next.knownColumnCount - best.knownColumnCount ||
        next.regularRowCount * next.namedColumnCount - best.regularRowCount * best.namedColumnCount;
      return scoreDifference > 0 ? next : best;
    },
  );
}

export function createDelimitedTable(file: TextFile, dialect: Dialect): SourceTable {
  const { delimiter, columns, headerLineNumber } = dialect;
  const minCellCount = columns.findLastIndex(Boolean) + 1;

  function checkCellCount(record: SourceRecord): SourceRecord {
    const cellCount = record.cells.length;
    if (cellCount >= minCellCount && cellCount <= columns.length) return record;
    return { ...record, defect: `expected ${columns.length} cells, found ${cellCount}` };
  }

  function selectRecords(rows: SourceRecord[]): SourceRecord[] {
    return rows
      .filter(row => row.number > headerLineNumber && !isBlankRow(row.cells))
      .map(checkCellCount);
  }

  return {
    format: `${file.encoding} text separated by ${JSON.stringify(delimiter)}`,
    numberingUnit: 'line',
    columns,
    likelyDecimalSeparator: delimiter === ',' ? '.' : undefined,
    async *readBatches() {
      const parser = createRowParser(delimiter);
      for await (const lines of readLineBlocks(file)) yield selectRecords(parser.parseLines(lines));
      yield selectRecords(parser.parseRemainder());
    },
  };
}

export function readDelimited(file: TextFile, options: ReaderOptions): SourceTable {
  return createDelimitedTable(file, detectDialect(file, options));
}
