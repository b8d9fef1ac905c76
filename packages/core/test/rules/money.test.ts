import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { convertAmount, convertMoney, convertRates, getMedianPrice, resolveRates } from '../../src';
import { priceArbitrary } from '../support/arbitraries';

const RATES = new Map(Object.entries({ EUR: 0.8, JPY: 150, IDR: 16_000, KWD: 0.307 }));

describe('conversion', () => {
  test.each([
    [15_000, 'JPY', 100, 'USD'],
    [1_500_000, 'IDR', 93.75, 'USD'],
    [30.5, 'KWD', 99.35, 'USD'],
    [15_000, 'JPY', 80, 'EUR'],
  ])('%d %s is %d %s', (amount, from, expected, to) => {
    expect(convertAmount(amount, from, to, RATES)).toBe(expected);
  });

  test('to the same currency needs no exchange rate and does not round', () => {
    expect(convertAmount(12.345, 'BHD', 'BHD', RATES)).toBe(12.345);
  });

  test.each([
    ['MNT', 'USD'],
    ['USD', 'NZD'],
  ])('from %s to %s gives null without an exchange rate', (currency, to) => {
    expect(convertMoney({ amount: 100, currency }, to, RATES)).toBeNull();
  });

  test('never reverses the order of two amounts', () => {
    fc.assert(
      fc.property(priceArbitrary, priceArbitrary, (amount, increase) => {
        expect(convertAmount(amount + increase, 'JPY', 'EUR', RATES)).toBeGreaterThanOrEqual(
          convertAmount(amount, 'JPY', 'EUR', RATES),
        );
      }),
    );
  });
});

describe('convertRates', () => {
  test.each([
    { minRate: 80, maxRate: null },
    { minRate: null, maxRate: 80 },
  ])('uses the one known rate of %o for both ends', rates => {
    const range = convertRates({ currency: 'EUR', ...rates }, 'USD', RATES);
    expect(range).toEqual({ currency: 'USD', min: 100, max: 100 });
  });

  test.each([
    { currency: null, minRate: 80, maxRate: 90 },
    { currency: 'USD', minRate: null, maxRate: null },
  ])('invents no price for %o', stored => {
    expect(convertRates(stored, 'USD', RATES)).toBeNull();
  });
});

describe('resolveRates', () => {
  const stored = { currency: 'USD', minRate: 10, maxRate: 20 };
  const euroRoom = { currency: 'EUR', minRate: 80, maxRate: 120 };

  test("spans the room rates, in the hotel's currency", () => {
    const rooms = [euroRoom, { currency: 'USD', minRate: 90, maxRate: 110 }];
    const expected = { currency: 'USD', minRate: 90, maxRate: 150 };
    expect(resolveRates(stored, rooms, RATES)).toEqual(expected);
  });

  test('keeps the stored rates when no room rate can be converted', () => {
    expect(resolveRates(stored, [{ ...euroRoom, currency: 'MNT' }], RATES)).toEqual(stored);
  });

  test("takes the rooms' currency when the hotel has none", () => {
    const unpriced = { currency: null, minRate: null, maxRate: null };
    expect(resolveRates(unpriced, [euroRoom], RATES)).toEqual(euroRoom);
  });
});

test.each([
  [[], null],
  [[100, 9, 20], 20],
  [[100, 9, 20, 25], 22.5],
])('the median of %j is %s', (prices, expected) => {
  expect(getMedianPrice(prices)).toBe(expected);
});
