import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { type Duplex, pipeline, type Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { OperatorError } from '../../../operatorError';

/** A file's bytes, decompressed if it is gzipped. */
export interface InputFile {
  /** The first bytes, from which the format is recognised. */
  head: Buffer;
  readChunks: () => AsyncIterable<Buffer>;
}

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const HEAD_BYTES = 65_536;

export function createReadError(subject: string, cause: unknown): OperatorError {
  if (cause instanceof OperatorError) return cause;
  return new OperatorError(`Cannot read ${subject}: ${(cause as Error).message}`, { cause });
}

/** Iterating the result throws the error of either stream, so the callback has nothing to do. */
export function chainStreams(source: Readable, transform: Duplex): Readable {
  return pipeline(source, transform, () => {});
}

async function isGzipped(filePath: string): Promise<boolean> {
  // Readers make several passes, which a pipe does not allow.
  if (!(await stat(filePath)).isFile()) throw new Error('not a regular file');
  return GZIP_SIGNATURE.equals(await buffer(createReadStream(filePath, { end: 1 })));
}

export async function openInputFile(filePath: string): Promise<InputFile> {
  async function* readChunks(): AsyncGenerator<Buffer> {
    try {
      yield* (await isGzipped(filePath))
        ? chainStreams(createReadStream(filePath), createGunzip())
        : createReadStream(filePath);
    } catch (error) {
      throw createReadError(filePath, error);
    }
  }

  let head = Buffer.alloc(0);
  for await (const chunk of readChunks()) {
    head = Buffer.concat([head, chunk]);
    if (head.length >= HEAD_BYTES) break;
  }
  if (head.length === 0) throw new OperatorError(`${filePath} is empty.`);
  return { head, readChunks };
}
