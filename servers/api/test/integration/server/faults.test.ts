import { once } from 'node:events';
import { rename, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { insertHotel } from '../../support/catalogueFactories';
import { createUploadForm } from '../../support/contentFactories';
import { expectConsistentData, isSuccess } from '../../support/deployment/consistency';
import { createDeployment } from '../../support/deployment/deployment';
import { callApi, startPartialUpload } from '../../support/deployment/httpClient';
import { NO_REPLY, startMixedLoad } from '../../support/deployment/mixedLoad';
import { startTcpProxy } from '../../support/deployment/tcpProxy';

/** More than the pool holds, so that other calls would hang if each stalled call kept a connection. */
const STALLED_CALL_COUNT = 6;
const WAIT_OPTIONS = { timeout: 60_000 };
const APPLICATION_NAME = 'server-under-test';

let deployment;
let router;
let routerProxy;
let server;
let target;

beforeAll(async () => {
  router = createServer((_request, response) => response.writeHead(400).end('{"error_code":442}'));
  await once(router.listen(0, '127.0.0.1'), 'listening');
  routerProxy = await startTcpProxy({ host: '127.0.0.1', port: router.address().port });
  deployment = await createDeployment();
  server = await deployment.startServer({
    ROUTER_URL: `http://127.0.0.1:${routerProxy.port}`,
    PGAPPNAME: APPLICATION_NAME,
  });
});
beforeEach(async () => {
  target = { targetType: 'hotel', targetId: (await insertHotel(deployment.db)).id };
});
afterAll(async () => {
  await deployment.close();
  routerProxy.close();
  router.close();
});

const getStatus = async (call, options?) => (await callApi(server, call, options)).status;
const listUnique = values => [...new Set(values)];

/** Lets `load` succeed for a while, stops it, checks the data, and returns the failed replies. */
async function finishLoad(load) {
  await load.waitForReplies(30, isSuccess);
  const replies = await load.stop();
  await expectConsistentData(deployment, server, target, replies);
  return replies.filter(reply => !isSuccess(reply));
}

describe('under mixed load', () => {
  test('a killed process fails only its own calls', async () => {
    const killedServer = await deployment.startServer();
    const load = await startMixedLoad(deployment, [server, killedServer], target);
    killedServer.sendSignal('SIGKILL');
    await killedServer.waitForExit();

    const failures = await finishLoad(load);
    expect(listUnique(failures.map(reply => reply.server.url))).toEqual([killedServer.url]);
  });

  test('SIGTERM finishes the upload in flight, then exits with code 0', async () => {
    const stoppedServer = await deployment.startServer();
    const load = await startMixedLoad(deployment, [server, stoppedServer], target);
    const upload = await startPartialUpload(stoppedServer, await deployment.signIn(server), target);
    stoppedServer.sendSignal('SIGTERM');
    await load.waitForReplies(1, reply => reply.status === NO_REPLY);

    expect(await upload.finishUpload()).toBe(201);
    expect((await stoppedServer.waitForExit()).exitCode).toBe(0);
    const failures = await finishLoad(load);
    expect(listUnique(failures.map(reply => reply.status))).toEqual([NO_REPLY]);
  });

  test('a database outage gives 503 until the connections are restored', async () => {
    const load = await startMixedLoad(deployment, [server], target);
    deployment.databaseProxy.cutConnections();
    await load.waitForReplies(15, reply => !isSuccess(reply));
    deployment.databaseProxy.restoreConnections();
    await load.waitForReplies(3, reply => reply.call === 'POST /reviews' && isSuccess(reply));

    const failures = await finishLoad(load);
    expect(listUnique(failures.map(reply => reply.status))).toEqual([503]);
  });

  test('connections that PostgreSQL terminates are replaced', async () => {
    const load = await startMixedLoad(deployment, [server], target);
    for (let round = 0; round < 3; round++) {
      const { rows } = await sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = ${APPLICATION_NAME}
      `.execute(deployment.db);
      expect(rows.length).toBeGreaterThan(0);
      await load.waitForReplies(3, reply => reply.call === 'POST /reviews' && isSuccess(reply));
    }

    const failures = await finishLoad(load);
    expect(failures.filter(reply => reply.status !== 503)).toEqual([]);
  });

  test('a broken photo store fails only uploads, until it is repaired', async () => {
    const photoDirectory = join(deployment.dataDirectory, 'photos');
    const uploadOptions = {
      token: await deployment.signIn(server),
      body: createUploadForm(target),
    };
    await rename(photoDirectory, `${photoDirectory}-moved`);
    await writeFile(photoDirectory, 'A file in place of the directory makes each write fail.');
    const load = await startMixedLoad(deployment, [server], target);
    const replies = await load.stop();
    await rm(photoDirectory);
    await rename(`${photoDirectory}-moved`, photoDirectory);

    const failures = replies.filter(reply => !isSuccess(reply));
    expect(listUnique(failures.map(reply => `${reply.call} ${reply.status}`))).toEqual([
      'POST /photos 503',
    ]);
    expect(await getStatus('POST /photos', uploadOptions)).toBe(201);
    await expectConsistentData(deployment, server, target, replies);
  });

  test('an upload that is dropped halfway stores nothing', async () => {
    const token = await deployment.signIn(server);
    const load = await startMixedLoad(deployment, [server], target);
    const upload = await startPartialUpload(server, token, target);
    await load.waitForReplies(10);
    await upload.dropConnection();

    expect(await finishLoad(load)).toEqual([]);
    expect((await callApi(server, 'GET /me/content', { token })).data.items).toEqual([]);
  });

  /** Stalls `proxy`, and checks that calls through it time out while the load is unaffected. */
  async function expectStallIsolated(proxy, sendCall) {
    const load = await startMixedLoad(deployment, [server], target);
    proxy.stallConnections();
    const stalledCalls = Array.from({ length: STALLED_CALL_COUNT }, (_, index) => sendCall(index));
    await vi.waitUntil(() => proxy.countConnections() >= STALLED_CALL_COUNT, WAIT_OPTIONS);

    expect(await finishLoad(load)).toEqual([]);
    expect(listUnique(await Promise.all(stalledCalls))).toEqual([503]);
    proxy.restoreConnections();
  }

  test('a stalled mail server fails only sign-in codes, until it answers again', async () => {
    const requestCode = index =>
      getStatus('POST /auth/code', { body: { email: `stalled-${index}@example.com` } });
    await expectStallIsolated(deployment.mailProxy, requestCode);
    expect(await requestCode(0)).toBe(204);
  });

  test('a stalled router fails only directions, until it answers again', async () => {
    const call = 'GET /route?from=48.8566,2.3522&to=48.8606,2.3376&mode=walking';
    await expectStallIsolated(routerProxy, () => getStatus(call));
    expect((await callApi(server, call)).data.code).toBe('route_no_path');
  });
});

describe.each([
  ['refuses connections', 'cutConnections'],
  ['does not answer', 'stallConnections'],
])('while the database %s', (_description, faultName) => {
  let token;
  beforeAll(async () => {
    token = await deployment.signIn(server);
    deployment.databaseProxy[faultName]();
  });
  afterAll(async () => {
    deployment.databaseProxy.restoreConnections();
    await vi.waitUntil(async () => (await getStatus('GET /health')) === 200, WAIT_OPTIONS);
  });

  test('the server is live but not ready', async () => {
    expect(await getStatus('GET /health/live')).toBe(200);
    expect(await getStatus('GET /health/ready')).toBe(503);
  });

  describe.each(['/', '/hotels?bbox=2,48,3,49', '/deals?interests=budget'])('GET %s', path => {
    test('is still served to a guest', async () => {
      expect(await getStatus(`GET ${path}`)).toBe(200);
    });

    test('is still served to a member', async () => {
      expect(await getStatus(`GET ${path}`, { token })).toBe(200);
    });
  });

  test("a member's call is 503, not a 401 that would end the session", async () => {
    expect(await getStatus('GET /me', { token })).toBe(503);
  });
});

test('the log of these faults has no address, position or text', () => {
  expect(server.logLines.filter(line => /@example\.com|48\.8566|pleasant stay/.test(line))).toEqual(
    [],
  );
});
