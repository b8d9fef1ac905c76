import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTestServer } from '../../support/testServer';

const LARGE_REPLY = { items: Array.from({ length: 500 }, (_, id) => ({ id, name: 'Hotel' })) };

let httpServer;
let httpsServer;
beforeAll(async () => {
  httpServer = await createTestServer();
  httpServer.app.get('/test/large', () => LARGE_REPLY);
  httpsServer = await createTestServer({
    variables: {
      PUBLIC_URL: 'https://nightpin.test',
      TRUST_PROXY: 'loopback',
      SENTRY_DSN: 'https://key@errors.nightpin.test/1',
    },
  });
});
afterAll(() => Promise.all([httpServer.close(), httpsServer.close()]));

const getHeaders = async server => (await server.app.inject('/about')).headers;
const getPolicy = async server => (await getHeaders(server))['content-security-policy'];

describe('the content policy', () => {
  test('scripts come only from this server', async () => {
    const policy = await getPolicy(httpServer);
    expect(policy).toContain("default-src 'self';");
    expect(policy).not.toMatch(/script-src|unsafe-eval/);
  });

  test('no other host is allowed by default', async () => {
    expect(await getPolicy(httpServer)).not.toMatch(/https?:|\*/);
  });

  test("Sentry's host is allowed when SENTRY_DSN is set", async () => {
    const expectedDirective = "connect-src 'self' blob: data: https://errors.nightpin.test;";
    expect(await getPolicy(httpsServer)).toContain(expectedDirective);
  });
});

test('an https PUBLIC_URL makes browsers use https', async () => {
  expect(await getHeaders(httpsServer)).toHaveProperty('strict-transport-security');
  expect(await getPolicy(httpsServer)).toContain('upgrade-insecure-requests');
});

test('an http PUBLIC_URL leaves browsers on http', async () => {
  expect(await getHeaders(httpServer)).not.toHaveProperty('strict-transport-security');
  expect(await getPolicy(httpServer)).not.toContain('upgrade-insecure-requests');
});

test.each(['GET', 'OPTIONS'])('%s from another origin gets no CORS header', async method => {
  const headers = { origin: 'https://other.test', 'access-control-request-method': 'GET' };
  const reply = await httpServer.app.inject({ method, url: '/about', headers });
  expect(reply.headers).not.toHaveProperty('access-control-allow-origin');
});

test('a reply is not cached unless its route says so', async () => {
  expect((await getHeaders(httpServer))['cache-control']).toBe('no-store');
});

test.each([
  ['br', brotliDecompressSync],
  ['gzip', gunzipSync],
])('a large reply is compressed with %s', async (encoding, decompress) => {
  const headers = { 'accept-encoding': encoding };
  const reply = await httpServer.app.inject({ url: '/test/large', headers });
  expect(JSON.parse(decompress(reply.rawPayload).toString())).toEqual(LARGE_REPLY);
});
