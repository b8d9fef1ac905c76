import { containsPosition, MAX_PINS } from '@nightpin/core';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { insertCity, insertHotel, insertPlace } from '../../support/catalogueFactories';
import { getTopSuggestion } from '../../support/searchClient';
import { createTestServer } from '../../support/testServer';

const PARIS_HOTEL_COUNT = 900;

let server;

async function countHotels(bbox) {
  const response = await server.app.inject({ url: '/hotels', query: { bbox: bbox.join() } });
  return response.json().total;
}

beforeAll(async () => {
  server = await createTestServer();
  const { db } = server;
  const paris = await insertCity(db);
  await sql`
    insert into hotels (source, source_id, name, city_id, lat, lng)
    select 'test', number, 'Pension ' || number, ${paris.id},
      ${paris.lat}::float8 + (number / 30 - 15) * 0.0004, ${paris.lng}::float8 + (number % 30 - 15) * 0.0006
    from generate_series(1, ${PARIS_HOTEL_COUNT}::integer) number`.execute(db);
  await insertPlace(db, { name: 'Louvre', cityId: paris.id });
  await insertCity(db, { name: 'Gordes', lat: 43.91, lng: 5.2, population: 600 });
  await insertHotel(db, { lat: 44.1, lng: 5.2 });
  await insertCity(db, { name: 'Ouessant', lat: 48.46, lng: -5.09, population: 800 });
  await server.publishCatalogue();
});

afterAll(() => server.close());

it.each(['Paris', 'Louvre', 'Pension 465'])('opens "%s" with as many pins as fit', async query => {
  const hotelCount = await countHotels((await getTopSuggestion(server, query)).bbox);
  expect(hotelCount).toBeGreaterThan(MAX_PINS / 2);
  expect(hotelCount).toBeLessThanOrEqual(MAX_PINS);
});

it('offers the whole of a full city with the count that the map will show', async () => {
  const { wholeArea } = await getTopSuggestion(server, 'Paris');
  expect(wholeArea.hotelCount).toBe(PARIS_HOTEL_COUNT);
  expect(await countHotels(wholeArea.bbox)).toBe(PARIS_HOTEL_COUNT);
});

it.each(['Gordes', 'Louvre', 'France'])('offers no whole area for %s', async query => {
  expect((await getTopSuggestion(server, query)).wholeArea).toBeNull();
});

it('widens a village until a hotel is in view', async () => {
  expect(await countHotels((await getTopSuggestion(server, 'Gordes')).bbox)).toBe(1);
});

it('stays close to a village that has no hotel within reach', async () => {
  const { bbox } = await getTopSuggestion(server, 'Ouessant');
  expect(containsPosition(bbox, { lat: 48.56, lng: -5.09 })).toBe(false);
});

it('describes a city as its suggestion does', async () => {
  const suggestion = await getTopSuggestion(server, 'Paris');
  expect(await server.services.search.describeCity(suggestion.id)).toEqual(suggestion);
});

it('describes no unknown city', async () => {
  expect(await server.services.search.describeCity('999999')).toBeNull();
});
