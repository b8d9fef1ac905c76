import { containsPosition, getDistanceMetres } from '@nightpin/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { insertCity, insertHotel } from '../../support/catalogueFactories';
import { getJson, insertHotels, listIds } from '../../support/catalogueRequests';
import { createTestServer } from '../../support/testServer';

let server;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

async function publishHotels(hotels) {
  const rows = await insertHotels(server.db, hotels);
  await server.reloadHotelIndex();
  return rows;
}

const searchHotels = query => getJson(server, '/hotels', query);

describe('a box', () => {
  test('without hotels gives an empty result', async () => {
    const result = await searchHotels({ bbox: '-40,-50,-30,-40' });
    expect(result).toMatchObject({ total: 0, hotels: [], clusters: [] });
  });

  test('across the antimeridian holds the hotels of both sides and no others', async () => {
    const [east, west] = await publishHotels([179.9, -179.9, 0].map(lng => ({ lat: -17, lng })));
    const result = await searchHotels({ bbox: '177,-20,-178,-15' });
    expect(listIds(result.hotels).sort()).toEqual([east.id, west.id].sort());
  });

  test('with longitudes beyond 180 is wrapped', async () => {
    const result = await searchHotels({ bbox: '177,-20,182,-15' });
    expect(result.bbox).toEqual([177, -20, -178, -15]);
  });

  test('includes hotels on its edges', async () => {
    await publishHotels([
      { lat: 10, lng: 10 },
      { lat: 11, lng: 11 },
    ]);
    expect((await searchHotels({ bbox: '10,10,11,11' })).total).toBe(2);
  });

  test('leaves out retired hotels', async () => {
    await publishHotels([{ lat: 15, lng: 15, retired: true }]);
    expect((await searchHotels({ bbox: '14,14,16,16' })).total).toBe(0);
  });
});

describe('hotels at the same coordinates', () => {
  beforeAll(() => publishHotels(Array(501).fill({ lat: 30, lng: 30 })));

  test('three come back as three hotels', async () => {
    const hotels = await publishHotels(Array(3).fill({ lat: 20, lng: 20 }));
    const result = await searchHotels({ bbox: '19,19,21,21' });
    expect(listIds(result.hotels).sort()).toEqual(listIds(hotels).sort());
  });

  test('501 form one cluster without extent, with rows for the list', async () => {
    const result = await searchHotels({ bbox: '30,30,30,30' });
    expect(result.clusters).toMatchObject([{ count: 501, bbox: [30, 30, 30, 30] }]);
    expect(result.hotels).toHaveLength(100);
  });

  test('a hotel alone in a cell beside them is a cluster of one and a row', async () => {
    const [loneHotel] = await publishHotels([{ lat: 31.5, lng: 31.5 }]);
    const result = await searchHotels({ bbox: '28,28,32,32', stars: '5' });
    expect(result.clusters).toMatchObject([{ count: 1, hotelId: loneHotel.id }, { count: 501 }]);
    expect(listIds(result.hotels)).toEqual([loneHotel.id]);
  });
});

describe('around a position', () => {
  test('a dense centre is narrowed until it shows price pins', async () => {
    await publishHotels(
      Array.from({ length: 900 }, (_, index) => ({
        lat: 40 + (index % 30) / 10_000,
        lng: 40 + Math.floor(index / 30) / 10_000,
      })),
    );
    const result = await searchHotels({ around: '40.0015,40.0015' });
    expect(result.clusters).toEqual([]);
    expect(result.total).toBeGreaterThan(400);
  });

  test('a village is widened to a hotel 20 km away', async () => {
    const [hotel] = await publishHotels([{ lat: 50.18, lng: 50 }]);
    expect(listIds((await searchHotels({ around: '50,50' })).hotels)).toEqual([hotel.id]);
  });

  test('the box has the requested aspect', async () => {
    const [west, south, east, north] = (await searchHotels({ around: '60,60', aspect: 0.5 })).bbox;
    const width = getDistanceMetres({ lat: 60, lng: west }, { lat: 60, lng: east });
    const height = getDistanceMetres({ lat: south, lng: 60 }, { lat: north, lng: 60 });
    expect(width / height).toBeCloseTo(0.5);
  });
});

test('q opens the area of the best match, wherever bbox is', async () => {
  const position = { lat: 41.89, lng: 12.51 };
  const city = await insertCity(server.db, { name: 'Rome', country: 'IT', ...position });
  const hotel = await insertHotel(server.db, { ...position, cityId: city.id });
  await server.publishCatalogue();
  const result = await searchHotels({ q: 'rome', bbox: '2,48,3,49' });
  expect(containsPosition(result.bbox, position)).toBe(true);
  expect(listIds(result.hotels)).toEqual([hotel.id]);
});

test('a row of the map equals the summary read from the database', async () => {
  const city = await insertCity(server.db, { name: '京都', country: 'JP', lat: 35, lng: 135.7 });
  const hotel = await insertHotel(server.db, {
    name: '旅館 Sakura 🌸',
    lat: 35,
    lng: 135.7,
    cityId: city.id,
    photoUrls: ['https://photos.nightpin.test/1.jpg', 'https://photos.nightpin.test/2.jpg'],
    externalRating: 8.7,
    externalRatingScale: 10,
    externalRatingCount: 412,
    externalRatingSource: 'Travellers',
  });
  await server.reloadHotelIndex();
  const { hotels } = await searchHotels({ bbox: '135,34,136,36' });
  expect(hotels).toEqual(await server.services.catalogue.hotels.listSummaries([hotel.id], 'USD'));
  expect(hotels).toMatchObject([{ name: hotel.name, cityName: '京都', photoUrls: { length: 1 } }]);
});

test.each([
  '',
  'bbox=1,2,3',
  'bbox=0,10,1,5',
  'bbox=a,b,c,d',
  'bbox=0,0,1,1&priceMin=200&priceMax=100',
  'bbox=0,0,1,1&stars=6',
  'bbox=0,0,1,1&currency=JPY',
  'bbox=0,0,1,1&near=91,0',
  'around=0',
  'q=%25',
  'q=zzzzqqqq',
])('the query "%s" is refused as invalid input', async query => {
  const reply = await server.app.inject(`/hotels?${query}`);
  expect([reply.statusCode, reply.json().code]).toEqual([422, 'invalid_input']);
});
