import { randomBytes } from 'node:crypto';
import { IMAGE_WIDTHS, type ImageWidth } from '@nightpin/core';
import type { PhotoStore } from '../../adapters/photoStore/photoStore.types';
import { type EncodedImage, resizeImage } from './imageProcessing';

export function createFileId(): string {
  return randomBytes(16).toString('hex');
}

function getFileKey(fileId: string, width?: ImageWidth): string {
  return width === undefined ? `${fileId}.jpg` : `${fileId}-${width}.jpg`;
}

/** Stores `image` and a copy at each smaller width, so that serving it needs no image work. */
export async function writeImageFiles(
  photoStore: PhotoStore,
  fileId: string,
  image: EncodedImage,
): Promise<void> {
  await photoStore.writeFile(getFileKey(fileId), image.data);
  for (const width of IMAGE_WIDTHS.filter(width => width < image.width)) {
    const { data } = await resizeImage(image.data, { width });
    await photoStore.writeFile(getFileKey(fileId, width), data);
  }
}

/** An image that is no wider than `width` has no copy at that width and is read at full size. */
export async function readImageFile(
  photoStore: PhotoStore,
  fileId: string,
  width?: ImageWidth,
): Promise<Buffer | null> {
  const resizedCopy = width && (await photoStore.readFile(getFileKey(fileId, width)));
  return resizedCopy ?? photoStore.readFile(getFileKey(fileId));
}

export async function deleteImageFiles(photoStore: PhotoStore, fileId: string): Promise<void> {
  const keys = [getFileKey(fileId), ...IMAGE_WIDTHS.map(width => getFileKey(fileId, width))];
  await Promise.all(keys.map(key => photoStore.deleteFile(key)));
}
