import { PassThrough, Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { beforeEach, expect, test } from 'vitest';
import { createUploadReceiver } from '../../src/plugins/uploadReceiver';

const MAX_TOTAL_BYTES = 10;
let receiveFile;

beforeEach(() => {
  receiveFile = createUploadReceiver(MAX_TOTAL_BYTES);
});

const createStream = (...chunks) => Readable.from(chunks.map(chunk => Buffer.from(chunk)));

async function startUnfinishedUpload(firstChunk) {
  const stream = new PassThrough();
  const file = receiveFile(stream);
  stream.write(firstChunk);
  await setImmediate();
  return { stream, file };
}

test('a file that reaches the total limit is received whole', async () => {
  await startUnfinishedUpload('123456');
  expect(String(await receiveFile(createStream('ab', 'cd')))).toBe('abcd');
});

test('a file that exceeds the total limit is refused', async () => {
  await startUnfinishedUpload('123456');
  await expect(receiveFile(createStream('abcde', 'f'))).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('a refused file is read to its end', async () => {
  const stream = createStream('abcdefghijk', 'l', 'm');
  await expect(receiveFile(stream)).rejects.toThrow();
  expect(stream.readableEnded).toBe(true);
});

test.each([
  ['finished', stream => stream.end()],
  ['dropped', stream => stream.destroy(new Error('aborted'))],
])('a %s upload releases its bytes', async (_name, endUpload) => {
  const { stream, file } = await startUnfinishedUpload('123456');
  endUpload(stream);
  await Promise.allSettled([file]);
  expect(await receiveFile(createStream('abcdefghij'))).toHaveLength(MAX_TOTAL_BYTES);
});
