import { createRequire } from 'node:module';
import { convertRates, getDistanceMetres, getMedianPrice } from '@nightpin/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SAMPLE_EXCHANGE_RATES } from '../../world/geography/exchangeRates';
import { FEATURED_DESTINATIONS } from '../../world/geography/featuredDestinations';
import { createLandTest } from '../../world/geography/landTest';
import { planDestinations } from '../../world/geography/planDestinations';
import { findGuide } from '../../world/guides';
import { generateHotels } from '../../world/hotels/generateHotels';

const isOnLand = createLandTest(createRequire(import.meta.url)('world-atlas/land-10m.json'));
const NOW = new Date('2030-03-01T12:00:00Z');

function findDestination(name) {
  return FEATURED_DESTINATIONS.find(destination => destination.name === name);
}

function generateIn(name, overrides = {}, now = NOW) {
  return generateHotels({ ...findDestination(name), ...overrides }, { isOnLand, now });
}

function getLowestPrice(hotel, currency) {
  return convertRates(hotel, currency, SAMPLE_EXCHANGE_RATES)?.min;
}

describe('the land test', () => {
  test.each([
    ['Paris', 48.86, 2.35, true],
    ['Vanua Levu, beside the antimeridian', -16.55, 179.3, true],
    ['Chukotka, beyond the antimeridian', 66.5, -176, true],
    ['the sea off Barcelona', 41.35, 2.25, false],
    ['the South Pacific', -30, -179.5, false],
  ])('%s', (_name, lat, lng, expected) => {
    expect(isOnLand({ lat, lng })).toBe(expected);
  });
});

describe('planDestinations', () => {
  const towns = [
    { name: 'Lyon', country: 'FR', lat: 45.75, lng: 4.85, population: 520_000 },
    { name: 'Vézelay', country: 'FR', lat: 47.47, lng: 3.75, population: 500 },
  ];

  test('distributes exactly the requested number of hotels', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1_000_000 }), totalCount => {
        const { featured, others } = planDestinations(towns, totalCount, isOnLand);
        const counts = [...featured, ...others].map(destination => destination.hotelCount);
        expect(counts.reduce((sum, count) => sum + count)).toBe(totalCount);
      }),
    );
  });
});

describe('generateHotels', () => {
  test('is deterministic', () => {
    expect(generateIn('Ubud')).toEqual(generateIn('Ubud'));
  });

  test('keeps the hotels of a coastal city on land', () => {
    expect(generateIn('Barcelona').filter(hotel => !isOnLand(hotel))).toEqual([]);
  });

  test('gives nearly all hotels of a big city different names', () => {
    const names = generateIn('Paris').map(hotel => hotel.name);
    expect(new Set(names).size / names.length).toBeGreaterThan(0.99);
  });

  test('prices each star level above the one below', () => {
    const hotels = generateIn('Rome');
    const medians = [1, 2, 3, 4, 5].map(stars =>
      getMedianPrice(
        hotels.filter(hotel => hotel.stars === stars).flatMap(hotel => hotel.minRate ?? []),
      ),
    );
    expect(medians).toEqual(medians.toSorted((first, second) => first - second));
  });

  test('makes deals that are current on any day', () => {
    const dates = fc.date({
      min: new Date('2020-01-01'),
      max: new Date('2090-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(dates, now => {
        const deals = generateIn('Aspen', {}, now).flatMap(hotel => hotel.deal ?? []);
        expect(deals).not.toEqual([]);
        expect(deals.filter(deal => deal.startsAt > now || deal.endsAt <= now)).toEqual([]);
      }),
    );
  });

  test.each(['Nusa Dua', 'Maafushi'])('offers a choice of five-star resorts in %s', name => {
    expect(generateIn(name).filter(hotel => hotel.stars === 5).length).toBeGreaterThan(5);
  });

  test('offers hotels under 150 euros within a walk of every Tokyo sight', () => {
    const hotels = generateIn('Tokyo').filter(hotel => getLowestPrice(hotel, 'EUR') < 150);
    for (const place of findGuide(findDestination('Tokyo')).places) {
      const nearbyHotels = hotels.filter(hotel => getDistanceMetres(place, hotel) < 1500);
      expect(nearbyHotels.length, place.name).toBeGreaterThan(10);
    }
  });
});
