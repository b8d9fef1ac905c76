import { splitList } from '../lists';
import type { Random } from '../random';
import type { Landscape } from '../world.types';
import type { HotelProfile } from './hotelProfile';

const LOCAL_SCRIPT_SHARE = 0.05;
const LONG_NAME_SHARE = 0.015;
const MAX_NAMING_ATTEMPTS = 6;

const RESORT_PATTERNS: Partial<Record<Landscape, string[]>> = {
  beach: splitList('* Beach Resort, * Bay Resort & Spa, * Sands, * Ocean Villas, * Beach Club'),
  lagoon: splitList('* Island Resort, * Lagoon Villas, * Atoll Resort & Spa'),
  jungle: splitList('* Jungle Retreat, * Valley Resort & Spa, * Hideaway, * River Villas'),
  mountain: splitList('Chalet *, * Mountain Lodge, * Summit Resort & Spa'),
};

const LONG_SUFFIXES = [
  'Conference Centre and Serviced Apartments',
  'Historic Residences, Rooftop Terrace and Garden Suites',
  'a Member of the Wayfarer Heritage Collection',
];

function pickPattern(random: Random, { country, destination, stars, tier }: HotelProfile): string {
  const resortPatterns = RESORT_PATTERNS[destination.landscape];
  const isResortName = resortPatterns !== undefined && stars >= 4 && random.nextBoolean(0.7);
  return random.pickOne(isResortName ? resortPatterns : country.culture[`${tier}Patterns`]);
}

function generateName(random: Random, profile: HotelProfile, attempt: number): string {
  const { names, qualifiers, localScriptNames } = profile.country.culture;
  if (localScriptNames && attempt === 0 && random.nextBoolean(LOCAL_SCRIPT_SHARE)) {
    return random.pickOne(localScriptNames);
  }
  // Each retry is likelier to add words, because a big city runs out of short names.
  const words = [random.pickOne(names)];
  if (attempt > 2) words.push(random.pickOne(names.filter(name => name !== words[0])));
  if (random.nextBoolean(attempt === 0 ? 0.35 : 0.7)) words.push(random.pickOne(qualifiers));
  const name = pickPattern(random, profile).replace('*', words.join(' '));

  const town = profile.destination.name;
  if (random.nextBoolean(LONG_NAME_SHARE)) {
    return `${name} ${town}, ${random.pickOne(LONG_SUFFIXES)}`;
  }
  return random.nextBoolean(0.2) ? `${name} ${town}` : name;
}

/** Generates a name, and retries a few times if it is among `usedNames`. */
export function generateHotelName(
  random: Random,
  profile: HotelProfile,
  usedNames: ReadonlySet<string>,
): string {
  let name = generateName(random, profile, 0);
  for (let attempt = 1; usedNames.has(name) && attempt <= MAX_NAMING_ATTEMPTS; attempt++) {
    name = generateName(random, profile, attempt);
  }
  return name;
}
