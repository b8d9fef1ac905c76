import { convertFromUsd } from '../geography/exchangeRates';
import type { Random } from '../random';
import type { Landscape, SampleRoomRate, StarLevel } from '../world.types';
import type { HotelProfile, Tier } from './hotelProfile';

const PRICE_FACTOR_BY_STARS: Record<StarLevel, number> = {
  1: 0.3,
  2: 0.56,
  3: 0.85,
  4: 1.35,
  5: 2.4,
};
// Luxury is priced for an international market, so it is expensive in cheap countries too.
const SURCHARGE_USD_BY_STARS: Record<StarLevel, number> = { 1: 0, 2: 0, 3: 0, 4: 12, 5: 60 };

/** Each list runs from the cheapest room type to the most expensive. */
const ROOM_TYPES: Record<Tier, string[][]> = {
  budget: [
    ['Single room', 'Double room'],
    ['Economy double', 'Triple room'],
    ['Room with shared bathroom', 'En-suite double'],
  ],
  midrange: [
    ['Standard double', 'Superior double', 'Junior suite'],
    ['Classic twin', 'Deluxe double', 'Family room'],
    ['Cosy double', 'Executive king'],
  ],
  luxury: [
    ['Deluxe king', 'Club room', 'Junior suite', 'Signature suite'],
    ['Superior king', 'Terrace suite', 'Penthouse'],
  ],
};

const LUXURY_ROOM_TYPES: Partial<Record<Landscape, string[]>> = {
  beach: ['Garden room', 'Ocean-view suite', 'Pool villa', 'Honeymoon villa'],
  lagoon: ['Beach villa', 'Overwater villa', 'Sunset pool villa'],
  jungle: ['Valley suite', 'Pool villa', 'Riverside residence'],
  mountain: ['Panorama room', 'Fireplace suite', 'Private chalet'],
};

/** Returns a saver and a flexible rate for each room type, in ascending order. */
export function generateRoomRates(
  random: Random,
  { country, destination, stars, tier }: HotelProfile,
): SampleRoomRate[] {
  const resortRoomTypes = tier === 'luxury' ? LUXURY_ROOM_TYPES[destination.landscape] : undefined;
  const roomTypes = resortRoomTypes ?? random.pickOne(ROOM_TYPES[tier]);
  const typicalUsd =
    country.priceUsd * destination.priceFactor * PRICE_FACTOR_BY_STARS[stars] +
    SURCHARGE_USD_BY_STARS[stars];
  const flexibleFactor = random.nextFloat(1.08, 1.16);

  const rates: SampleRoomRate[] = [];
  let saverUsd = typicalUsd * Math.exp(0.22 * random.nextNormal());
  for (const roomType of roomTypes) {
    rates.push(
      { roomType, nightlyRate: convertFromUsd(saverUsd, country.currency) },
      { roomType, nightlyRate: convertFromUsd(saverUsd * flexibleFactor, country.currency) },
    );
    saverUsd *= random.nextFloat(1.17, 1.32);
  }
  return rates;
}
