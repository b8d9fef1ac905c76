import { createBBoxAround, DAY_MS, DEFAULT_FILTER } from '@nightpin/core';
import { expect } from 'vitest';
import { expectRefusal, listIds, setUpContractTests } from '../../support/contract';
import { LOUVRE, PARIS, TOKYO } from '../../support/contractWorld';

const testBoth = setUpContractTests();

function searchHotels(api, area, overrides = {}) {
  return api.searchHotels({
    area,
    filter: DEFAULT_FILTER,
    currency: 'USD',
    near: null,
    ...overrides,
  });
}

testBoth('the service is healthy and names its sign-in channels', async ({ guest }) => {
  await guest.checkHealth();
  expect((await guest.getServiceInfo()).signInChannels).toEqual(['email', 'phone']);
});

testBoth('a small box returns all its hotels, whatever the filter', async ({ guest }) => {
  const filter = { ...DEFAULT_FILTER, stars: [5] };
  const result = await searchHotels(guest, { bbox: createBBoxAround(PARIS, 2000) }, { filter });
  expect(listIds(result.hotels).sort()).toEqual(['1', '4']);
});

testBoth('a box may cross the antimeridian', async ({ guest }) => {
  const result = await searchHotels(guest, { bbox: [177, -20, -178, -15] });
  expect(listIds(result.hotels).sort()).toEqual(['5', '6']);
});

testBoth('above 500 hotels, clusters account for every one', async ({ guest }) => {
  const options = {
    filter: { priceMin: 50, priceMax: 200, stars: [3, 4] },
    currency: 'EUR',
    near: TOKYO,
  };
  const { clusters } = await searchHotels(
    guest,
    { bbox: createBBoxAround(TOKYO, 20_000) },
    options,
  );
  expect(clusters.reduce((sum, cluster) => sum + cluster.count, 0)).toBe(600);
});

testBoth('the area around a position has pins and no clusters', async ({ guest }) => {
  const result = await searchHotels(guest, { around: TOKYO, aspect: 0.5 });
  expect(result.hotels.length).toBeGreaterThan(20);
  expect(result.clusters).toEqual([]);
});

testBoth('a hotel has its converted price, deal and rating', async ({ guest }) => {
  expect(await guest.getHotel('1', 'USD')).toMatchObject({
    displayPrice: { min: 100, max: 200 },
    deal: { id: '1' },
    avgRating: 5,
  });
});

testBoth('a hotel has a rate range for each room type', async ({ guest }) => {
  const { rooms, minRate, maxRate } = await guest.getHotel('100', 'EUR');
  expect([rooms[0].minRate, rooms.at(-1).maxRate]).toEqual([minRate, maxRate]);
});

testBoth('missing stars, rates and photos stay missing', async ({ guest }) => {
  expect(await guest.getHotel('4', 'USD')).toMatchObject({
    stars: null,
    displayPrice: null,
    photoUrls: [],
  });
});

testBoth('unknown records are not found', async ({ guest }) => {
  await expectRefusal(guest.getHotel('99', 'USD'), 'not_found');
  await expectRefusal(guest.getCity('99', 'USD'), 'not_found');
  await expectRefusal(guest.getPlace('99', 'USD'), 'not_found');
  await expectRefusal(guest.listCityActivity('99', null), 'not_found');
});

for (const [query, kind, name] of [
  ['par', 'city', 'Paris'],
  ['tokyo, japan', 'city', 'Tokyo'],
  ['louv', 'place', 'Louvre'],
  ['HOTEL LUMIERE', 'hotel', 'Hôtel Lumière'],
]) {
  testBoth(`"${query}" suggests ${name}`, async ({ guest }) => {
    expect(await guest.listSuggestions({ query, kind })).toMatchObject([{ kind, name }]);
  });
}

testBoth('punctuation suggests nothing', async ({ guest }) => {
  expect(await guest.listSuggestions({ query: '%' })).toEqual([]);
});

testBoth('a city guide separates sights from restaurants', async ({ guest }) => {
  expect(await guest.getCity('1', 'USD')).toMatchObject({
    topPlaces: [{ name: 'Louvre', ratingCount: 25 }],
    topRestaurants: [{ name: 'Chez Mirabelle' }],
  });
});

testBoth('a city without a guide has typical prices', async ({ guest }) => {
  const { typicalPrices } = await guest.getCity('2', 'GBP');
  expect(typicalPrices.map(price => price.stars)).toEqual([1, 2, 3, 4, 5]);
});

testBoth('a place lists nearby hotels, nearest first', async ({ guest }) => {
  const place = await guest.getPlace(LOUVRE.targetId, 'USD');
  expect(listIds(place.nearbyHotels)).toEqual(['1', '4']);
});

testBoth('active deals within 50 km come biggest discount first', async ({ guest }) => {
  const { items } = await guest.listDeals({ near: PARIS }, 'USD', null);
  expect(listIds(items)).toEqual(['2', '1']);
});

testBoth('a deal ends exactly at endsAt', async ({ guest, advanceTime }) => {
  advanceTime(DAY_MS);
  const { items } = await guest.listDeals({ near: PARIS }, 'USD', null);
  expect(listIds(items)).toEqual(['2']);
});

testBoth('no interests means budget and luxury deals', async ({ guest }) => {
  const { items } = await guest.listDeals({ interests: [] }, 'USD', null);
  expect(items.flatMap(deal => deal.interests)).toEqual(['luxury', 'budget']);
});

testBoth('deals are paged', async ({ guest }) => {
  const first = await guest.listDeals({ interests: ['city'] }, 'USD', null);
  const second = await guest.listDeals({ interests: ['city'] }, 'USD', first.next);
  expect([first.items.length, second.items.length, second.next]).toEqual([20, 5, null]);
});
