import { brotliCompressSync, type BrotliOptions, constants, gzipSync } from 'node:zlib';
import compress from '@fastify/compress';
import type { App } from '../routes/routes.types';

// A whole compressed reply fits one chunk, so it takes a single call of the compressor.
const chunkSize = 64 * 1024;

function createBrotliOptions(quality: number): BrotliOptions {
  return {
    chunkSize,
    params: { [constants.BROTLI_PARAM_QUALITY]: quality, [constants.BROTLI_PARAM_LGWIN]: 18 },
  };
}

export async function registerCompression(app: App): Promise<void> {
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    // A smaller reply, such as a list of suggestions, arrives in one round trip anyway.
    threshold: 4096,
    // At these levels, compressing in place costs no more than a stream through the thread pool.
    syncThreshold: 180_000,
    zlib: {
      brotliCompressSync: (body: Buffer) => brotliCompressSync(body, createBrotliOptions(1)),
      gzipSync: (body: Buffer) => gzipSync(body, { chunkSize, level: 2 }),
    },
    // Larger replies, such as the map of a continent, need these levels to stay within 45 kB.
    brotliOptions: createBrotliOptions(5),
    zlibOptions: { chunkSize, level: 6 },
    globalDecompression: false,
  });
}
