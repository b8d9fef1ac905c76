import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { ASSET_RATE_LIMIT_MULTIPLIER } from '../../../src/limits';
import { createRateLimitService } from '../../../src/services/rateLimit.service';
import { createTestServer } from '../../support/testServer';

const LIMIT = 5;
const PROXY_ADDRESS = '10.0.0.1';

let server;
beforeAll(async () => {
  const variables = { RATE_LIMIT_PER_MINUTE: String(LIMIT), TRUST_PROXY: PROXY_ADDRESS };
  server = await createTestServer({ variables });
  server.app.get('/test/asset', { config: { isAsset: true } }, () => 'asset');
});
beforeEach(() => server.clock.advanceTime(60_000));
afterAll(() => server.close());

async function countAdmitted(requestCount, options = {}) {
  let admittedCount = 0;
  for (let index = 0; index < requestCount; index++) {
    const reply = await server.app.inject({ url: '/about', ...options });
    if (reply.statusCode !== 429) admittedCount++;
  }
  return admittedCount;
}

test('the request after the limit is 429 with the time to wait', async () => {
  expect(await countAdmitted(LIMIT)).toBe(LIMIT);
  server.clock.advanceTime(20_000);
  const reply = await server.app.inject('/about');
  expect([reply.statusCode, reply.json().code]).toEqual([429, 'too_many_requests']);
  expect(reply.headers['retry-after']).toBe('40');
});

test('the limit resets after a minute', async () => {
  await countAdmitted(LIMIT + 1);
  server.clock.advanceTime(60_000);
  expect(await countAdmitted(LIMIT + 1)).toBe(LIMIT);
});

test('unknown paths count', async () => {
  expect(await countAdmitted(LIMIT + 1, { url: '/unknown' })).toBe(LIMIT);
});

test('health probes are exempt', async () => {
  expect(await countAdmitted(LIMIT + 1, { url: '/health' })).toBe(LIMIT + 1);
});

test('assets have a separate, higher limit', async () => {
  const assetLimit = LIMIT * ASSET_RATE_LIMIT_MULTIPLIER;
  expect(await countAdmitted(assetLimit + 1, { url: '/test/asset' })).toBe(assetLimit);
  expect(await countAdmitted(LIMIT)).toBe(LIMIT);
});

describe("the client's address", () => {
  const forwardFor = (client, remoteAddress) => ({
    remoteAddress,
    headers: { 'x-forwarded-for': client },
  });

  test('clients behind the trusted proxy have separate limits', async () => {
    await countAdmitted(LIMIT, forwardFor('203.0.113.1', PROXY_ADDRESS));
    expect(await countAdmitted(1, forwardFor('203.0.113.2', PROXY_ADDRESS))).toBe(1);
  });

  test('X-Forwarded-For from any other address is ignored', async () => {
    await countAdmitted(LIMIT, forwardFor('203.0.113.1', '198.51.100.1'));
    expect(await countAdmitted(1, forwardFor('203.0.113.2', '198.51.100.1'))).toBe(0);
  });

  test('the addresses of one IPv6 network share a limit', async () => {
    await countAdmitted(LIMIT, { remoteAddress: '2001:db8::1' });
    expect(await countAdmitted(1, { remoteAddress: '2001:db8::2' })).toBe(0);
  });
});

describe('the shared count', () => {
  const listWindows = () => server.db.selectFrom('rateLimitWindows').selectAll().execute();
  beforeEach(() => server.services.rateLimit.deleteExpiredWindows());

  test('it is written once per 2% of the limit', async () => {
    for (let index = 0; index < 23; index++) await server.services.rateLimit.countRequest('a', 600);
    expect(await listWindows()).toMatchObject([{ key: 'a', requestCount: 12 }]);
  });

  test('each further process lets a client exceed the limit by at most 2%', async () => {
    const services = [1, 2, 3].map(() => createRateLimitService(server));
    let admittedCount = 0;
    for (let index = 0; index < 1800; index++) {
      const { requestCount } = await services[index % 3].countRequest('b', 600);
      if (requestCount <= 600) admittedCount++;
    }
    expect(admittedCount).toBeGreaterThanOrEqual(600);
    expect(admittedCount).toBeLessThanOrEqual(624);
  });

  test('only expired windows are deleted', async () => {
    await server.services.rateLimit.countRequest('expired', 1);
    server.clock.advanceTime(60_000);
    await server.services.rateLimit.countRequest('open', 1);
    await server.services.rateLimit.deleteExpiredWindows();
    expect(await listWindows()).toMatchObject([{ key: 'open' }]);
  });
});

test('a map search is answered while the shared count is stalled', async () => {
  await server.db.transaction().execute(async transaction => {
    await sql`lock table rate_limit_windows`.execute(transaction);
    const reply = await server.app.inject('/hotels?bbox=0,0,1,1');
    expect(reply.statusCode).toBe(200);
  });
});
