import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parsePrice } from '../../../../src/services/import/values/money';
import {
  AmbiguousValueError,
  InvalidValueError,
} from '../../../../src/services/import/values/valueErrors';

describe('prices', () => {
  it.each([
    ['120,5', 120.5],
    ['1,234.50', 1234.5],
    ['1.234,50', 1234.5],
    ['1\u202f234,5', 1234.5],
    ["1'234.50", 1234.5],
    ['1.500.000', 1_500_000],
    ['1,50,000', 150_000],
    ['1.2e3', 1200],
    ['€120', 120],
    ['120 EUR', 120],
    ['0', null],
  ])('reads %s as %s', (text, expected) => {
    expect(parsePrice(text, {}, { currency: 'EUR' })).toBe(expected);
  });

  it.each(['-5', '1,2,3', '12-15', '0x10', 'Infinity', '1e999', '$120', '12k'])(
    'rejects %s in euros',
    text => {
      expect(() => parsePrice(text, {}, { currency: 'EUR' })).toThrow(InvalidValueError);
    },
  );

  it('rejects 12k in a row without a currency', () => {
    expect(() => parsePrice('12k', {}, {})).toThrow(InvalidValueError);
  });

  it.each(['$120', 'US$120', '120 usd'])('reads %s in US dollars', text => {
    expect(parsePrice(text, {}, { currency: 'USD' })).toBe(120);
  });

  it('reads what any common locale formats, given its decimal separator', () => {
    const locales = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'es-ES', 'sv-SE');
    fc.assert(
      fc.property(locales, fc.integer({ min: 1, max: 2e9 }), (locale, thousandths) => {
        const price = thousandths / 1000;
        const decimalSeparator = (0.5).toLocaleString(locale)[1];
        expect(parsePrice(price.toLocaleString(locale), { decimalSeparator }, {})).toBe(price);
      }),
    );
  });

  it('reads 1,250 as thousands where a decimal point is likely', () => {
    expect(parsePrice('1,250', { likelyDecimalSeparator: '.' }, { currency: 'USD' })).toBe(1250);
  });

  it('reads 30.500 as decimals in a currency that has three', () => {
    expect(parsePrice('30.500', { likelyDecimalSeparator: '.' }, { currency: 'KWD' })).toBe(30.5);
  });

  it('does not guess what 150.000 rupiah means', () => {
    expect(() =>
      parsePrice('150.000', { likelyDecimalSeparator: '.' }, { currency: 'IDR' }),
    ).toThrow(AmbiguousValueError);
  });
});
