import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { importFile } from '../../../src/services/import/import.service';
import { getJson, insertExchangeRates } from '../../support/catalogueRequests';
import { writeTemporaryFile } from '../../support/temporaryFiles';
import { createTestServer } from '../../support/testServer';

const POSITION = { lat: 10, lng: 10 };
const ROWS = {
  hotels: { id: 'h1', name: 'Inn', ...POSITION },
  rates: {
    id: 'r1',
    hotelId: 'h1',
    roomType: 'Double',
    nightlyRate: 100,
    validFrom: '2000-01-01',
    validTo: '2099-01-01',
  },
  deals: {
    hotelId: 'h1',
    title: 'Winter offer',
    discountPct: 20,
    startsAt: '2000-01-01',
    endsAt: '2099-01-01',
  },
};
const HIDDEN_DEAL_ADVICE = expect.stringContaining('1 of the deals are hidden');

let server;
beforeAll(async () => {
  server = await createTestServer();
  await insertExchangeRates(server.db, { EUR: 0.8, JPY: 150 });
});
beforeEach(async () => {
  for (const table of ['deals', 'roomRates', 'hotels']) await server.db.deleteFrom(table).execute();
});
afterAll(() => server.close());

function importRow(kind, values) {
  const filePath = writeTemporaryFile(JSON.stringify([{ ...ROWS[kind], ...values }]));
  return importFile(server, kind, filePath);
}

async function listDealRatesInUsd() {
  await server.reloadHotelIndex();
  const { items } = await getJson(server, '/deals', POSITION);
  return items.map(deal => deal.displayRate?.amount ?? null);
}

describe('a deal of JPY 12,000 whose hotel changes to USD', () => {
  let hotelReport;
  beforeEach(async () => {
    await importRow('hotels', { currency: 'JPY' });
    await importRow('deals', { dealRate: 12_000 });
    hotelReport = await importRow('hotels', { currency: 'USD' });
  });

  it('is hidden', async () => {
    expect(await listDealRatesInUsd()).toEqual([]);
  });

  it('is counted in the report', () => {
    expect(hotelReport.advice).toContainEqual(HIDDEN_DEAL_ADVICE);
  });

  it('stays hidden when the same file is imported again', async () => {
    await importRow('deals', { dealRate: 12_000 });
    expect(await listDealRatesInUsd()).toEqual([]);
  });

  it.each([
    ['deals', { dealRate: 75 }, 75],
    ['deals', { dealRate: 12_000, currency: 'USD' }, 12_000],
    ['hotels', { currency: 'JPY' }, 80],
  ])('returns after an import of %s with %j', async (kind, values, expectedRate) => {
    await importRow(kind, values);
    expect(await listDealRatesInUsd()).toEqual([expectedRate]);
  });
});

it('keeps a deal hidden if its sign fits both the old and the new currency', async () => {
  await importRow('hotels', { currency: 'MXN' });
  await importRow('deals', { dealRate: '$1500' });
  await importRow('hotels', { currency: 'USD' });
  await importRow('deals', { dealRate: '$1500' });
  expect(await listDealRatesInUsd()).toEqual([]);
});

describe('a deal whose hotel has no currency', () => {
  beforeEach(() => importRow('hotels', {}));

  it.each([
    ['', [null]],
    ['EUR', [100]],
    ['JPY', []],
  ])('keeps its euro sign when the currency becomes "%s"', async (currency, expectedRates) => {
    await importRow('deals', { dealRate: '€80' });
    await importRow('hotels', { currency });
    expect(await listDealRatesInUsd()).toEqual(expectedRates);
  });

  it('is skipped if several currencies share its sign', async () => {
    const { skipped } = await importRow('deals', { dealRate: '$80' });
    expect(skipped.items).toMatchObject([{ reason: expect.stringContaining('--currency') }]);
  });

  it.each(['hotels', 'rates'])('takes only the first currency from %s', async kind => {
    await importRow('deals', { dealRate: 12_000 });
    await importRow(kind, { currency: 'JPY' });
    expect(await listDealRatesInUsd()).toEqual([80]);
    await importRow(kind, { currency: 'USD' });
    expect(await listDealRatesInUsd()).toEqual([]);
  });
});

it("converts a room rate when its hotel's currency changes", async () => {
  await importRow('hotels', { currency: 'JPY' });
  await importRow('rates', { nightlyRate: 12_000, currency: 'JPY' });
  await importRow('hotels', { currency: 'USD' });
  await server.reloadHotelIndex();
  const { hotels } = await getJson(server, '/hotels', { bbox: '9,9,11,11' });
  expect(hotels).toMatchObject([{ currency: 'USD', minRate: 80 }]);
});
