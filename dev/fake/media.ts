import { ApiError, MAX_PHOTO_BYTES, PHOTO_MIME_TYPES } from '@nightpin/core';
import type { UploadFile } from '@nightpin/shared/services/api.types';
import { drawIllustration } from '../world/illustrations/drawIllustration';
import { parseIllustrationFileId } from '../world/illustrations/illustrationFileId';
import { parseIllustrationUrl } from '../world/illustrations/illustrationUrl';
import { generateId, type Store } from './store';

/** Unlike the server, the fake trusts the declared type and does not decode the file. */
export function storeUpload(store: Store, file: UploadFile): string {
  if ('size' in file && file.size > MAX_PHOTO_BYTES) {
    throw new ApiError('too_large', `Photos can be up to ${MAX_PHOTO_BYTES / 2 ** 20} MB.`);
  }
  if (!PHOTO_MIME_TYPES.includes(file.type)) {
    throw new ApiError('invalid_input', 'Photos must be JPEG or PNG files.');
  }
  const fileId = generateId(store);
  store.imageUris.set(fileId, 'uri' in file ? file.uri : URL.createObjectURL(file));
  return fileId;
}

/** Returns an upload's own URI, or an illustration as a data URI. */
export function getImageUri({ imageUris }: Store, mediaPath: string): string {
  const key = mediaPath.replace(/^\/media\/\w+\//, '');
  const illustration = parseIllustrationUrl(key) ?? parseIllustrationFileId(key);
  if (illustration && !imageUris.has(key)) {
    imageUris.set(key, `data:image/svg+xml;base64,${btoa(drawIllustration(illustration))}`);
  }
  return imageUris.get(key) ?? mediaPath;
}
