import { describe, expect, it } from 'vitest';
import {
  parseCount,
  parseDiscountPercent,
  parseStars,
} from '../../../../src/services/import/values/numbers';
import { parseLatitude, splitPosition } from '../../../../src/services/import/values/position';
import { InvalidValueError } from '../../../../src/services/import/values/valueErrors';

describe('numbers', () => {
  it.each([
    ['3 étoiles', 3],
    ['4.5', 4],
    ['3,5', 3],
    ['4S', 4],
    ['5*', 5],
    ['★★', 2],
    ['★★★☆☆', 3],
    ['4/5', 4],
    ['0.0', null],
  ])('reads the stars %s as %s', (text, expected) => {
    expect(parseStars(text)).toBe(expected);
  });

  it.each(['7', '-1', '3-4', '4/10', 'many'])('rejects the stars %s', text => {
    expect(() => parseStars(text)).toThrow(InvalidValueError);
  });

  it.each(['1234', '1,234', '1.234', '1 234', '1234.0'])('reads the count %s', text => {
    expect(parseCount(text)).toBe(1234);
  });

  it.each(['29', '29 %', 0.29])('reads the discount %s', cell => {
    expect(parseDiscountPercent(cell)).toBe(29);
  });

  it.each(['0', '91', '12.5'])('rejects the discount %s', text => {
    expect(() => parseDiscountPercent(text)).toThrow(InvalidValueError);
  });
});

describe('positions', () => {
  it.each(['-8.506', '-8,506', '−8.506', '8.506° S'])('reads the latitude %s', text => {
    expect(parseLatitude(text)).toBe(-8.506);
  });

  it.each(['91', '48°51', '2.35 E'])('rejects the latitude %s', text => {
    expect(() => parseLatitude(text)).toThrow(InvalidValueError);
  });

  it.each([
    ['48.85,2.35', { lat: '48.85', lng: '2.35' }],
    ['(48.85, 2.35)', { lat: '48.85', lng: '2.35' }],
    ['48,85; 2,35', { lat: '48,85', lng: '2,35' }],
    ['POINT(2.35 48.85)', { lat: '48.85', lng: '2.35' }],
    ['48,85', null],
  ])('splits %s', (text, expected) => {
    expect(splitPosition(text)).toEqual(expected);
  });
});
