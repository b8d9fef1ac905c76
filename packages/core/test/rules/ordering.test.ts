import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { chooseDistanceOrigin, SORT_ORDERS, sortHotels, sortPlaces } from '../../src';
import { hotelsArbitrary } from '../support/arbitraries';

const ORIGIN = { lat: 0, lng: 0 };
const UNRATED = { avgRating: null, ratingCount: 0 };

function listSortedIds(order, valuesById) {
  const defaults = { ...ORIGIN, ...UNRATED, displayPrice: null, externalRating: null };
  const hotels = Object.entries(valuesById).map(([id, values]) => ({ id, ...defaults, ...values }));
  return sortHotels(hotels.reverse(), order, ORIGIN).map(hotel => Number(hotel.id));
}

describe('sortHotels', () => {
  test('by price puts the cheapest first and unknown prices last', () => {
    const hotels = { 1: {}, 2: { displayPrice: { min: 90 } }, 3: { displayPrice: { min: 100 } } };
    expect(listSortedIds('price', hotels)).toEqual([2, 3, 1]);
  });

  test('by rating puts the best first and unrated hotels last', () => {
    const createRating = avgRating => ({ avgRating, ratingCount: 5 });
    expect(listSortedIds('rating', { 1: {}, 2: createRating(4), 3: createRating(1) })).toEqual([
      2, 3, 1,
    ]);
  });

  test('by distance puts the nearest first', () => {
    const hotels = { 1: { lat: 2 }, 2: { lng: -1 }, 3: { lat: -3 } };
    expect(listSortedIds('distance', hotels)).toEqual([2, 1, 3]);
  });

  test.each(SORT_ORDERS)('by %s breaks ties by numeric id', order => {
    expect(listSortedIds(order, { 9: {}, 10: {}, 100: {} })).toEqual([9, 10, 100]);
  });

  test('does not depend on the order of its input', () => {
    fc.assert(
      fc.property(hotelsArbitrary, fc.constantFrom(...SORT_ORDERS), (hotels, order) => {
        expect(sortHotels(hotels.toReversed(), order, ORIGIN)).toEqual(
          sortHotels(hotels, order, ORIGIN),
        );
      }),
    );
  });
});

test('sortPlaces weighs a rating by its count and puts unrated places last', () => {
  const places = [
    { id: '1', ...UNRATED },
    { id: '2', avgRating: 5, ratingCount: 1 },
    { id: '3', avgRating: 4.7, ratingCount: 200 },
  ];
  expect(sortPlaces(places).map(place => place.id)).toEqual(['3', '2', '1']);
});

describe('chooseDistanceOrigin', () => {
  const bbox = [2, 48, 3, 49];

  test.each([
    ['inside the box', { lat: 48.2, lng: 2.2 }],
    ['10 km outside it', { lat: 48.5, lng: 3.135 }],
  ])('is the user when they are %s', (_, position) => {
    expect(chooseDistanceOrigin(bbox, position)).toEqual({ kind: 'user', ...position });
  });

  test.each([
    ['far away', { lat: 51.5, lng: 2.5 }],
    ['at an unknown position', null],
  ])('is the centre when the user is %s', (_, position) => {
    expect(chooseDistanceOrigin(bbox, position)).toEqual({ kind: 'centre', lat: 48.5, lng: 2.5 });
  });
});
