import { Readable } from 'node:stream';
import { pick } from 'stream-json/filters/pick.js';
import { streamValues } from 'stream-json/streamers/stream-values.js';
import { chainStreams, createReadError } from './inputFile';
import { convertJsonValue } from './jsonRecord';
import { type ObjectRecord, tabulateObjects } from './objectTable';
import type { SourceTable } from './reader.types';
import { readLineBlocks, type TextFile } from './textFile';

/** Reads the first array that has an object, such as GeoJSON's `features`. */
async function* readArrayRecords(file: TextFile): AsyncGenerator<ObjectRecord> {
  let recordsPath: string | undefined;
  const itemPicker = pick.withParserAsStream({
    filter(path, token) {
      if (typeof path.at(-1) !== 'number') return false;
      const arrayPath = JSON.stringify(path.slice(0, -1));
      if (token.name === 'startObject') recordsPath ??= arrayPath;
      return path.length === 1 || arrayPath === recordsPath;
    },
    streamValues: false,
  });
  const tokens = chainStreams(Readable.from(file.readChunks()), itemPicker);
  const items = chainStreams(tokens, streamValues.asStream());
  try {
    for await (const { key, value } of items) yield convertJsonValue(value, key + 1);
  } catch (error) {
    throw createReadError('the file as JSON', error);
  }
}

function parseLine(line: string, number: number): ObjectRecord {
  try {
    return convertJsonValue(JSON.parse(line), number);
  } catch (error) {
    return { number, cells: new Map(), defect: (error as SyntaxError).message };
  }
}

async function* readLineRecords(file: TextFile): AsyncGenerator<ObjectRecord> {
  let lineNumber = 0;
  for await (const lines of readLineBlocks(file)) {
    for (const line of lines.slice(0, -1).split('\n')) {
      lineNumber++;
      if (line.trim()) yield parseLine(line, lineNumber);
    }
  }
}

export function isJson(file: TextFile): boolean {
  return /^\s*(\{\s*["}]|\[\s*[[{\]])/.test(file.head);
}

/** An object on a line is a record, unless it is the whole file and wraps an array of records. */
function isJsonLines({ head }: TextFile): boolean {
  return /^\s*\{.*\}\s*\n\s*\{/.test(head) || /^\s*\{(?!.*\[\s*\{).*\}\s*$/.test(head);
}

export async function readJson(file: TextFile): Promise<SourceTable> {
  const hasLines = isJsonLines(file);
  return {
    format: hasLines ? 'JSON lines' : 'JSON',
    numberingUnit: hasLines ? 'line' : 'record',
    likelyDecimalSeparator: '.',
    ...(await tabulateObjects(() => (hasLines ? readLineRecords(file) : readArrayRecords(file)))),
  };
}
