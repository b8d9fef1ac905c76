import { afterAll, beforeAll, expect, test } from 'vitest';
import { insertCity, insertHotel, insertRoomRate } from '../../support/catalogueFactories';
import {
  getJson,
  insertExchangeRates,
  insertRatings,
  listIds,
} from '../../support/catalogueRequests';
import { createTestServer } from '../../support/testServer';

let server;
beforeAll(async () => {
  server = await createTestServer();
  await insertExchangeRates(server.db, { EUR: 0.8 });
  await server.reloadHotelIndex();
});
afterAll(() => server.close());

const getHotel = ({ id }, query) => getJson(server, `/hotels/${id}`, query);

test('a hotel has its stored details', async () => {
  const details = {
    facilities: ['wifi', 'Roof terrace'],
    tips: ['Ask for a "courtyard" room'],
    description: 'A townhouse.',
    address: '1 Rue Cler',
    phone: '+33 1 23 45 67 89',
    website: 'https://lumiere.example',
    checkIn: '15:00',
    checkOut: '11:00',
    externalPlaceId: 'abc',
  };
  expect(await getHotel(await insertHotel(server.db, details))).toMatchObject(details);
});

test("a hotel carries its source's credit", async () => {
  await server.db.insertInto('sources').values({ name: 'osm', credit: '© OSM' }).execute();
  expect((await getHotel(await insertHotel(server.db, { source: 'osm' }))).credit).toBe('© OSM');
});

test('each room type has the range of its current rates, cheapest first', async () => {
  const hotel = await insertHotel(server.db);
  for (const rate of [
    { roomType: 'Attic suite', nightlyRate: 300 },
    { roomType: 'Double', nightlyRate: 150 },
    { roomType: 'Double', nightlyRate: 100 },
    { roomType: 'Double', nightlyRate: 10, validTo: '2001-01-01' },
  ]) {
    await insertRoomRate(server.db, { hotelId: hotel.id, ...rate });
  }
  expect((await getHotel(hotel, { currency: 'EUR' })).rooms).toMatchObject([
    { roomType: 'Double', minRate: 100, maxRate: 150, displayPrice: { min: 80, max: 120 } },
    { roomType: 'Attic suite', minRate: 300, maxRate: 300 },
  ]);
});

test('only photos from allowed hosts are listed, as paths on this server', async () => {
  const photoUrls = ['https://elsewhere.test/1.jpg', 'https://photos.nightpin.test/2.jpg'];
  const hotel = await insertHotel(server.db, { photoUrls });
  expect((await getHotel(hotel)).photoUrls).toEqual([
    expect.stringMatching(`^/media/hotels/${hotel.id}/`),
  ]);
});

test('a list row has the first photo that is on an allowed host', async () => {
  const photoUrls = ['elsewhere.test/1', 'photos.nightpin.test/2', 'photos.nightpin.test/3'].map(
    path => `https://${path}.jpg`,
  );
  const hotel = await insertHotel(server.db, { photoUrls, lat: -60, lng: -60 });
  const detail = await getHotel(hotel);
  await server.reloadHotelIndex();
  const { hotels } = await getJson(server, '/hotels', { bbox: '-61,-61,-59,-59' });
  expect(hotels[0].photoUrls).toEqual([detail.photoUrls[0]]);
});

test('the community rating and the external rating stay apart', async () => {
  const hotel = await insertHotel(server.db, {
    externalRating: 6.1,
    externalRatingScale: 10,
    externalRatingCount: 80,
    externalRatingSource: 'Travellers',
  });
  await insertRatings(server.db, 'hotel', hotel.id, [5, 4]);
  expect(await getHotel(hotel)).toMatchObject({
    avgRating: 4.5,
    ratingCount: 2,
    externalRating: { score: 6.1, scale: 10, count: 80, source: 'Travellers' },
  });
});

test('the typical price is the median of the same star class in the same city', async () => {
  const { id: cityId } = await insertCity(server.db);
  const hotel = await insertHotel(server.db, { cityId, minRate: 60 });
  await insertHotel(server.db, { cityId, minRate: 80, currency: 'EUR' });
  await insertHotel(server.db, { cityId, minRate: 170 });
  await insertHotel(server.db, { cityId, minRate: null, maxRate: null });
  await insertHotel(server.db, { cityId, minRate: 10, stars: 2 });
  await insertHotel(server.db, { minRate: 10 });
  await server.reloadHotelIndex();
  expect((await getHotel(hotel)).typicalPrice).toEqual({
    stars: 4,
    median: { amount: 100, currency: 'USD' },
    hotelCount: 3,
  });
});

test('a retired hotel can still be opened', async () => {
  expect((await getHotel(await insertHotel(server.db, { retired: true }))).retired).toBe(true);
});

test('summaries follow the order of the ids and leave out unknown ones', async () => {
  const first = await insertHotel(server.db);
  const second = await insertHotel(server.db, { retired: true });
  const ids = [second.id, '999999', first.id];
  const summaries = await server.services.catalogue.hotels.listSummaries(ids, 'USD');
  expect(listIds(summaries)).toEqual([second.id, first.id]);
});

test.each(['999999', 'abc', '9'.repeat(30)])('the hotel id %s is not found', async id => {
  expect((await server.app.inject(`/hotels/${id}`)).statusCode).toBe(404);
});
