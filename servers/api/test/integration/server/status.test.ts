import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { getJson } from '../../support/catalogueRequests';
import { createTestServer } from '../../support/testServer';

let server;
beforeAll(async () => {
  server = await createTestServer({ variables: { MAIL_FROM: 'Nightpin <hello@nightpin.test>' } });
});
afterAll(() => server.close());

test.each(['/health', '/health/live', '/health/ready'])('GET %s answers 200', async path => {
  const reply = await server.app.inject(path);
  expect([reply.statusCode, reply.json()]).toEqual([200, { status: 'ok' }]);
});

describe('GET /about', () => {
  test('the contact address defaults to the address in MAIL_FROM', async () => {
    expect((await getJson(server, '/about')).contactEmail).toBe('hello@nightpin.test');
  });

  test('each credit is listed once', async () => {
    const sources = [
      { name: 'feed-a', credit: 'Hotel data by Example' },
      { name: 'feed-b', credit: 'Hotel data by Example' },
      { name: 'uncredited', credit: null },
    ];
    await server.db.insertInto('sources').values(sources).execute();
    expect((await getJson(server, '/about')).credits).toEqual(['Hotel data by Example']);
  });

  test('phone sign-in is offered with an SMS sender', async () => {
    expect((await getJson(server, '/about')).signInChannels).toEqual(['email', 'phone']);
  });

  test('phone sign-in is not offered without an SMS sender', async () => {
    const emailOnlyServer = await createTestServer({ smsSender: null });
    onTestFinished(emailOnlyServer.close);
    expect((await emailOnlyServer.app.inject('/about')).json().signInChannels).toEqual(['email']);
  });
});

describe('the API reference', () => {
  test('the page loads only files of this server', async () => {
    const page = await server.app.inject('/docs');
    const paths = [...page.body.matchAll(/(?:src|href)="([^"]+)"/g)].map(match => match[1]);
    expect(paths.length).toBeGreaterThan(2);
    for (const path of paths) {
      expect(path).toMatch(/^\/docs\//);
      expect((await server.app.inject(path)).statusCode).toBe(200);
    }
  });

  test('a protected call shows the bearer token, and a public call does not', async () => {
    const { paths } = await getJson(server, '/docs/json');
    expect(paths['/me'].get.security).toEqual([{ bearerToken: [] }]);
    expect(paths['/about'].get.security).toBeUndefined();
  });

  test('a call shows the error reply', async () => {
    const { paths } = await getJson(server, '/docs/json');
    const { schema } = paths['/about'].get.responses.default.content['application/json'];
    expect(schema.required).toEqual(['code', 'message']);
  });

  test('a parameter with a default is shown as optional', async () => {
    const { parameters } = (await getJson(server, '/docs/json')).paths['/hotels'].get;
    expect(parameters.find(({ name }) => name === 'currency').required).toBe(false);
  });

  test('an upload shows its parts', async () => {
    const { paths } = await getJson(server, '/docs/json');
    const { schema } = paths['/photos'].post.requestBody.content['multipart/form-data'];
    expect(schema.required).toEqual(['targetType', 'targetId', 'file']);
  });
});
