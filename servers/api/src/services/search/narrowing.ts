import type { PrefixMatch } from '../../db/repositories/search/destinations.repository';
import type { DirectMatches } from '../../db/repositories/search/directMatches.repository';
import {
  HOTEL_NAME_PREFIXES,
  MAX_VENUES,
  type Venue,
} from '../../db/repositories/search/venues.repository';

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

/**
 * The matches of the same query followed by the normalised `suffix`, or null if they may include
 * a row that `matches` lacks.
 */
export function narrowMatches(matches: DirectMatches, suffix: string): DirectMatches | null {
  const text = matches.words.join(' ') + suffix;
  const words = text.split(' ');
  const scannedHotelNames = matches.scannedHotelNames.filter(name => name.startsWith(text));
  // In a full list, an unread hotel may replace one that no longer matches.
  const mayLackHotels =
    matches.hotels.length === MAX_VENUES &&
    scannedHotelNames.length < matches.scannedHotelNames.length;
  // A word after a destination's whole name may be its region or country.
  const mayBeQualifier =
    suffix.startsWith(' ') && matches.destinations.some(match => match.isComplete);
  if (!matches.isExhaustive || mayLackHotels || mayBeQualifier) return null;
  return {
    words,
    destinations: matches.destinations.flatMap(match => narrowDestination(match, text) ?? []),
    hotels: matches.hotels.filter(({ searchName }) =>
      HOTEL_NAME_PREFIXES.some(prefix => searchName.startsWith(prefix + text)),
    ),
    scannedHotelNames,
    places: matches.places.filter(place => hasWords(place, words)),
    isExhaustive: true,
  };
}
