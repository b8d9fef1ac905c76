import { crc32 } from 'node:zlib';

/** Identifies a photo among those of one hotel. A changed address gets a new key, so caches stay valid. */
export function getCataloguePhotoKey(photoUrl: string): string {
  return crc32(photoUrl).toString(36);
}

export function getCataloguePhotoPath(hotelId: string, photoKey: string): string {
  return `/media/hotels/${hotelId}/${photoKey}`;
}
