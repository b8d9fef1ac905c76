import type { Random } from '../random';
import type { SampleHotel } from '../world.types';
import type { HotelProfile } from './hotelProfile';

/** Ranges that regulators reserve for fiction, by calling code, without their last two digits. */
const FICTIONAL_PREFIXES: Record<number, string> = {
  1: '202 555 01',
  33: '1 99 00 42 ',
  44: '20 7946 04',
  49: '30 23125 4',
  61: '2 5550 42',
};
// No national number starts with 00.
const UNASSIGNED_PREFIX = '00 555 01';

function generatePhone(random: Random, callingCode: number): string {
  const prefix = FICTIONAL_PREFIXES[callingCode] ?? UNASSIGNED_PREFIX;
  return `+${callingCode} ${prefix}${random.nextInteger(10, 99)}`;
}

function createWebsite(hotelName: string): string | null {
  const label = hotelName
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .slice(0, 30);
  return label === '' ? null : `https://${label}.example`;
}

export function generateContact(
  random: Random,
  { country, destination, tier }: HotelProfile,
  hotelName: string,
): Pick<SampleHotel, 'address' | 'phone' | 'website'> {
  const street = random
    .pickOne(country.culture.streetPatterns)
    .replace('*', random.pickOne(country.culture.names))
    .replace('#', String(random.nextInteger(1, 140)));
  const hasWebsite = tier !== 'budget' || random.nextBoolean(0.4);
  return {
    address: `${street}, ${destination.name}`,
    phone: country.callingCode === null ? null : generatePhone(random, country.callingCode),
    website: hasWebsite ? createWebsite(hotelName) : null,
  };
}
