import { ApiError } from '@nightpin/core';
import sharp from 'sharp';
import {
  type EncodedImage,
  type ImageSize,
  MAX_INPUT_PIXELS,
  resizeImage,
} from './imageProcessing';

const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

function hasSignature(file: Uint8Array, signature: Buffer): boolean {
  return signature.equals(file.subarray(0, signature.length));
}

function throwDamagedFileError(cause: unknown): never {
  throw new ApiError('invalid_input', 'This photo is damaged. Please choose another.', { cause });
}

/** Detects the format from the bytes of `file`. Other formats are refused before any decoder reads them. */
export async function decodeUpload(file: Uint8Array, size: ImageSize): Promise<EncodedImage> {
  if (!hasSignature(file, JPEG_SIGNATURE) && !hasSignature(file, PNG_SIGNATURE)) {
    throw new ApiError('invalid_input', 'Photos must be JPEG or PNG files.');
  }
  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(throwDamagedFileError);
  if (width * height > MAX_INPUT_PIXELS) {
    throw new ApiError(
      'invalid_input',
      `Photos can have up to ${MAX_INPUT_PIXELS / 1e6} megapixels.`,
    );
  }
  return resizeImage(file, size).catch(throwDamagedFileError);
}
