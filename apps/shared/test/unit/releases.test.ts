import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createFakeBackend } from '@nightpin/dev/fake/fakeBackend';
import { beforeAll, describe, expect, test } from 'vitest';
import { selectFavouriteIds } from '../../src/store/favourites/favourites.slice';
import { loadDeals } from '../../src/store/loadDeals';
import { loadCity, loadPlace } from '../../src/store/loadGuide';
import { loadHotelsOrCached } from '../../src/store/loadHotel';
import { getDraftKey } from '../../src/store/reviews/reviewDrafts.slice';
import { createTestDevice } from '../support/testDevice';

const RELEASES_DIRECTORY = join(import.meta.dirname, '../fixtures/releases');

const EXPECTED_SLICES = {
  settings: { theme: 'dark', currency: 'EUR' },
  session: { user: { id: '1', displayName: 'Ada', interests: ['city'] } },
  filter: { priceMin: 50, priceMax: 120, stars: [4, 5], sort: 'rating' },
  results: { result: { total: 3 }, destination: { name: 'Lisbon' } },
  recentSearches: [{ name: 'Lisbon' }],
  favourites: { account: [{ hotelId: '1' }], queues: { 1: [{ hotelId: '2', isSaved: true }] } },
  favouriteHotels: { 1: { name: 'Hotel São Vicente' }, 2: { name: 'Pensão Aurora' } },
  reviewDrafts: {
    [getDraftKey('1', { targetType: 'hotel', targetId: '2' })]: {
      rating: 3,
      title: 'Small but clean',
      body: 'The room was',
    },
  },
};

describe.each(await readdir(RELEASES_DIRECTORY))('started offline on %s', fileName => {
  let store;

  beforeAll(async () => {
    const backend = createFakeBackend({});
    backend.setModes({ isOffline: true });
    const storedValues = JSON.parse(await readFile(join(RELEASES_DIRECTORY, fileName), 'utf8'));
    const device = createTestDevice(backend, storedValues);
    await device.tokenStorage.writeToken('stored-token');
    store = await device.startApp();
  });

  test.each(Object.entries(EXPECTED_SLICES))('the app restores %s', (name, expectedSlice) => {
    expect(store.getState()[name]).toMatchObject(expectedSlice);
  });

  test('an unsent favourite is listed with the confirmed one', () => {
    expect(selectFavouriteIds(store.getState())).toEqual(new Set(['1', '2']));
  });

  test('the hotel cache knows its entries', async () => {
    const entries = await store.dispatch((_dispatch, _getState, { hotelCache }) =>
      hotelCache.listEntries(),
    );
    expect(entries.map(entry => entry.id).sort()).toEqual(['1', '2']);
  });

  test.each([
    [
      'hotel',
      loadHotelsOrCached(['1'], 'EUR'),
      [{ avgRating: 4.5, photos: { items: [{ caption: 'The pool' }] } }],
    ],
    ['city', loadCity('1', 'EUR'), { description: 'A city of hills beside the Tagus.' }],
    ['place', loadPlace('1', 'EUR'), { name: 'Castelo de São Jorge' }],
    ['deal', loadDeals({ interests: ['city'] }, 'EUR', null), { items: [{ discountPct: 25 }] }],
  ])('the saved %s opens', async (_name, loadRecord, expectedRecord) => {
    expect((await store.dispatch(loadRecord)).data).toMatchObject(expectedRecord);
  });
});
