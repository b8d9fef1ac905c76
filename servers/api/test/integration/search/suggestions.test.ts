import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { insertCity, insertHotel, insertPlace } from '../../support/catalogueFactories';
import { expectExactNarrowing } from '../../support/narrowing';
import { formatSuggestion, getTopSuggestion, listSuggestions } from '../../support/searchClient';
import { createTestServer } from '../../support/testServer';

const CITIES = {
  paris: ['Paris', 'FR', '11', 48.85, 2.35, 2_100_000],
  parisTexas: ['Paris', 'US', 'TX', 33.66, -95.56, 25_000],
  london: ['London', 'GB', 'ENG', 51.51, -0.13, 8_900_000],
  springfieldMissouri: ['Springfield', 'US', 'MO', 37.22, -93.3, 167_000],
  springfieldIllinois: ['Springfield', 'US', 'IL', 39.8, -89.64, 116_000],
  waiyevo: ['Waiyevo', 'FJ', '03', -16.79, -179.98, 600],
};

/** More words with one initial than a lookup reads or completes. */
const SIMILAR_WORDS = [...'abcdefghijklm'].map(letter => `A${letter}`);

let server;

function locateIn({ id, lat, lng }) {
  return { cityId: id, lat, lng };
}

beforeAll(async () => {
  server = await createTestServer();
  const { db } = server;
  const cities = {};
  for (const [key, [name, country, regionCode, lat, lng, population]] of Object.entries(CITIES)) {
    cities[key] = await insertCity(db, { name, country, regionCode, lat, lng, population });
  }
  await insertHotel(db, { name: 'The Ritz', ...locateIn(cities.london) });
  await insertHotel(db, { name: 'Hôtel Ritz', ...locateIn(cities.paris) });
  await insertHotel(db, { name: "St. John's Inn", ...locateIn(cities.london) });
  await insertHotel(db, { name: 'Paris', ...locateIn(cities.london) });
  await insertHotel(db, { name: 'Coral Lodge', ...locateIn(cities.waiyevo), lng: 179.99 });
  await insertHotel(db, { name: 'Desert Camp', lat: 24, lng: 10 });
  await insertHotel(db, { name: 'Savoy', retired: true, ...locateIn(cities.london) });
  for (const city of [...Array(20).fill(cities.paris), cities.springfieldIllinois]) {
    await insertHotel(db, { name: 'Ibis Budget', ...locateIn(city) });
  }
  for (const word of SIMILAR_WORDS) {
    await insertHotel(db, { name: `The Quay ${word}x`, ...locateIn(cities.waiyevo) });
    await insertPlace(db, { name: `${word}pier Z${word}x`, ...locateIn(cities.waiyevo) });
  }
  await insertHotel(db, { name: '1001 Nights', ...locateIn(cities.london) });
  await insertPlace(db, { name: 'Musée du Louvre', ...locateIn(cities.paris) });
  await insertPlace(db, { name: 'Hôtel de Ville', ...locateIn(cities.paris) });
  await insertHotel(db, { name: 'Louvre Suites', ...locateIn(cities.paris) });
  await insertPlace(db, { name: 'Bastille', retired: true, ...locateIn(cities.paris) });
  await server.publishCatalogue();
});

afterAll(() => server.close());

describe('hotels and places', () => {
  it.each([
    ['HOTEL RITZ', 'Hôtel Ritz'],
    ['hotel ri', 'Hôtel Ritz'],
    ['ritz hotel', 'Hôtel Ritz'],
    ['ritz paris', 'Hôtel Ritz'],
    ['Ritz, London', 'The Ritz'],
    ['Ritz, Paris, France', 'Hôtel Ritz'],
    ['ritz lond', 'The Ritz'],
    ['london rit', 'The Ritz'],
    ['ritz england', 'The Ritz'],
    ['rizt london', 'The Ritz'],
    ['ritz londno', 'The Ritz'],
    ['saint johns inn', "St. John's Inn"],
    ['louvre paris', 'Musée du Louvre'],
    ['musee du luovre', 'Musée du Louvre'],
    ['coral lodeg waiyevo', 'Coral Lodge'],
    ['desertc amp', 'Desert Camp'],
    ['deser tcamp', 'Desert Camp'],
    ['coral lodge waiyevo', 'Coral Lodge'],
  ])('finds "%s" as %s', async (query, name) => {
    expect(await getTopSuggestion(server, query)).toMatchObject({ name });
  });

  it('puts a sight before the hotels named after it', async () => {
    const suggestions = await listSuggestions(server, 'louvre');
    expect(suggestions.map(({ kind }) => kind)).toEqual(['place', 'hotel']);
  });

  it('does not favour sights when the query says hotel', async () => {
    expect(await getTopSuggestion(server, 'hotel paris')).toMatchObject({ kind: 'hotel' });
  });

  it('puts cities before a hotel of the same name', async () => {
    const suggestions = await listSuggestions(server, 'paris');
    expect(suggestions.map(({ kind }) => kind)).toEqual(['city', 'city', 'hotel']);
  });

  it("gives a hotel its city's country and context", async () => {
    expect(await getTopSuggestion(server, 'the ritz')).toMatchObject({
      country: 'GB',
      context: 'London, England, United Kingdom',
    });
  });

  it('suggests a hotel that has no city', async () => {
    expect(await getTopSuggestion(server, 'desert')).toMatchObject({ country: null, context: '' });
  });

  it.each(['Savoy', 'Bastille'])('does not suggest the retired %s', async query => {
    expect(await listSuggestions(server, query)).toEqual([]);
  });

  it('returns at most eight suggestions', async () => {
    expect(await listSuggestions(server, 'ibis')).toHaveLength(8);
  });
});

