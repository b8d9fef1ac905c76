import Papa from 'papaparse';
import type { SourceRecord } from './reader.types';
import { exceedsRowLimit } from './textFile';

interface RowParser {
  /** Takes whole lines. A row whose quoted cell is still open waits for the next call. */
  parseLines: (lines: string) => SourceRecord[];
  parseRemainder: () => SourceRecord[];
}

function countLines(text: string, start: number, end: number): number {
  let lineCount = 0;
  for (let offset = start; offset < end; offset = text.indexOf('\n', offset) + 1) lineCount++;
  return lineCount;
}

/**
 * Parses delimited text into rows with their line numbers. Vendors' feeds do not escape quotes, so
 * a cell such as `"Le Petit" Hotel` would consume the lines after it. Its line is read unquoted.
 */
export function createRowParser(delimiter: string): RowParser {
  // Papa sees an opening quote only directly after the delimiter. `""` may be an escaped quote.
  const paddedDelimiter = new RegExp(`[${delimiter}] +(?="(?!")|""[${delimiter}\\n])`, 'g');
  const rows: SourceRecord[] = [];
  let pendingText = '';
  let lineNumber = 1;

  /** Consumes `pendingText` up to the first row with a quoting error, and returns that error. */
  function consumeQuotedRows(): Papa.ParseError | undefined {
    let quotingError: Papa.ParseError | undefined;
    let offset = 0;
    Papa.parse<string[]>(pendingText, {
      delimiter,
      newline: '\n',
      step({ data, errors, meta }, parser) {
        const lineCount = countLines(pendingText, offset, meta.cursor);
        if (errors.some(({ code }) => lineCount > 1 || code === 'MissingQuotes')) {
          quotingError = errors[0];
          parser.abort();
        } else if (lineCount > 0) {
          rows.push({ number: lineNumber, cells: data });
          lineNumber += lineCount;
          offset = meta.cursor;
        }
      },
    });
    pendingText = pendingText.slice(offset);
    return quotingError;
  }

  function consumeUnquotedLine(): SourceRecord {
    const line = pendingText.slice(0, pendingText.indexOf('\n'));
    pendingText = pendingText.slice(line.length + 1);
    return { number: lineNumber++, cells: line.split(delimiter) };
  }

  function consumeRows(hasMoreText: boolean): SourceRecord[] {
    for (let error = consumeQuotedRows(); error; error = consumeQuotedRows()) {
      if (hasMoreText && error.code === 'MissingQuotes' && !exceedsRowLimit(pendingText)) break;
      rows.push(consumeUnquotedLine());
    }
    // Emptied rather than replaced, because Papa keeps `step` reachable until a full collection.
    return rows.splice(0);
  }

  return {
    parseLines(lines) {
      // Papa drops a leading byte-order mark, as concatenated files have, which shifts its cursor.
      pendingText += lines.replaceAll(Papa.BYTE_ORDER_MARK, '').replace(paddedDelimiter, delimiter);
      return consumeRows(true);
    },
    parseRemainder: () => consumeRows(false),
  };
}
