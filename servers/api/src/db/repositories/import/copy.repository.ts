import { pipeline } from 'node:stream/promises';
import pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

type CopyValue = string | number | boolean | Date | readonly string[] | null | undefined;

/** Keys are camelCase column names. */
export type CopyRow = Readonly<Record<string, CopyValue>>;
export type RowBatches = Iterable<readonly CopyRow[]> | AsyncIterable<readonly CopyRow[]>;

const SPECIAL_CHARACTER = /["\\\t\n\r]/;
const ESCAPE_SEQUENCES: Record<string, string> = { '\t': '\\t', '\n': '\\n', '\r': '\\r' };

function escapeText(text: string): string {
  if (!SPECIAL_CHARACTER.test(text)) return text;
  return text.replace(/[\\\t\n\r]/g, character => ESCAPE_SEQUENCES[character] ?? '\\\\');
}

function escapeArrayItem(item: string): string {
  return SPECIAL_CHARACTER.test(item) ? escapeText(item.replace(/["\\]/g, '\\$&')) : item;
}

function formatArray(items: readonly string[]): string {
  return items.length === 0 ? '{}' : `{"${items.map(escapeArrayItem).join('","')}"}`;
}

function formatValue(value: CopyValue): string {
  if (value === null || value === undefined) return '\\N';
  if (typeof value === 'string') return escapeText(value);
  if (typeof value !== 'object') return String(value);
  return value instanceof Date ? value.toISOString() : formatArray(value);
}

/** Appends to one string, because joining each row and then the rows would copy the text twice. */
function formatRows(columns: readonly string[], rows: readonly CopyRow[]): string {
  let text = '';
  for (const row of rows) {
    let separator = '';
    for (const name of columns) {
      text += separator + formatValue(row[name]);
      separator = '\t';
    }
    text += '\n';
  }
  return text;
}

async function* formatBatches(
  columns: readonly string[],
  batches: RowBatches,
): AsyncGenerator<Buffer> {
  for await (const rows of batches) yield Buffer.from(formatRows(columns, rows));
}

function quoteIdentifier(camelCaseName: string): string {
  return pg.escapeIdentifier(camelCaseName.replace(/[A-Z]/g, '_$&').toLowerCase());
}

/** Streams rows into `table` in COPY's text format. Columns not in `columns` get their defaults. */
export async function copyRows(
  client: pg.ClientBase,
  table: string,
  columns: readonly string[],
  batches: RowBatches,
): Promise<void> {
  const target = `${quoteIdentifier(table)} (${columns.map(quoteIdentifier).join(', ')})`;
  await pipeline(
    formatBatches(columns, batches),
    client.query(copyFrom(`copy ${target} from stdin`)),
  );
}
