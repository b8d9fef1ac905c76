import { generateFeaturedWorld } from '../world/featuredWorld';
import { SAMPLE_EXCHANGE_RATES } from '../world/geography/exchangeRates';
import { FEATURED_DESTINATIONS } from '../world/geography/featuredDestinations';
import { findGuide } from '../world/guides';
import type { GenerationOptions } from '../world/hotels/generateHotels';
import type { Town } from '../world/world.types';
import type { FakeCity, FakeWorld } from './fakeWorld.types';

/** Leaves the biggest cities with more than 500 hotels, so that clusters appear. */
const HOTEL_SHARE = 0.2;

// prettier-ignore
const COUNTRY_NAMES: Record<string, string> = {
  AE: 'United Arab Emirates', AR: 'Argentina', AT: 'Austria', AU: 'Australia', BR: 'Brazil',
  CH: 'Switzerland', CZ: 'Czechia', DE: 'Germany', DO: 'Dominican Republic', ES: 'Spain',
  FJ: 'Fiji', FR: 'France', GB: 'United Kingdom', GR: 'Greece', ID: 'Indonesia', IT: 'Italy',
  JP: 'Japan', KR: 'South Korea', MA: 'Morocco', MV: 'Maldives', MX: 'Mexico', NL: 'Netherlands',
  PF: 'French Polynesia', PT: 'Portugal', SG: 'Singapore', TH: 'Thailand', TR: 'Türkiye',
  US: 'United States', ZA: 'South Africa',
};

/** Countries whose featured destinations all lie in one region that travellers search for. */
const REGION_NAMES: Record<string, string> = { ID: 'Bali', PF: 'Bora Bora' };

function createCity(town: Town & { cityId: string }): FakeCity {
  const { cityId, name, country, lat, lng } = town;
  const guide = findGuide(town);
  return {
    id: cityId,
    name,
    country,
    lat,
    lng,
    countryName: COUNTRY_NAMES[country] ?? country,
    regionName: REGION_NAMES[country] ?? null,
    description: guide?.description ?? null,
    tips: guide?.tips ?? [],
  };
}

/** The featured destinations of the sample world, with a fifth of their hotels. */
export function createSampleFakeWorld({
  now = new Date(),
  isOnLand = () => true,
}: Partial<GenerationOptions> = {}): FakeWorld {
  const destinations = FEATURED_DESTINATIONS.map((destination, index) => ({
    ...destination,
    cityId: String(index + 1),
    hotelCount: Math.ceil(destination.hotelCount * HOTEL_SHARE),
  }));
  const world = generateFeaturedWorld(destinations, { now, isOnLand });
  return {
    ...world,
    cities: destinations.map(createCity),
    deals: world.hotels.flatMap(({ id, deal }) =>
      deal ? [{ ...deal, id, hotelId: id, active: true }] : [],
    ),
    exchangeRates: SAMPLE_EXCHANGE_RATES,
  };
}