it('narrows the matches of each keystroke to those of a new lookup', async () => {
  await expectExactNarrowing(server, [
    'Ibis Budget',
    'Musee du Louvre',
    'louvre suites',
    "St. John's Inn",
    'ritzy',
    'st johns inn',
    'Paris Texas',
    'louv musee',
    'Quay Amx',
    'Hôtel de Ville',
    'Hôtel Ritz, Paris',
    'Ibis-Budget Springfield',
    'Ibis Budget Parma',
    ...SIMILAR_WORDS.map(word => `${word}pier Z${word}x`),
  ]);
});

it('keeps a place listed at the first letter of its next word', async () => {
  for (const word of SIMILAR_WORDS) {
    const suggestions = await listSuggestions(server, `${word}pier z`);
    expect(suggestions.map(({ name }) => name)).toEqual([`${word}pier Z${word}x`]);
  }
});

it('does not correct a postcode to a number in a name', async () => {
  expect(await listSuggestions(server, '10001')).toEqual([]);
});

describe('extra words', () => {
  it.each([
    'hotels in London',
    'hotels London',
    'London hotels',
    'London old town',
    'downtown London',
    'England, London',
  ])('reads "%s" as London', async query => {
    expect(await getTopSuggestion(server, query)).toMatchObject({ kind: 'city', name: 'London' });
  });
});

describe('kind', () => {
  it.each([
    ['city', 'paris'],
    ['hotel', 'paris'],
    ['hotel', 'louvre'],
    ['place', 'louvre'],
    ['region', 'i'],
    ['country', 'f'],
  ])('returns only a %s for "%s"', async (kind, query) => {
    const suggestions = await listSuggestions(server, query, { kind });
    expect(new Set(suggestions.map(suggestion => suggestion.kind))).toEqual(new Set([kind]));
  });
});

describe('near', () => {
  it('chooses between cities of a similar size', async () => {
    const suggestion = await getTopSuggestion(server, 'springfield', { near: '39.8,-89.6' });
    expect(formatSuggestion(suggestion)).toBe('Springfield, Illinois, United States');
  });

  it('does not put a town before a metropolis', async () => {
    const suggestion = await getTopSuggestion(server, 'paris', { near: '33.66,-95.56' });
    expect(suggestion.country).toBe('FR');
  });

  it("finds a chain's nearest hotel", async () => {
    const suggestion = await getTopSuggestion(server, 'ibis', { near: '39.8,-89.6' });
    expect(suggestion.context).toBe('Springfield, Illinois, United States');
  });
});

describe('unusual input', () => {
  it.each(['.', '%', '_', '\\', '', '   ', "'", '#48002', '🏨'])(
    'finds nothing for "%s"',
    async query => {
      expect(await listSuggestions(server, query)).toEqual([]);
    },
  );

  it.each([
    {},
    { q: 'a'.repeat(101) },
    { q: 'a\0' },
    { q: 'a', kind: 'planet' },
    { q: 'a', near: '91,0' },
  ])('refuses %j', async query => {
    expect((await server.app.inject({ url: '/search', query })).statusCode).toBe(422);
  });

  it('answers any text without a server error', async () => {
    const text = fc.oneof(fc.string({ maxLength: 40 }), fc.string({ unit: 'grapheme' }));
    await fc.assert(
      fc.asyncProperty(text, async q => {
        const { statusCode } = await server.app.inject({ url: '/search', query: { q } });
        expect(statusCode).toBe(200);
      }),
      { examples: [['ﷺ'.repeat(100)], ['a '.repeat(50)], ['paris null']] },
    );
  });
});
