import { sortHotels } from '@nightpin/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { insertHotel, insertRoomRate } from '../../support/catalogueFactories';
import { getJson, insertExchangeRates, insertHotels } from '../../support/catalogueRequests';
import { createTestServer } from '../../support/testServer';

let server;
beforeAll(async () => {
  server = await createTestServer();
  await insertExchangeRates(server.db, { EUR: 0.8, JPY: 150, IDR: 16_000, KWD: 0.307 });
});
afterAll(() => server.close());

async function findOnMap({ id, lat, lng }) {
  const { hotels } = await getJson(server, '/hotels', { bbox: [lng, lat, lng, lat] });
  return hotels.find(hotel => hotel.id === id);
}

async function publishHotel(values, roomRates = []) {
  const hotel = await insertHotel(server.db, values);
  for (const rate of roomRates) await insertRoomRate(server.db, { hotelId: hotel.id, ...rate });
  await server.reloadHotelIndex();
  return hotel;
}

test('rates in yen, rupiah and dinars are converted, filtered and ordered in dollars', async () => {
  const rates = [
    { currency: 'JPY', minRate: 15_000 },
    { currency: 'IDR', minRate: 1_500_000 },
    { currency: 'KWD', minRate: 30.5 },
    { currency: 'KWD', minRate: 100 },
    ...Array(500).fill({ currency: 'JPY', minRate: 100 }),
  ];
  await insertHotels(
    server.db,
    rates.map(rate => ({ lat: 1, lng: 1, ...rate })),
  );
  await server.reloadHotelIndex();
  const result = await getJson(server, '/hotels', { bbox: '0,0,2,2', priceMin: 50, priceMax: 120 });
  expect(sortHotels(result.hotels, 'price', result.distanceOrigin)).toMatchObject([
    { currency: 'IDR', minRate: 1_500_000, displayPrice: { currency: 'USD', min: 93.75 } },
    { currency: 'KWD', minRate: 30.5, displayPrice: { currency: 'USD', min: 99.35 } },
    { currency: 'JPY', minRate: 15_000, displayPrice: { currency: 'USD', min: 100 } },
  ]);
});

test('a rate without an exchange rate is kept but has no display price', async () => {
  const hotel = await publishHotel({ currency: 'MNT', minRate: 90_000, maxRate: 90_000 });
  expect(await findOnMap(hotel)).toMatchObject({ minRate: 90_000, displayPrice: null });
});

test('one known rate serves as both ends', async () => {
  const hotel = await publishHotel({ minRate: null, maxRate: 70 });
  expect(await findOnMap(hotel)).toMatchObject({ minRate: 70, maxRate: 70 });
});

describe('room rates', () => {
  test("replace the hotel's stored rates", async () => {
    const hotel = await publishHotel({}, [{ nightlyRate: 210 }, { nightlyRate: 340 }]);
    expect(await findOnMap(hotel)).toMatchObject({ minRate: 210, maxRate: 340 });
  });

  test("in another currency are converted to the hotel's", async () => {
    const hotel = await publishHotel({}, [{ nightlyRate: 160, currency: 'EUR' }]);
    expect(await findOnMap(hotel)).toMatchObject({ currency: 'USD', minRate: 200, maxRate: 200 });
  });

  describe('valid from 1 to 30 June', () => {
    let hotel;
    beforeAll(async () => {
      const rate = { nightlyRate: 250, validFrom: '2030-06-01', validTo: '2030-06-30' };
      hotel = await publishHotel({ minRate: 100 }, [rate]);
    });
    afterAll(() => server.clock.setNow(null));

    test.each([
      ['2030-05-31T23:59:59Z', 100],
      ['2030-06-01T00:00:00Z', 250],
      ['2030-06-30T23:59:59Z', 250],
      ['2030-07-01T00:00:00Z', 100],
    ])('at %s give %d on the map and in the detail, without an import', async (time, expected) => {
      server.clock.setNow(new Date(time));
      await server.services.hotelIndex.refresh();
      expect((await findOnMap(hotel)).minRate).toBe(expected);
      expect((await getJson(server, `/hotels/${hotel.id}`)).minRate).toBe(expected);
    });
  });
});

test('rooms in different currencies are ordered by their converted rate', async () => {
  const hotel = await publishHotel({}, [
    { roomType: 'Suite', nightlyRate: 200, currency: 'EUR' },
    { roomType: 'Single', nightlyRate: 9000, currency: 'JPY' },
  ]);
  const { rooms } = await getJson(server, `/hotels/${hotel.id}`);
  expect(rooms.map(room => room.roomType)).toEqual(['Single', 'Suite']);
});
