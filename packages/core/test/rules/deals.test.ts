import { expect, test } from 'vitest';
import { isDealCurrent, resolveDealInterests } from '../../src';

const deal = { active: true, startsAt: '2030-06-01T00:00:00Z', endsAt: '2030-06-02T00:00:00Z' };

test.each([
  ['2030-05-31T23:59:59.999Z', false],
  ['2030-06-01T00:00:00.000Z', true],
  ['2030-06-01T23:59:59.999Z', true],
  ['2030-06-02T00:00:00.000Z', false],
])('whether a deal for 1 June is current at %s: %s', (time, expected) => {
  expect(isDealCurrent(deal, Date.parse(time))).toBe(expected);
});

test('an inactive deal is never current', () => {
  expect(isDealCurrent({ ...deal, active: false }, Date.parse(deal.startsAt))).toBe(false);
});

test('no interests means budget and luxury', () => {
  expect(resolveDealInterests([])).toEqual(['budget', 'luxury']);
});

test('chosen interests replace the defaults', () => {
  expect(resolveDealInterests(['beach'])).toEqual(['beach']);
});
