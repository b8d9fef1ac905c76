import fc from 'fast-check';
import {
  convertRates,
  DEFAULT_FILTER,
  normalizeBBox,
  PRICE_STOPS,
  STAR_LEVELS,
  wrapLongitude,
} from '../../src';

/** NZD, a display currency, and MNT have no rate on purpose. */
export const EXCHANGE_RATES = new Map(
  Object.entries({ EUR: 0.92, GBP: 0.79, CHF: 0.88, CAD: 1.36, AUD: 1.52, SGD: 1.34, THB: 36.5 }),
);

const fractionArbitrary = fc.integer({ min: 0, max: 10_000 }).map(value => value / 10_000);

export const positionArbitrary = fc.record({
  lat: fractionArbitrary.map(fraction => fraction * 180 - 90),
  lng: fractionArbitrary.map(fraction => fraction * 360 - 180),
});

// A city, the antimeridian, and the Arctic up to and beyond the limit of the Mercator projection.
const anchorArbitrary = fc.constantFrom(
  { lat: 48.85, lng: 2.35 },
  { lat: -17, lng: 180 },
  { lat: 70, lng: -20 },
);

/** Positions clustered around a few anchors at several scales, as hotels do. */
export const anchoredPositionArbitrary = fc
  .tuple(anchorArbitrary, fc.constantFrom(0.005, 0.01, 1, 20), fractionArbitrary, fractionArbitrary)
  .map(([anchor, spread, latFraction, lngFraction]) => ({
    lat: anchor.lat + spread * (2 * latFraction - 1),
    lng: wrapLongitude(anchor.lng + spread * (2 * lngFraction - 1)),
  }));

/** Boxes around the same anchors, from a street to the whole world. */
export const anchoredBBoxArbitrary = fc
  .tuple(
    anchorArbitrary,
    fc.constantFrom(0.003, 0.01, 1, 30, 250),
    fc.noBias(fc.array(fractionArbitrary, { minLength: 4, maxLength: 4 })),
  )
  .map(([{ lat, lng }, size, [west, south, east, north]]) =>
    normalizeBBox([lng - size * west, lat - size * south, lng + size * east, lat + size * north]),
  );

const stopArbitrary = fc.constantFrom(...PRICE_STOPS);

export const priceArbitrary = fc.oneof(
  stopArbitrary,
  fc.integer({ min: 0, max: 150_000 }).map(cents => cents / 100),
);

function createRangeArbitrary(valueArbitrary) {
  return fc
    .tuple(valueArbitrary, valueArbitrary)
    .map(pair => [Math.min(...pair), Math.max(...pair)]);
}

export const filterArbitrary = fc
  .tuple(fc.option(createRangeArbitrary(stopArbitrary), { freq: 3 }), fc.subarray([...STAR_LEVELS]))
  .map(([range, stars]) =>
    range ? { priceMin: range[0], priceMax: range[1], stars } : { ...DEFAULT_FILTER, stars },
  );

export const storedHotelArbitrary = fc
  .record({
    position: anchoredPositionArbitrary,
    stars: fc.option(fc.constantFrom(...STAR_LEVELS)),
    currency: fc.constantFrom('USD', 'EUR', 'THB', 'NZD', 'MNT', null),
    rates: fc.option(createRangeArbitrary(priceArbitrary), { nil: [null, null] }),
    externalRating: fc.option(
      fc.record({
        score: fc.integer({ min: 1, max: 5 }),
        scale: fc.constantFrom(5, 10),
        count: fc.constantFrom(null, 3, 40, 1000),
      }),
      { freq: 2 },
    ),
  })
  .map(({ position, rates: [minRate, maxRate], ...others }) => ({
    ...position,
    ...others,
    minRate,
    maxRate,
  }));

/** Hotels as a search returns them in US dollars. */
export const hotelsArbitrary = fc
  .array(storedHotelArbitrary, { maxLength: 80, size: 'max' })
  .map(hotels =>
    hotels.map((hotel, index) => ({
      ...hotel,
      id: String(index + 1),
      avgRating: null,
      ratingCount: 0,
      displayPrice: convertRates(hotel, 'USD', EXCHANGE_RATES),
    })),
  );
