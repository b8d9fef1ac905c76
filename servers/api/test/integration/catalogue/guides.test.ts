import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { insertCity, insertHotel, insertPlace } from '../../support/catalogueFactories';
import { getJson, insertHotels, insertRatings, listIds } from '../../support/catalogueRequests';
import { createTestServer } from '../../support/testServer';

let server;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

async function publishAndGet(path) {
  await server.publishCatalogue();
  return getJson(server, path);
}

async function insertRatedPlace(values, ratings) {
  const place = await insertPlace(server.db, values);
  await insertRatings(server.db, 'place', place.id, ratings);
  return place;
}

describe('a city guide', () => {
  test("has its text and the credit of the text's source", async () => {
    await server.db.insertInto('sources').values({ name: 'wiki', credit: 'CC BY-SA' }).execute();
    const text = { description: 'On the Seine.', tips: ['Walk.'] };
    const city = await insertCity(server.db, { ...text, guideSource: 'wiki' });
    expect(await publishAndGet(`/cities/${city.id}`)).toMatchObject({
      ...text,
      credit: 'CC BY-SA',
    });
  });

  test('without text still has a hotel count and typical prices', async () => {
    const { id: cityId } = await insertCity(server.db);
    await insertHotel(server.db, { cityId, stars: 2, minRate: 40 });
    await insertHotel(server.db, { cityId, stars: 2, minRate: 55 });
    await insertHotel(server.db, { cityId, stars: 5, minRate: 170 });
    await insertHotel(server.db, { cityId, stars: null });
    expect(await publishAndGet(`/cities/${cityId}`)).toMatchObject({
      description: null,
      hotelCount: 4,
      typicalPrices: [
        { stars: 2, median: { amount: 47.5 }, hotelCount: 2 },
        { stars: 5, median: { amount: 170 }, hotelCount: 1 },
      ],
    });
  });

  test('ranks places by rating and review count, with unrated ones last', async () => {
    const { id: cityId } = await insertCity(server.db);
    const unrated = await insertPlace(server.db, { cityId });
    const poor = await insertRatedPlace({ cityId }, [2]);
    const reviewedOnce = await insertRatedPlace({ cityId }, [5]);
    const popular = await insertRatedPlace({ cityId }, [5, 5, 5, 5, 4]);
    const { topPlaces } = await publishAndGet(`/cities/${cityId}`);
    expect(listIds(topPlaces)).toEqual(listIds([popular, reviewedOnce, poor, unrated]));
  });

  test('lists ten places, led by the best rated wherever it was imported', async () => {
    const { id: cityId } = await insertCity(server.db);
    for (let count = 0; count < 12; count++) await insertPlace(server.db, { cityId });
    const best = await insertRatedPlace({ cityId }, [4]);
    const { topPlaces } = await publishAndGet(`/cities/${cityId}`);
    expect(topPlaces).toHaveLength(10);
    expect(topPlaces[0]).toMatchObject({ id: best.id, avgRating: 4, ratingCount: 1 });
  });

  test('lists restaurants apart from other places', async () => {
    const { id: cityId } = await insertCity(server.db);
    const market = await insertPlace(server.db, { cityId, kind: 'other' });
    const restaurant = await insertPlace(server.db, { cityId, kind: 'restaurant' });
    expect(await publishAndGet(`/cities/${cityId}`)).toMatchObject({
      topPlaces: [{ id: market.id }],
      topRestaurants: [{ id: restaurant.id }],
    });
  });

  test('leaves out retired places', async () => {
    const { id: cityId } = await insertCity(server.db);
    await insertPlace(server.db, { cityId, retired: true });
    expect((await publishAndGet(`/cities/${cityId}`)).topPlaces).toEqual([]);
  });
});

describe('a city guide with many places, once read,', () => {
  async function insertAndReadCity() {
    const { id: cityId } = await insertCity(server.db);
    const places = [];
    for (let count = 0; count < 60; count++) places.push(await insertPlace(server.db, { cityId }));
    const best = await insertRatedPlace({ cityId }, [4]);
    await publishAndGet(`/cities/${cityId}`);
    const listTopIds = async () => listIds((await getJson(server, `/cities/${cityId}`)).topPlaces);
    return { places, best, listTopIds };
  }

  test('keeps its ranking', async () => {
    const { places, best, listTopIds } = await insertAndReadCity();
    expect(await listTopIds()).toEqual(listIds([best, ...places.slice(0, 9)]));
  });

  test('follows a review that was uncommitted during the previous read', async () => {
    const { places, listTopIds } = await insertAndReadCity();
    await server.db.transaction().execute(async transaction => {
      await insertRatings(transaction, 'place', places[40].id, [5]);
      await listTopIds();
    });
    expect((await listTopIds())[0]).toBe(places[40].id);
  });

  test('follows a deleted review', async () => {
    const { places, best, listTopIds } = await insertAndReadCity();
    await server.db.deleteFrom('contentItems').where('targetId', '=', best.id).execute();
    expect(await listTopIds()).toEqual(listIds(places.slice(0, 10)));
  });

  test('follows an import', async () => {
    const { best, listTopIds } = await insertAndReadCity();
    await server.db
      .updateTable('places')
      .set({ retired: true })
      .where('id', '=', best.id)
      .execute();
    await server.publishCatalogue();
    expect(await listTopIds()).not.toContain(best.id);
  });
});

describe('a place', () => {
  test('has its city and its ratings', async () => {
    const city = await insertCity(server.db);
    const place = await insertRatedPlace({ cityId: city.id }, [5, 4]);
    expect(await publishAndGet(`/places/${place.id}`)).toMatchObject({
      name: 'Louvre',
      cityId: city.id,
      cityName: 'Paris',
      avgRating: 4.5,
    });
  });

  test('lists the hotels within 25 km, nearest first', async () => {
    const place = await insertPlace(server.db, { lat: 10, lng: 10 });
    const [farther, nearer] = await insertHotels(
      server.db,
      [10.1, 10.01, 10.3].map(lat => ({ lat, lng: 10 })),
    );
    const { nearbyHotels } = await publishAndGet(`/places/${place.id}`);
    expect(listIds(nearbyHotels)).toEqual([nearer.id, farther.id]);
  });
});

test.each(['/cities/999999', '/places/999999'])('%s is not found', async path => {
  expect((await server.app.inject(path)).statusCode).toBe(404);
});
