import { MAX_PHOTO_BYTES } from '@nightpin/core';
import type { CataloguePhotoFetcher } from './cataloguePhotoFetcher.types';
import { isAllowedPhotoUrl } from './photoHosts';

const DEFAULT_TIMEOUT_MS = 10_000;
const MAX_REDIRECTS = 3;
const PLAIN_ORIGIN = /^https?:\/\/[\w.:-]+\//;
/** JPEG, PNG, GIF, WebP and AVIF. SVG is left out: a small file can take minutes to render. */
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftypavif)/s;

async function readPhoto(body: AsyncIterable<Uint8Array>): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > MAX_PHOTO_BYTES) throw new Error(`Photo exceeds ${MAX_PHOTO_BYTES} bytes`);
    chunks.push(chunk);
  }
  const photo = Buffer.concat(chunks);
  if (!PHOTO_SIGNATURE.test(photo.toString('latin1', 0, 12))) {
    throw new Error('Reply is not a photo');
  }
  return photo;
}

/** `timeoutMs` covers the whole download, redirects included. */
export function createHttpCataloguePhotoFetcher(
  allowedHosts: readonly string[],
  { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
): CataloguePhotoFetcher {
  // Loading the catalogue checks a URL of every hotel, mostly with the origin of the previous one.
  let lastCheck = { prefix: '', isAllowed: false };

  function isAllowed(url: string): boolean {
    const prefix = PLAIN_ORIGIN.exec(url)?.[0] ?? url;
    if (prefix !== lastCheck.prefix) {
      lastCheck = { prefix, isAllowed: isAllowedPhotoUrl(prefix, allowedHosts) };
    }
    return lastCheck.isAllowed;
  }

  async function fetchPhoto(firstUrl: string): Promise<Buffer> {
    const signal = AbortSignal.timeout(timeoutMs);
    let url = firstUrl;
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount++) {
      if (!isAllowed(url)) throw new Error(`${url} is not on a host in PHOTO_HOSTS`);
      const response = await fetch(url, { signal, redirect: 'manual' });
      if (response.ok && response.body) return readPhoto(response.body);

      await response.body?.cancel();
      const location = response.headers.get('location');
      if (!location) throw new Error(`${url} replied with status ${response.status}`);
      url = new URL(location, url).href;
    }
    throw new Error(`${firstUrl} redirects more than ${MAX_REDIRECTS} times`);
  }

  return { isAllowed, fetchPhoto };
}
