import { FACILITIES, type Facility } from '@nightpin/core';
import { removeDuplicates, splitKeywords } from './lists';
import { foldName } from './text';
import type { FilledCell } from './value.types';

const SYNONYMS: Record<Facility, string[]> = {
  wifi: ['wlan', 'wireless internet', 'wifi in all rooms'],
  breakfast: ['breakfast included', 'buffet breakfast', 'petit déjeuner', 'Frühstück', 'desayuno'],
  parking: ['car park', 'private parking', 'on-site parking', 'self parking', 'valet parking'],
  pool: ['swimming pool', 'indoor pool', 'outdoor pool', 'piscine', 'piscina'],
  spa: ['wellness', 'spa and wellness centre', 'full-service spa'],
  gym: ['fitness', 'fitness centre', 'fitness center', 'fitness room', 'fitness facilities'],
  restaurant: ['restaurants', 'on-site restaurant'],
  bar: ['bar/lounge', 'lounge bar'],
  'air-conditioning': ['A/C', 'aircon', 'air conditioned', 'climatisation', 'Klimaanlage'],
  'airport-shuttle': ['airport transfer', 'airport transportation'],
  pets: ['pets allowed', 'pet friendly', 'dogs allowed'],
  accessible: ['wheelchair', 'wheelchair accessible', 'facilities for disabled guests'],
  'family-rooms': ['family room'],
  'business-centre': ['business center'],
  beach: ['beachfront', 'private beach', 'beach access'],
  'room-service': ['24-hour room service'],
  laundry: ['laundry service', 'laundry facilities'],
  kitchen: ['kitchenette', 'shared kitchen'],
};

/** Has each name as written and folded, so that the usual spellings need no folding. */
const FACILITIES_BY_NAME = new Map(
  FACILITIES.flatMap(facility =>
    [facility, ...SYNONYMS[facility]]
      .flatMap(name => [name, foldName(name)])
      .map(name => [name, facility] as const),
  ),
);

function normalizeFacility(name: string): string {
  return (
    FACILITIES_BY_NAME.get(name) ??
    FACILITIES_BY_NAME.get(foldName(name).replace(/^free/, '')) ??
    name
  );
}

/** Names that mean one of `FACILITIES` become its key. The others stay as written. */
export function parseFacilities(cell: FilledCell): string[] {
  return removeDuplicates(splitKeywords(cell).map(normalizeFacility));
}
