import { expect, test } from 'vitest';
import {
  findLowestRates,
  listComparedFacilities,
} from '../../src/screens/Compare/comparison.utils';

function createHotel(id, min, { dealAmount = null, currency = 'EUR' } = {}) {
  const deal = dealAmount && { displayRate: { amount: dealAmount, currency } };
  return { id, deal, displayPrice: min && { min, max: min, currency } };
}

const hasDeal = deal => deal !== null;

test("a current deal's rate can make a hotel the cheapest", () => {
  const hotels = [createHotel('1', 100), createHotel('2', 120, { dealAmount: 90 })];
  expect(findLowestRates(hotels, hasDeal)).toMatchObject([{ hotelId: '2', kind: 'deal' }]);
});

test("a deal above the hotel's regular rate is not the lowest", () => {
  const hotels = [createHotel('1', 100, { dealAmount: 240 }), createHotel('2', 120)];
  expect(findLowestRates(hotels, hasDeal)).toMatchObject([{ hotelId: '1', kind: 'regular' }]);
});

test('the deal of a hotel without a regular rate counts', () => {
  const hotels = [createHotel('1', 100), createHotel('2', null, { dealAmount: 50 })];
  expect(findLowestRates(hotels, hasDeal)).toMatchObject([{ hotelId: '2', kind: 'deal' }]);
});

test('an expired deal does not count', () => {
  const hotels = [createHotel('1', 100), createHotel('2', 120, { dealAmount: 90 })];
  expect(findLowestRates(hotels, () => false)).toMatchObject([{ hotelId: '1', kind: 'regular' }]);
});

test.each([
  ['only one hotel has a rate', createHotel('2', null)],
  ['the display currencies differ', createHotel('2', 90, { currency: 'GBP' })],
])('no hotel is the cheapest when %s', (_case, otherHotel) => {
  expect(findLowestRates([createHotel('1', 100), otherHotel], hasDeal)).toEqual([]);
});

test('facilities that every hotel has come last', () => {
  const hotels = [{ facilities: ['wifi', 'pool'] }, { facilities: ['wifi', 'spa'] }];
  expect(listComparedFacilities(hotels)).toEqual(['pool', 'spa', 'wifi']);
});
