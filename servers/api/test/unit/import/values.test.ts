import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseCountry } from '../../../src/services/import/values/countries';
import {
  parseDate,
  parseTimeOfDay,
  parseTimestamp,
} from '../../../src/services/import/values/dates';
import { parseFacilities } from '../../../src/services/import/values/facilities';
import { parseList } from '../../../src/services/import/values/lists';
import { parsePrice } from '../../../src/services/import/values/money';
import {
  parseCount,
  parseDiscountPercent,
  parseStars,
} from '../../../src/services/import/values/numbers';
import { parseLatitude, splitPosition } from '../../../src/services/import/values/position';
import {
  parseId,
  parseLabel,
  parsePhone,
  parseText,
} from '../../../src/services/import/values/text';
import { parsePhotoUrls, parseWebsite } from '../../../src/services/import/values/urls';
import {
  AmbiguousValueError,
  InvalidValueError,
} from '../../../src/services/import/values/valueErrors';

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

describe('dates', () => {
  it.each([
    '2027-01-31',
    '2027/1/31',
    '20270131',
    '31.01.2027',
    '31/01/2027',
    '1/31/27',
    '31 Jan 2027',
    '31-Jan-27',
    'January 31st, 2027',
    'Sunday, January 31, 2027',
    '01.31.2027',
    '2027-01-31 00:00:00',
    '46418',
  ])('reads %s', text => {
    expect(parseDate(text, {})).toBe('2027-01-31');
  });

  it.each(['2027-02-30', '13/13/2027', '31 Foo 2027', '2027', 'tomorrow'])('rejects %s', text => {
    expect(() => parseDate(text, {})).toThrow(InvalidValueError);
  });

  it.each([
    [undefined, '2027-04-03'],
    ['mdy', '2027-03-04'],
  ])('reads 03.04.2027 in the order %s as %s', (dateOrder, expected) => {
    expect(parseDate('03.04.2027', { dateOrder })).toBe(expected);
  });

  it("rejects a date that contradicts the file's order", () => {
    expect(() => parseDate('12/25/2027', { dateOrder: 'dmy' })).toThrow(InvalidValueError);
  });

  it.each([
    ['2027-01-31T18:30:00.250Z', '18:30:00.250'],
    ['2027-01-31T18:30:00+05:30', '13:00:00.000'],
    ['2027-01-31 18:30:00+01', '17:30:00.000'],
    ['2027-01-31 08:30:00.123456-0500', '13:30:00.123'],
    ['2027-01-31 18:30', '18:30:00.000'],
    ['1/31/2027 6:30 PM', '18:30:00.000'],
    ['1/31/2027 12:30 am', '00:30:00.000'],
    ['2027-01-31', '00:00:00.000'],
  ])('reads %s as %s UTC', (text, expectedTime) => {
    expect(parseTimestamp(text, {}).toISOString()).toBe(`2027-01-31T${expectedTime}Z`);
  });

  it('rejects a time that does not exist', () => {
    expect(() => parseTimestamp('2027-01-31 25:00', {})).toThrow(InvalidValueError);
  });

  it("reads a workbook's time cell", () => {
    expect(parseTimeOfDay(new Date('1899-12-30T14:59:59.999Z'))).toBe('15:00');
  });
});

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

describe('text', () => {
  it('composes accents and removes control characters', () => {
    expect(parseText(' Ho\u0302tel\u00a0\u001b[1mdu\u001b[0m  Nord\0')).toBe('Hôtel du Nord');
  });

  it('keeps markup as text', () => {
    expect(parseLabel('"><script> &amp;')).toBe('"><script> &amp;');
  });

  it('puts a name on one line', () => {
    expect(parseLabel('Grand\r\nHotel')).toBe('Grand Hotel');
  });

  it('states the limit that a cell exceeds', () => {
    expect(() => parseText('x'.repeat(32_768))).toThrow('32,767 characters');
  });

  it('rejects a numeric id that has lost digits', () => {
    expect(() => parseId(2 ** 60)).toThrow(InvalidValueError);
  });

  it('rejects an id that a spreadsheet has rounded', () => {
    expect(() => parseId('1.23457E+11')).toThrow(InvalidValueError);
  });

  it('reads the id 12.0 as 12', () => {
    expect(parseId('12.0')).toBe('12');
  });

  it('keeps the first of several phone numbers', () => {
    expect(parsePhone('+33 1 23 45 67 89;+33 6 12 34 56 78')).toBe('+33 1 23 45 67 89');
  });

  it.each([
    ['fr', 'FR'],
    ['Germany', 'DE'],
    ['UK', 'GB'],
    ['USA', 'US'],
    ['Hong Kong', 'HK'],
    ['Czech Republic', 'CZ'],
    ['Turkey', 'TR'],
    ['Trinidad & Tobago', 'TT'],
    ['Bosnia & Herzegovina', 'BA'],
    ['Deutschland', 'DE'],
    ['NA', 'NA'],
  ])('reads the country %s as %s', (text, expected) => {
    expect(parseCountry(text)).toBe(expected);
  });

  it('normalises known facilities and keeps the others', () => {
    expect(parseFacilities('Free Wi-Fi | WLAN|Swimming pool|Air conditioning|No pets')).toEqual([
      'wifi',
      'pool',
      'air-conditioning',
      'No pets',
    ]);
  });
});

describe('lists', () => {
  it.each([
    'wifi|Bar (roof, garden)',
    'wifi, Bar (roof, garden)',
    'wifi; Bar (roof, garden);',
    'wifi\nBar (roof, garden)',
    '["wifi", "Bar (roof, garden)"]',
    "['wifi', 'Bar (roof, garden)']",
    '{wifi,"Bar (roof, garden)"}',
  ])('reads the facilities %j', text => {
    expect(parseFacilities(text)).toEqual(['wifi', 'Bar (roof, garden)']);
  });

  it.each(['[]', '{}'])('reads %s as empty', text => {
    expect(parseList(text)).toEqual([]);
  });

  it.each(['Go early, or book; it fills up', '[New] Try the roof [summer]'])(
    'keeps the tip %j whole',
    text => {
      expect(parseList(text)).toEqual([text]);
    },
  );
});

describe('URLs', () => {
  it('gives a bare domain a scheme', () => {
    expect(parseWebsite('www.hotel.example/rooms')).toBe('https://www.hotel.example/rooms');
  });

  it.each(['javascript:alert(1)', 'ftp://hotel.example', 'info@hotel.example', 'hotel du nord'])(
    'rejects the website %s',
    text => {
      expect(() => parseWebsite(text)).toThrow(InvalidValueError);
    },
  );

  it('splits photo URLs at a comma only before another URL', () => {
    expect(parsePhotoUrls('http://a.example/w_1,h_2.jpg, http://a.example/2.jpg')).toEqual([
      'http://a.example/w_1,h_2.jpg',
      'http://a.example/2.jpg',
    ]);
  });

  it('rejects a photo that is not on the web', () => {
    expect(() => parsePhotoUrls('file:///photos/1.jpg')).toThrow(InvalidValueError);
  });
});
