import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { to as copyTo } from 'pg-copy-streams';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { decodeCopyChunks, streamQuery } from '../../../src/db/binaryCopy';
import { createTestDatabase } from '../../support/testDatabase';

const ENDLESS_QUERY = 'select generate_series(1, 2000000000)';

let database;
let client;
beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.close());
beforeEach(async () => {
  client = await database.pool.connect();
});
afterEach(() => client.release(true));

async function listRows(batches) {
  return (await Readable.from(batches).toArray()).flat();
}

test.each([
  ['(-2)::smallint', fields => fields.readSmallint(), -2],
  ['-70000', fields => fields.readInteger(), -70_000],
  ['9007199254740991', fields => fields.readBigint(), Number.MAX_SAFE_INTEGER],
  ['-5000000000', fields => fields.readBigint(), -5e9],
  ['0.1::float8', fields => fields.readDouble(), 0.1],
  ["'Hôtel 東京 🏨'::text", fields => fields.readText(), 'Hôtel 東京 🏨'],
  ['null, 1', fields => [fields.skipNull(), fields.skipNull()], [true, false]],
  ["'{}'::int[]", fields => fields.readArray(() => fields.readInteger()), []],
  ['array[1, null, 3]', fields => fields.readArray(() => fields.readInteger()), [1, 3]],
  [
    "array['a', 'b', 'c'], 7",
    fields => [fields.findText(text => text > 'a'), fields.readInteger()],
    ['b', 7],
  ],
])('select %s is decoded', async (columns, readRow, expected) => {
  expect(await listRows(streamQuery(client, `select ${columns}`, readRow))).toEqual([expected]);
});

test('rows are decoded wherever the chunks end', async () => {
  const query = "copy (values (1, 'é'), (2, null), (3, '')) to stdout (format binary)";
  const bytes = await buffer(client.query(copyTo(query)));
  const chunks = Readable.from([...bytes].map(byte => Buffer.of(byte)));
  const readRow = fields =>
    `${fields.readInteger()}:${fields.skipNull() ? null : fields.readText()}`;
  expect(await listRows(decodeCopyChunks(chunks, readRow))).toEqual(['1:é', '2:null', '3:']);
});

test('a query that fails midway rejects', async () => {
  const query = 'select 1 / generate_series(-50000, 0)';
  const batches = streamQuery(client, query, fields => fields.readInteger());
  await expect(listRows(batches)).rejects.toThrow('division by zero');
});

test('a connection that is lost midway rejects', async () => {
  const batches = streamQuery(client, ENDLESS_QUERY, fields => fields.readInteger());
  await batches.next();
  await client.end();
  await expect(listRows(batches)).rejects.toThrow('Connection terminated');
});
