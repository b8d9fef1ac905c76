import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_PHOTOS_PER_DAY } from '@nightpin/core';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createDiskPhotoStore } from '../../../src/adapters/photoStore/diskPhotoStore';
import { incrementCatalogueVersion } from '../../../src/db/repositories/import/catalogueTransaction.repository';
import { createFileId } from '../../../src/services/images/imageFiles';
import { insertHotel } from '../../support/catalogueFactories';
import { createUploadForm } from '../../support/contentFactories';
import { listStoredFileIds } from '../../support/deployment/consistency';
import { createDeployment } from '../../support/deployment/deployment';
import { callApi } from '../../support/deployment/httpClient';

const POLL_OPTIONS = { timeout: 60_000, interval: 100 };

let deployment;
let servers;
let target;

beforeAll(async () => {
  deployment = await createDeployment();
  servers = await Promise.all([1, 2, 3].map(() => deployment.startServer()));
});
beforeEach(async () => {
  target = { targetType: 'hotel', targetId: (await insertHotel(deployment.db)).id };
});
afterAll(() => deployment.close());

/** Sends `callCount` calls at once, spread over `targetServers`, and counts the replies by status. */
async function countParallelStatuses(callCount, sendCall, targetServers = servers) {
  const calls = Array.from({ length: callCount }, (_, index) =>
    sendCall(targetServers[index % targetServers.length]),
  );
  const counts = {};
  for (const { status } of await Promise.all(calls)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

async function findPin(server) {
  const { hotels } = (await callApi(server, 'GET /hotels?bbox=2,48,3,49')).data;
  return hotels.find(hotel => hotel.id === target.targetId);
}

async function expectPinInEveryProcess(expectedFields) {
  for (const server of servers) {
    await expect.poll(() => findPin(server), POLL_OPTIONS).toMatchObject(expectedFields);
  }
}

describe('several processes', () => {
  test('a simultaneous start on an empty database applies each migration once', async () => {
    const rows = await deployment.db.selectFrom('kyselyMigration').select('name').execute();
    const fileNames = await readdir(new URL('../../../src/db/migrations', import.meta.url));
    expect(rows.map(row => row.name).sort()).toEqual(fileNames.sort());
  });

  test('a code that one process sent signs in once, at any process', async () => {
    const email = 'ada@example.com';
    await callApi(servers[0], 'POST /auth/code', { body: { email } });
    const body = { email, code: deployment.inbox.getCode(email) };
    const createSession = server => callApi(server, 'POST /auth/session', { body });
    expect(await countParallelStatuses(2, createSession, servers.slice(1))).toEqual({
      200: 1,
      422: 1,
    });
  });

  test('a session works in every process until it ends in one', async () => {
    const token = await deployment.signIn(servers[0]);
    const getAccount = server => callApi(server, 'GET /me', { token });
    expect(await countParallelStatuses(3, getAccount)).toEqual({ 200: 3 });
    await callApi(servers[1], 'DELETE /auth/session', { token });
    expect(await countParallelStatuses(3, getAccount)).toEqual({ 401: 3 });
  });

  test('they share the quota of sign-in codes', async () => {
    const body = { email: 'grace@example.com' };
    const requestCode = server => callApi(server, 'POST /auth/code', { body });
    expect(await countParallelStatuses(9, requestCode)).toEqual({ 204: 5, 429: 4 });
  });

  test('they share the quota of photos', async () => {
    const options = { token: await deployment.signIn(servers[0]), body: createUploadForm(target) };
    const uploadPhoto = server => callApi(server, 'POST /photos', options);
    const counts = await countParallelStatuses(MAX_PHOTOS_PER_DAY + 4, uploadPhoto);
    expect(counts).toEqual({ 201: MAX_PHOTOS_PER_DAY, 429: 4 });
  });

  test('they share the rate limit', async () => {
    const limit = 20;
    const variables = { RATE_LIMIT_PER_MINUTE: String(limit) };
    const limitedServers = await Promise.all([1, 2].map(() => deployment.startServer(variables)));

    // One at a time, because a process uses its own count while the shared one is slow to answer.
    async function getLastStatus(server) {
      for (let callCount = 1; callCount < limit; callCount++) await callApi(server, 'GET /about');
      return (await callApi(server, 'GET /about')).status;
    }

    expect(await getLastStatus(limitedServers[0])).toBe(200);
    expect(await getLastStatus(limitedServers[1])).toBe(429);
  });

  test('a catalogue change reaches the map of every process', async () => {
    await incrementCatalogueVersion(deployment.db);
    await expectPinInEveryProcess({ name: 'Hôtel Lumière' });
  });

  test('reviews written at once in different processes reach the map of every process', async () => {
    await incrementCatalogueVersion(deployment.db);
    await expectPinInEveryProcess({ ratingCount: 0 });
    const tokens = await Promise.all(servers.map(deployment.signIn));
    const reviewCalls = [5, 5, 2].map((rating, index) => {
      const body = { ...target, rating, body: 'A quiet room near the river.' };
      return callApi(servers[index], 'POST /reviews', { token: tokens[index], body });
    });
    await Promise.all(reviewCalls);
    await expectPinInEveryProcess({ avgRating: 4, ratingCount: 3 });
  });
});

describe('starting', () => {
  async function expectStartupError(variables, expectedText) {
    const { exitCode, stderr } = await deployment.spawnServer(variables).waitForExit();
    expect(exitCode).toBe(1);
    expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedText)]);
  }

  test('a process deletes the files that a crashed upload left behind', async () => {
    const fileId = createFileId();
    const photoStore = createDiskPhotoStore(join(deployment.dataDirectory, 'photos'));
    await photoStore.writeFile(`${fileId}.jpg`, Buffer.from('image'));
    await deployment.db
      .insertInto('detachedFiles')
      .values({ fileId, expiresAt: new Date(0) })
      .execute();
    await deployment.startServer();
    await expect.poll(() => listStoredFileIds(deployment), POLL_OPTIONS).not.toContain(fileId);
  });

  test('a missing setting is named in one line', () =>
    expectStartupError({ SMTP_URL: '' }, 'SMTP_URL'));

  test('a missing database is named in one line', () =>
    expectStartupError(
      { DATABASE_URL: `${deployment.databaseProxy.url}_missing` },
      'DATABASE_URL',
    ));

  test('a port in use is named in one line', () =>
    expectStartupError({ PORT: new URL(servers[0].url).port }, 'PORT'));

  test('an unusable data directory is named in one line', () =>
    expectStartupError({ DATA_DIR: import.meta.filename }, 'DATA_DIR'));

  test('a missing web build is named in one line', () =>
    expectStartupError({ WEB_APP_DIR: deployment.dataDirectory }, 'npm run build'));
});
