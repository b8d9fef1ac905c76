import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { importFile } from '../../../src/services/import/import.service';
import { signInMember } from '../../support/apiClient';
import { pauseImports } from '../../support/pausedImport';
import { writeTemporaryFile } from '../../support/temporaryFiles';
import { createTestServer } from '../../support/testServer';

const [INN, LODGE] = ['1,Inn,10,10,EUR,100', '2,Lodge,11,11,EUR,200'];
const POLLING = { timeout: 60_000 };

let server;
let member;
let innId;

function importHotels(rows, options?) {
  const filePath = writeTemporaryFile(['id,name,lat,lng,currency,minRate', ...rows]);
  return importFile(server, 'hotels', filePath, options);
}

async function findPin(name) {
  const { hotels } = await member.call('GET', '/hotels?bbox=9,9,12,12');
  return hotels.find(hotel => hotel.name === name);
}

async function reviewAndSaveInn() {
  const review = {
    targetType: 'hotel',
    targetId: innId,
    rating: 4,
    body: 'A quiet room and kind staff.',
  };
  await member.call('PUT', `/me/favourites/${innId}`);
  return member.call('POST', '/reviews', review);
}

beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(async () => {
  member = await signInMember(server);
  await importHotels([INN, LODGE]);
  await server.services.hotelIndex.refresh();
  innId = (await findPin('Inn')).id;
});
afterAll(() => server.close());

it('picks up new hotels by itself', async () => {
  await importHotels(['3,Manor,10.5,10.5,EUR,300'], { source: 'other' });
  await expect.poll(() => findPin('Manor'), POLLING).toMatchObject({ minRate: 300, maxRate: 300 });
});

it('picks up new exchange rates by itself', async () => {
  await importFile(server, 'exchange-rates', writeTemporaryFile(['currency,perUsd', 'EUR,0.8']));
  await expect.poll(() => findPin('Inn'), POLLING).toMatchObject({ displayPrice: { min: 125 } });
});

it("serves travellers' reads and writes while an import changes their hotel", async () => {
  const { waitUntilPaused, resumeImports } = await pauseImports(server);
  const runningImport = importHotels([INN.replace('Inn', 'New Inn')]);
  await waitUntilPaused();

  await reviewAndSaveInn();
  const hotel = await member.call('GET', `/hotels/${innId}`);
  resumeImports();
  await runningImport;

  expect(hotel.name).toBe('Inn');
});

it('drops a retired hotel from the map but keeps its reviews and favourites', async () => {
  const review = await reviewAndSaveInn();
  await importHotels([LODGE], { replace: true });
  await server.services.hotelIndex.refresh();

  expect(await findPin('Inn')).toBeUndefined();
  expect(await member.listItems('/me/favourites')).toHaveLength(1);
  expect(await member.listItems(`/reviews?targetType=hotel&targetId=${innId}`)).toContainEqual(
    expect.objectContaining({ id: review.id }),
  );
});
