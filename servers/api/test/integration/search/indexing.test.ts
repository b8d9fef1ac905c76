import { containsPosition } from '@nightpin/core';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { insertCity, insertHotel } from '../../support/catalogueFactories';
import { getTopSuggestion, listSuggestions } from '../../support/searchClient';
import { createTestServer } from '../../support/testServer';

const SEARCH_TABLES = [
  'search_destinations',
  'search_names',
  'search_words',
  'search_hotel_counts',
];

let server;

beforeAll(async () => {
  server = await createTestServer();
});

afterAll(() => server.close());

async function publishChange(table, id, values) {
  await server.db.updateTable(table).set(values).where('id', '=', id).execute();
  await server.publishCatalogue();
}

function listRowVersions() {
  return Promise.all(
    SEARCH_TABLES.map(async table => {
      const query = sql`select ctid, xmin from ${sql.table(table)} order by ctid`;
      return (await query.execute(server.db)).rows;
    }),
  );
}

it('finds a renamed city by its new name only', async () => {
  const city = await insertCity(server.db, { name: 'Bombay', country: 'IN' });
  await server.publishCatalogue();
  await publishChange('cities', city.id, { name: 'Mumbai' });
  expect(await getTopSuggestion(server, 'Mumbai')).toMatchObject({ id: city.id, name: 'Mumbai' });
  expect(await listSuggestions(server, 'Bombay')).toEqual([]);
});

it('stops suggesting a hotel once it is retired', async () => {
  const hotel = await insertHotel(server.db, { name: 'Adlon' });
  await server.publishCatalogue();
  expect(await listSuggestions(server, 'Adlon')).toHaveLength(1);
  await publishChange('hotels', hotel.id, { retired: true });
  expect(await listSuggestions(server, 'Adlon')).toEqual([]);
});

it('ranks a resort above a larger town once its hotels arrive', async () => {
  const town = await insertCity(server.db, { name: 'Aspen', country: 'SE', population: 4000 });
  const resort = await insertCity(server.db, { name: 'Aspen', country: 'US', population: 3000 });
  await server.publishCatalogue();
  expect((await getTopSuggestion(server, 'Aspen')).id).toBe(town.id);
  await insertHotel(server.db, { cityId: resort.id });
  await server.publishCatalogue();
  expect((await getTopSuggestion(server, 'Aspen')).id).toBe(resort.id);
});

it("widens a village's area to a hotel that a later import adds", async () => {
  await insertCity(server.db, { name: 'Vik', country: 'IS', lat: 63.4, lng: -19, population: 600 });
  await server.publishCatalogue();
  await getTopSuggestion(server, 'Vik');
  const hotel = await insertHotel(server.db, { lat: 63.6, lng: -19 });
  await server.publishCatalogue();
  expect(containsPosition((await getTopSuggestion(server, 'Vik')).bbox, hotel)).toBe(true);
});

it('indexes a name that is longer than an index entry may be', async () => {
  const suffix = Array.from({ length: 3000 }, (_, index) => String.fromCodePoint(0x4e00 + index));
  const hotel = await insertHotel(server.db, { name: `Longhouse ${suffix.join('')}` });
  await server.publishCatalogue();
  expect((await getTopSuggestion(server, 'longhouse')).id).toBe(hotel.id);
});

it('writes no row when the catalogue is unchanged', async () => {
  const city = await insertCity(server.db, { regionCode: '11' });
  await insertHotel(server.db, { cityId: city.id });
  await server.publishCatalogue();
  const rowVersions = await listRowVersions();
  await server.publishCatalogue();
  expect(await listRowVersions()).toEqual(rowVersions);
});
