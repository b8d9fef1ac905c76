import { cp, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { migrateDatabase } from '../../src/db/migrate';
import { createClient, signIn } from '../support/apiClient';
import { postReview } from '../support/contentFactories';
import { createTestDatabase } from '../support/testDatabase';
import { createTestServer } from '../support/testServer';

const RELEASES_DIRECTORY = join(import.meta.dirname, '../fixtures/releases');

async function restoreAndMigrate(dumpPath) {
  const database = await createTestDatabase('template0');
  const client = await database.pool.connect();
  // The connection is discarded, because a dump clears its `search_path`.
  await client.query(await readFile(dumpPath, 'utf8')).finally(() => client.release(true));
  await migrateDatabase(database.db);
  return database;
}

async function listSchemaDefinitions({ pool }) {
  const { rows } = await pool.query(`
    select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) as definition
    from information_schema.columns where table_schema = 'public'
    union all select indexdef from pg_indexes where schemaname = 'public'
    union all select conname from pg_constraint
      where connamespace = 'public'::regnamespace and contype in ('c', 'f')
    union all select pg_get_functiondef(oid) from pg_proc where pronamespace = 'public'::regnamespace
    union all select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal`);
  return rows.map(row => row.definition).sort();
}

describe.each(await readdir(RELEASES_DIRECTORY))('the data of release %s', async release => {
  const directory = join(RELEASES_DIRECTORY, release);
  const { recordedAt, member, photo, calls } = JSON.parse(
    await readFile(join(directory, 'expected.json'), 'utf8'),
  );
  let server;

  beforeAll(async () => {
    server = await createTestServer({
      createDatabase: () => restoreAndMigrate(join(directory, 'database.sql')),
      clock: { getNow: () => new Date(recordedAt) },
    });
    await cp(join(directory, 'photos'), join(server.dataDirectory, 'photos'), { recursive: true });
  });
  afterAll(() => server.close());

  test('migrates to the schema of a new database', async () => {
    const newDatabase = await createTestDatabase();
    onTestFinished(newDatabase.close);
    expect(await listSchemaDefinitions(server)).toEqual(await listSchemaDefinitions(newDatabase));
  });

  test.each(calls)('gives the recorded reply to $url', async ({ url, token, reply }) => {
    expect(await createClient(server, token).call('GET', url)).toMatchObject(reply);
  });

  test("stores each deal with its hotel's currency", async () => {
    const { rows } = await server.pool.query(`
      select distinct deals.currency = hotels.currency as "hasHotelCurrency"
      from deals join hotels on hotels.id = deals.hotel_id`);
    expect(rows).toEqual([{ hasHotelCurrency: true }]);
  });

  test('serves the stored photo', async () => {
    const reply = await createClient(server).send('GET', photo.url);
    expect(reply.rawPayload).toEqual(await readFile(join(directory, photo.path)));
  });

  test('signs a stored member in to the same account', async () => {
    expect((await signIn(server, member.email)).id).toBe(member.id);
  });

  test('adds a new review to a stored rating', async () => {
    const author = await signIn(server);
    onTestFinished(() => author.call('DELETE', '/me'));
    const { ratingCount } = await author.call('GET', '/hotels/1');
    await postReview(author, { targetType: 'hotel', targetId: '1' });
    expect((await author.call('GET', '/hotels/1')).ratingCount).toBe(ratingCount + 1);
  });
});
