import { getCountryNames } from '../../search/areas/areaNames';
import { foldName, parseText } from './text';
import type { FilledCell } from './value.types';
import { InvalidValueError } from './valueErrors';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

let countryCodes: Map<string, string> | undefined;

/** Maps folded codes and names to ISO codes. Codes and English names win over other names. */
function indexCountryCodes(): Map<string, string> {
  const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  const primaryEntries: [string, string][] = [];
  const alternateEntries: [string, string][] = [];
  for (const code of LETTERS.flatMap(first => LETTERS.map(second => first + second))) {
    // This also turns an alias such as `UK` into `GB`.
    const { region } = new Intl.Locale(`en-${code}`);
    const englishName = regionNames.of(code);
    if (!region || !englishName) continue;
    const { name, codes, alternateNames } = getCountryNames(region);
    for (const text of [code, englishName, name, ...codes]) {
      primaryEntries.push([foldName(text), region]);
    }
    for (const text of alternateNames) alternateEntries.push([foldName(text), region]);
  }
  return new Map([...alternateEntries, ...primaryEntries]);
}

export function parseCountry(cell: FilledCell): string {
  countryCodes ??= indexCountryCodes();
  const code = countryCodes.get(foldName(parseText(cell)));
  if (!code) throw new InvalidValueError('is not a country code such as FR');
  return code;
}
