import { containsPosition, getLongitudeSpan, wrapLongitude } from '@nightpin/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { computeAreaExtent } from '../../../src/services/search/areas/areaExtent';

const CAPITAL = { lat: 40, lng: 0, population: 1_000_000 };

it('leaves out a small group of distant cities', () => {
  const island = { lat: 28, lng: -16, population: 30_000 };
  expect(containsPosition(computeAreaExtent(CAPITAL, [CAPITAL, island]), island)).toBe(false);
});

it('keeps a distant city that holds much of the population', () => {
  const coast = { lat: 28, lng: -16, population: 300_000 };
  expect(containsPosition(computeAreaExtent(CAPITAL, [CAPITAL, coast]), coast)).toBe(true);
});

it('crosses the antimeridian rather than spanning the world', () => {
  const cities = [179.8, -179.8].map(lng => ({ lat: -17, lng, population: 1000 }));
  expect(getLongitudeSpan(computeAreaExtent(cities[0], cities))).toBeLessThan(1);
});

it('holds every city of a compact area, wherever it lies', () => {
  const offset = fc.double({ min: -0.45, max: 0.45, noNaN: true });
  const offsets = fc.array(fc.record({ lat: offset, lng: offset, population: fc.nat(1e7) }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(fc.integer({ min: -180, max: 180 }), offsets, (centreLng, cityOffsets) => {
      const cities = cityOffsets.map(city => ({
        ...city,
        lng: wrapLongitude(centreLng + city.lng),
      }));
      const bbox = computeAreaExtent(cities[0], cities);
      expect(cities.filter(city => !containsPosition(bbox, city))).toEqual([]);
    }),
  );
});
