import { ApiError } from '@nightpin/core';

export type ReceiveFile = (stream: AsyncIterable<Buffer>) => Promise<Buffer>;

/** Returns a function that buffers a file, unless the files being received exceed `maxTotalBytes`. */
export function createUploadReceiver(maxTotalBytes: number): ReceiveFile {
  let totalBytes = 0;

  function releaseChunks(chunks: Buffer[]): void {
    for (const chunk of chunks.splice(0)) totalBytes -= chunk.length;
  }

  return async stream => {
    const chunks: Buffer[] = [];
    let isRefused = false;
    try {
      // A refused file is still read to its end, because a browser ignores a reply until then.
      for await (const chunk of stream) {
        chunks.push(chunk);
        totalBytes += chunk.length;
        isRefused ||= totalBytes > maxTotalBytes;
        if (isRefused) releaseChunks(chunks);
      }
      if (isRefused) {
        throw new ApiError('unavailable', 'Many photos are arriving right now. Please try again.');
      }
      return Buffer.concat(chunks);
    } finally {
      releaseChunks(chunks);
    }
  };
}
