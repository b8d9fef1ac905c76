import {
  runCatalogueTransaction,
  saveSource,
} from '@nightpin/api/db/repositories/import/catalogueTransaction.repository';
import { createTestServer } from '@nightpin/api/test/support/testServer';
import { createHttpApi } from '@nightpin/shared/services/httpApi';
import { FIRST_GENERATED_ID } from '../../fake/store';
import { createOutbox } from '../../outbox/outbox';
import { SAMPLE_CREDIT } from '../../world/credit';
import {
  SAMPLE_SOURCE,
  toHotelRow,
  toPlaceRow,
  toRoomRateRows,
} from '../../world/database/catalogueRows';
import { copyCommunity, copyRecords } from '../../world/database/copy';
import { addExchangeRates } from '../../world/database/sampleWorld.repository';

function addSource(row) {
  return { source: SAMPLE_SOURCE, sourceId: row.id, ...row };
}

function toCityRow({ id, name, country, lat, lng, description, tips }) {
  const guideSource = description === null ? null : SAMPLE_SOURCE;
  return addSource({
    id,
    name,
    country,
    lat,
    lng,
    description,
    tips,
    guideSource,
    population: 1e6,
  });
}

/** Serves `world` from the real server and PostgreSQL, behind the interface of a fake backend. */
export async function startRealBackend(world, getNow) {
  const outbox = createOutbox();
  const sendMessage = async message => outbox.addMessage(message);
  const server = await createTestServer({
    variables: { MAIL_FROM: 'hello@nightpin.example' },
    clock: { getNow },
    mailSender: { sendMail: sendMessage },
    smsSender: { sendSms: sendMessage },
    cataloguePhotoFetcher: { isAllowed: () => true },
  });
  await runCatalogueTransaction(server.pool, async ({ db, client }) => {
    await saveSource(db, SAMPLE_SOURCE, SAMPLE_CREDIT);
    await addExchangeRates(db, world.exchangeRates);
    await copyRecords(client, 'cities', world.cities.map(toCityRow));
    await copyRecords(client, 'hotels', world.hotels.map(toHotelRow));
    await copyRecords(client, 'roomRates', world.hotels.flatMap(toRoomRateRows));
    await copyRecords(client, 'deals', world.deals.map(addSource));
    await copyRecords(client, 'places', world.places.map(toPlaceRow));
  });
  await server.publishCatalogue();
  for (const table of ['users', 'content_items']) {
    await server.pool.query(`alter table ${table} alter id restart ${FIRST_GENERATED_ID}`);
  }
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });

  return {
    outbox,
    createApi: () => createHttpApi(url),
    /** Applies rating changes to map search, which a timer would do within seconds. */
    refreshIndex: () => server.services.hotelIndex.refresh(),
    resetCommunity: () =>
      runCatalogueTransaction(server.pool, async ({ client }) => {
        for (const table of ['users', 'sign_in_codes', 'quota_usages', 'suspended_addresses']) {
          await client.query(`delete from ${table}`);
        }
        await copyCommunity(client, { reports: [], ...world });
      }),
    close: server.close,
  };
}
