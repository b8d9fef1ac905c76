import type { PrefixMatch } from '../../db/repositories/search/destinations.repository';
import type { HotelMatches, Matches } from '../../db/repositories/search/directMatches.repository';
import {
  HOTEL_NAME_PREFIXES,
  type HotelInCity,
  type Venue,
} from '../../db/repositories/search/venues.repository';

/** The matches of `words`, one keystroke after `previous`, or null if it may lack one of them. */
export type Narrow<Result> = (previous: Result, words: string[]) => Result | null;

// These patterns cover only the input for which the result of `normalize_search_text` is obvious.
const LATIN_ACCENTS = /(?<=[a-z])[\u0300-\u0328]+/gi;
const TRAILING_SEPARATORS = /[ ,.-]+$/;
const LAST_KEYSTROKE = /^(.*[a-z\d])([ ,.-]*)([a-z\d])$/i;
/** Normalisation expands these once another word follows: "st l" is "saint l". */
const ABBREVIATIONS = ['st', 'ft', 'mt'];

/** Removes accents and trailing separators, which do not change the normalised form. */
export function simplifyText(text: string): string {
  return text.trim().normalize('NFD').replace(LATIN_ACCENTS, '').replace(TRAILING_SEPARATORS, '');
}

interface Keystroke {
  previousText: string;
  character: string;
  startsWord: boolean;
}

export function parseLastKeystroke(text: string): Keystroke | null {
  const [, previousText, separators, character] = LAST_KEYSTROKE.exec(text) ?? [];
  if (!previousText || !character) return null;
  return { previousText, character: character.toLowerCase(), startsWord: separators !== '' };
}

/** The normalised `words` after the keystroke, or null if only PostgreSQL can tell. */
export function applyKeystroke(
  words: string[],
  { character, startsWord }: Keystroke,
): string[] | null {
  const lastWord = words.at(-1) ?? '';
  if (!startsWord) return words.with(-1, lastWord + character);
  return ABBREVIATIONS.includes(lastWord) ? null : [...words, character];
}

function narrowDestination(match: PrefixMatch, text: string): PrefixMatch | null {
  const names = match.names.filter(({ name }) => name.startsWith(text));
  if (names.length === 0) return null;
  const completeName = names.find(({ name }) => name === text);
  const isAlternate = completeName?.isAlternate ?? names.every(name => name.isAlternate);
  return { ...match, names, isComplete: completeName !== undefined, isAlternate };
}

function hasWords({ searchName }: Venue, words: string[]): boolean {
  return words.every((word, index) =>
    ` ${searchName} `.includes(index < words.length - 1 ? ` ${word} ` : ` ${word}`),
  );
}

export const narrowDestinations: Narrow<Matches<PrefixMatch>> = (previous, words) => {
  // A word after a destination's whole name may be its region or country.
  const mayBeQualifier =
    words.length > previous.words.length && previous.rows.some(match => match.isComplete);
  if (!previous.isExhaustive || mayBeQualifier) return null;
  const text = words.join(' ');
  const rows = previous.rows.flatMap(match => narrowDestination(match, text) ?? []);
  return { ...previous, words, rows };
};

export const narrowHotels: Narrow<HotelMatches> = (previous, words) => {
  const text = words.join(' ');
  const scannedNames = previous.scannedNames.filter(name => name.startsWith(text));
  // A lookup that would scan the same names again would choose the same hotels.
  const isScanUnchanged =
    scannedNames.length > 0 && scannedNames.length === previous.scannedNames.length;
  if (!previous.isExhaustive && !isScanUnchanged) return null;
  const rows = previous.rows.filter(({ searchName }) =>
    HOTEL_NAME_PREFIXES.some(prefix => searchName.startsWith(prefix + text)),
  );
  return { ...previous, words, rows, scannedNames };
};

export const narrowPlaces: Narrow<Matches<Venue>> = (previous, words) => {
  if (!previous.isExhaustive) return null;
  return { ...previous, words, rows: previous.rows.filter(place => hasWords(place, words)) };
};

export const narrowHotelsInCity: Narrow<Matches<HotelInCity>> = (previous, words) => {
  // Before a new word, the earlier ones together may be the name of another hotel.
  if (!previous.isExhaustive || words.length > previous.words.length) return null;
  const text = words.join(' ');
  const rows = previous.rows.filter(hotel => hotel.nameWithCity.startsWith(text));
  return { ...previous, words, rows };
};
