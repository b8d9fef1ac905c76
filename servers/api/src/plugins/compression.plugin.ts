import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import type { App } from '../routes/routes.types';

export async function registerCompression(app: App): Promise<void> {
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    // A smaller reply, such as a list of suggestions, arrives in one round trip anyway.
    threshold: 4096,
    // Faster than the defaults, and enough to keep the largest map replies under 45 kB.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 5 },
    globalDecompression: false,
  });
}
