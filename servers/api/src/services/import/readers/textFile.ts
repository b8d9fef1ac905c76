import { TextDecoder } from 'node:util';
import chardet from 'chardet';
import { OperatorError } from '../../../operatorError';
import type { InputFile } from './inputFile';

/** Decoded text in which every line ends with `\n`. */
export interface TextFile {
  encoding: string;
  head: string;
  readChunks: () => AsyncIterable<string>;
}

const MAX_ROW_LENGTH = 1_000_000;
/** Western languages do not have this many accented letters in a row. */
const NON_LATIN_WORD = /[\xa1-\xff]{4}/;

/** Excel saves text as Unicode or as Windows-1252. Other code pages cannot be told apart reliably. */
function detectEncoding(bytes: Buffer): string {
  const unicode = chardet.analyse(bytes).find(({ name }) => /^UTF-(8|16)/.test(name));
  if (!unicode && NON_LATIN_WORD.test(bytes.toString('latin1')) && !bytes.includes(0)) {
    throw new OperatorError(
      'The file is neither Unicode nor Windows-1252. Pass its encoding, such as --encoding windows-1251 or --encoding gbk.',
    );
  }
  return unicode?.name ?? 'cp1252';
}

function decodeChunk(decoder: TextDecoder, bytes?: Buffer): string {
  try {
    return decoder.decode(bytes, { stream: bytes !== undefined });
  } catch {
    throw new OperatorError(
      `The file is not valid ${decoder.encoding}. Pass its encoding, such as --encoding windows-1252.`,
    );
  }
}

function normalizeLineEnds(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

export function openTextFile(file: InputFile, encoding = detectEncoding(file.head)): TextFile {
  async function* readChunks(): AsyncGenerator<string> {
    const decoder = new TextDecoder(encoding, { fatal: true });
    let followsCarriageReturn = false;
    for await (const bytes of file.readChunks()) {
      const text = decodeChunk(decoder, bytes);
      yield normalizeLineEnds(followsCarriageReturn ? text.replace(/^\n/, '') : text);
      followsCarriageReturn = text.endsWith('\r');
    }
    yield decodeChunk(decoder);
  }

  const headDecoder = new TextDecoder(encoding, { fatal: true });
  const head = normalizeLineEnds(decodeChunk(headDecoder, file.head));
  return { encoding: headDecoder.encoding, head, readChunks };
}

export function exceedsRowLimit(text: string): boolean {
  return text.length > MAX_ROW_LENGTH;
}

/** Regroups the chunks so that each holds whole lines and ends with `\n`. */
export async function* readLineBlocks(file: TextFile): AsyncGenerator<string> {
  let partialLine = '';
  for await (const chunk of file.readChunks()) {
    const text = partialLine + chunk;
    const blockLength = text.lastIndexOf('\n') + 1;
    partialLine = text.slice(blockLength);
    if (exceedsRowLimit(partialLine)) {
      throw new OperatorError(
        `The line that starts with ${JSON.stringify(partialLine.slice(0, 40))} exceeds the limit of ${MAX_ROW_LENGTH.toLocaleString('en')} characters for a row.`,
      );
    }
    if (blockLength > 0) yield text.slice(0, blockLength);
  }
  if (partialLine) yield `${partialLine}\n`;
}
