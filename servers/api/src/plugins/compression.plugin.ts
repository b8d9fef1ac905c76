import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import type { App } from '../routes/routes.types';

export async function registerCompression(app: App): Promise<void> {
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    // A smaller reply, such as a list of suggestions, arrives in one round trip anyway.
    threshold: 4096,
    // The default levels cost over twice the CPU time for a map reply that is a tenth smaller.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
}
