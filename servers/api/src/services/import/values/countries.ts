import { foldName, parseText } from './text';
import type { FilledCell } from './value.types';
import { InvalidValueError } from './valueErrors';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** Maps folded codes and English names to ISO codes. An alias such as `UK` maps to `GB`. */
function indexCountryCodes(): Map<string, string> {
  const names = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  const codes = new Map<string, string>();
  for (const code of LETTERS.flatMap(first => LETTERS.map(second => first + second))) {
    const name = names.of(code);
    const { region } = new Intl.Locale(`en-${code}`);
    if (name && region) codes.set(foldName(code), region).set(foldName(name), region);
  }
  return codes;
}

const COUNTRY_CODES = indexCountryCodes();

export function parseCountry(cell: FilledCell): string {
  const code = COUNTRY_CODES.get(foldName(parseText(cell)));
  if (!code) throw new InvalidValueError('is not a country code such as FR');
  return code;
}
