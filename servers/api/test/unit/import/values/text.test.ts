import { describe, expect, it } from 'vitest';
import { parseCountry } from '../../../../src/services/import/values/countries';
import { parseFacilities } from '../../../../src/services/import/values/facilities';
import { parseList } from '../../../../src/services/import/values/lists';
import {
  parseId,
  parseLabel,
  parsePhone,
  parseText,
} from '../../../../src/services/import/values/text';
import { parsePhotoUrls, parseWebsite } from '../../../../src/services/import/values/urls';
import { InvalidValueError } from '../../../../src/services/import/values/valueErrors';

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

  it.each([
    [`["Kid's club", 'wifi']`, ["Kid's club", 'wifi']],
    [`{'wifi', "Kid's club"}`, ['wifi', "Kid's club"]],
    ["['wifi','pool']", ['wifi', 'pool']],
    ["['wifi' 'pool']", ['wifi', 'pool']],
    ["['wifi', None]", ['wifi']],
    ['{wifi,NULL}', ['wifi']],
    ["{wifi,'70s-bar}", ['wifi', "'70s-bar"]],
    [String.raw`['Pool \U0001f3ca']`, ['Pool 🏊']],
    [String.raw`['Joe\'s "Bar"', '24\xa0h\nDaily']`, [`Joe's "Bar"`, '24 h\nDaily']],
    [String.raw`{"The \"Bar\"","a\\n"}`, ['The "Bar"', String.raw`a\n`]],
  ])('reads the exported array %s', (text, expectedItems) => {
    expect(parseList(text)).toEqual(expectedItems);
  });

  it('rejects an exported array with an unclosed quote', () => {
    expect(() => parseList("['wifi', 'pool]")).toThrow(InvalidValueError);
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
