import { removeDuplicates, splitList } from './lists';
import { parseText } from './text';
import type { FilledCell } from './value.types';
import { InvalidValueError } from './valueErrors';

const BARE_DOMAIN = /^[\p{L}\d-]+(\.[\p{L}\d-]+)*\.\p{L}{2,}([/?#]\S*)?$/u;
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
const URL_BOUNDARY = /[\s,;]+(?=https?:\/\/)/i;
const WEB_URL_PREFIX = /^https?:\/\/[^\s/]/i;

/** Only http and https pass, since the app opens the result. `www.example.com` gets a scheme. */
export function parseWebsite(cell: FilledCell): string {
  const [text = ''] = parseText(cell).replace(INVISIBLE_CHARACTERS, '').split(URL_BOUNDARY);
  const url = BARE_DOMAIN.test(text) ? `https://${text}` : text;
  if (!WEB_URL_PREFIX.test(url) || url.includes('\n') || !URL.canParse(url)) {
    throw new InvalidValueError('is not an http or https URL');
  }
  return url;
}

/** Checks only the scheme. The server parses each URL in full before it lists or fetches it. */
export function parsePhotoUrls(cell: FilledCell): string[] {
  const urls = splitList(cell, URL_BOUNDARY);
  if (urls.every(url => WEB_URL_PREFIX.test(url))) return removeDuplicates(urls);
  throw new InvalidValueError('is not a list of http or https URLs');
}
