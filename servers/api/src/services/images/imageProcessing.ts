import pLimit from 'p-limit';
import sharp, { type ResizeOptions } from 'sharp';

export type ImageSize = Pick<ResizeOptions, 'width' | 'height' | 'fit'>;

export interface EncodedImage {
  data: Buffer;
  width: number;
  height: number;
}

export const IMAGE_CONTENT_TYPE = 'image/jpeg';
export const MAX_INPUT_PIXELS = 64_000_000;

const JPEG_QUALITY = 82;

// sharp shares libuv's four threads with compression and file access, and the CPU with the event
// loop. These process-wide bounds keep image work to one core however many requests need it.
const limitConcurrency = pLimit(1);
sharp.concurrency(1);
sharp.cache(false);

/** Encodes an upright sRGB JPEG without metadata that fits `size`. It never enlarges. */
export function resizeImage(input: Uint8Array, size: ImageSize): Promise<EncodedImage> {
  return limitConcurrency(async () => {
    // Cameras write files with harmless warnings; truncated or corrupt data still fails.
    const { data, info } = await sharp(input, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_INPUT_PIXELS,
    })
      .resize({ fit: 'inside', withoutEnlargement: true, ...size })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  });
}
