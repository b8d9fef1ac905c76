import { parseList, parseText } from './text';
import type { FilledCell } from './value.types';
import { InvalidValueError } from './valueErrors';

const BARE_DOMAIN = /^[\p{L}\d-]+(\.[\p{L}\d-]+)*\.\p{L}{2,}([/?#]\S*)?$/u;
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
const URL_BOUNDARY = /[\s,;]+(?=https?:\/\/)/gi;

function isWebUrl(text: string): boolean {
  return /^https?:\/\/[^\n/][^\n]*$/i.test(text) && URL.canParse(text);
}

/** Only http and https pass, since the app opens the result. `www.example.com` gets a scheme. */
export function parseWebsite(cell: FilledCell): string {
  const [text = ''] = parseText(cell).replace(INVISIBLE_CHARACTERS, '').split(URL_BOUNDARY);
  const url = BARE_DOMAIN.test(text) ? `https://${text}` : text;
  if (!isWebUrl(url)) throw new InvalidValueError('is not an http or https URL');
  return url;
}

export function parsePhotoUrls(cell: FilledCell): string[] {
  const urls = parseList(Array.isArray(cell) ? cell : parseText(cell).replace(URL_BOUNDARY, '|'));
  if (!urls.every(isWebUrl)) throw new InvalidValueError('is not a list of http or https URLs');
  return urls;
}
