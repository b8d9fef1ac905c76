import { connect } from 'node:net';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import Type from 'typebox';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { MAX_HEADER_BYTES, MAX_JSON_BODY_BYTES, MAX_URL_LENGTH } from '../../../src/limits';
import { createLogger } from '../../../src/logger';
import { createTestServer } from '../../support/testServer';

const echoSchema = {
  body: Type.Object({
    rating: Type.Integer({ minimum: 1, maximum: 5 }),
    mode: Type.Optional(Type.Enum(['driving', 'walking'])),
    title: Type.Optional(Type.String({ maxLength: 10 })),
  }),
};

let server;
let logLines = [];

beforeAll(async () => {
  const logger = createLogger('debug', { write: line => logLines.push(line) });
  server = await createTestServer({ logger });
  const { app, db, pool } = server;
  app.post('/test/echo', { schema: echoSchema }, request => request.body);
  app.put('/test/no-body', () => ({ isHandled: true }));
  app.get('/test/tiles/:x/:y', () => ({}));
  app.get('/test/invalid-query', request => sql`select ${request.query.text}::int`.execute(db));
  app.get('/test/disconnect', () => pool.query('select pg_terminate_backend(pg_backend_pid())'));
  app.get('/test/mail-rejected', () => {
    const cause = Object.assign(new Error('550 <ada@example.test> is unknown'), {
      code: 'EENVELOPE',
      rejected: ['ada@example.test'],
    });
    throw new Error('sendMail failed', { cause });
  });
  await app.listen({ host: '127.0.0.1', port: 0 });
});
beforeEach(() => {
  logLines = [];
});
afterAll(() => server.close());

function postEcho(payload, contentType = 'application/json') {
  const headers = { 'content-type': contentType };
  return server.app.inject({ method: 'POST', url: '/test/echo', headers, payload });
}

async function sendRawRequest(requestText) {
  const socket = connect(server.app.server.address().port, '127.0.0.1');
  socket.write(requestText);
  const [head, body] = (await text(socket)).split('\r\n\r\n');
  return [Number(head.split(' ')[1]), JSON.parse(body).code];
}

const getStatusAndCode = reply => [reply.statusCode, reply.json().code];

describe('invalid input', () => {
  test.each([
    [{}, 'rating is required.'],
    [{ rating: 6 }, 'rating must be at most 5.'],
    [{ rating: 4.5 }, 'rating must be a whole number.'],
    [{ rating: true }, 'rating must be a whole number.'],
    [{ rating: 4, mode: 'flying' }, 'mode must be one of driving, walking.'],
    [{ rating: 4, title: 'x'.repeat(11) }, 'title must have at most 10 characters.'],
    [{ rating: 4, title: 'a\0b' }, 'The text contains a character that is not allowed.'],
    [{ rating: 4, title: 'a\ud83d' }, 'The text contains a character that is not allowed.'],
    [[], 'The request body must be a JSON object.'],
  ])('%j is refused with "%s"', async (payload, message) => {
    const reply = await postEcho(payload);
    expect([reply.statusCode, reply.json()]).toEqual([422, { code: 'invalid_input', message }]);
  });

  test('an emoji is accepted', async () => {
    expect((await postEcho({ rating: 4, title: '🌙' })).json().title).toBe('🌙');
  });

  test('a deeply nested unknown field is accepted', async () => {
    const payload = `{"rating":4,"extra":${'['.repeat(30_000)}${']'.repeat(30_000)}}`;
    const headers = { 'content-type': 'application/json' };
    const reply = await server.app.inject({
      method: 'PUT',
      url: '/test/no-body',
      headers,
      payload,
    });
    expect(reply.statusCode).toBe(200);
  });

  test('malformed JSON is 422', async () => {
    expect(getStatusAndCode(await postEcho('{"rating":'))).toEqual([422, 'invalid_input']);
  });

  test('an unsupported content type is 422', async () => {
    expect(getStatusAndCode(await postEcho('<a/>', 'text/xml'))).toEqual([422, 'invalid_input']);
  });

  test('a malformed URL is 422', async () => {
    const requestText = 'GET /test/tiles/%c0/1 HTTP/1.1\r\nHost: a\r\nConnection: close\r\n\r\n';
    expect(await sendRawRequest(requestText)).toEqual([422, 'invalid_input']);
  });

  test('text that is not HTTP is 422', async () => {
    expect(await sendRawRequest('HELO\r\n\r\n')).toEqual([422, 'invalid_input']);
  });

  test.each([
    '/hotels?bbox=2,48,3,49&currency=&priceMin=&priceMax=&stars=&near=',
    '/reviews?targetType=hotel&targetId=1&cursor=',
  ])('empty optional parameters are ignored in %s', async url => {
    expect((await server.app.inject(url)).statusCode).toBe(200);
  });

  test('Content-Type is ignored on a call without a body', async () => {
    const headers = { 'content-type': 'application/json' };
    const reply = await server.app.inject({ method: 'PUT', url: '/test/no-body', headers });
    expect(reply.json()).toEqual({ isHandled: true });
  });

  test('Content-Type is ignored on a call with an empty chunked body', async () => {
    const reply = await server.app.inject({
      method: 'PUT',
      url: '/test/no-body',
      headers: { 'content-type': 'application/json', 'transfer-encoding': 'chunked' },
      payload: Readable.from([]),
    });
    expect(reply.json()).toEqual({ isHandled: true });
  });

  test('an unknown path is 404', async () => {
    expect(getStatusAndCode(await server.app.inject('/unknown'))).toEqual([404, 'not_found']);
  });
});

describe('size limits', () => {
  test('a body over the limit is 413', async () => {
    const reply = await postEcho({ rating: 4, title: 'x'.repeat(MAX_JSON_BODY_BYTES) });
    expect(getStatusAndCode(reply)).toEqual([413, 'too_large']);
  });

  test('a URL over the limit is 413', async () => {
    const reply = await server.app.inject(`/about?q=${'x'.repeat(MAX_URL_LENGTH)}`);
    expect(getStatusAndCode(reply)).toEqual([413, 'too_large']);
  });

  test('headers over the limit are 413', async () => {
    const requestText = `GET /about HTTP/1.1\r\nX-Filler: ${'x'.repeat(MAX_HEADER_BYTES)}\r\n\r\n`;
    expect(await sendRawRequest(requestText)).toEqual([413, 'too_large']);
  });
});

describe('server failures', () => {
  test('an unexpected error is 500 without internals', async () => {
    const reply = await server.app.inject('/test/invalid-query?text=abc');
    expect([reply.statusCode, reply.json()]).toEqual([
      500,
      { code: 'internal', message: 'Something went wrong on our side. Please try again.' },
    ]);
  });

  test('a lost database connection is 503', async () => {
    const reply = await server.app.inject('/test/disconnect');
    expect(getStatusAndCode(reply)).toEqual([503, 'unavailable']);
  });
});

describe('logs', () => {
  const getLoggedError = () => logLines.map(line => JSON.parse(line).err).find(Boolean);

  test("a request's line has the route pattern, and no URL, address or token", async () => {
    await server.app.inject({
      url: '/test/tiles/8299/5636?near=48.8566,2.3522',
      remoteAddress: '203.0.113.7',
      headers: { cookie: 'token=secret' },
    });
    expect(JSON.parse(logLines.at(-1))).toEqual({
      level: 30,
      time: expect.any(Number),
      pid: process.pid,
      hostname: expect.any(String),
      reqId: expect.any(String),
      method: 'GET',
      route: '/test/tiles/:x/:y',
      status: 200,
      durationMs: expect.any(Number),
      msg: 'request completed',
    });
  });

  test('a database error is logged with its code, without the value that it quotes', async () => {
    await server.app.inject(`/test/invalid-query?text=${encodeURIComponent('a\n    at private')}`);
    expect(getLoggedError()).toMatchObject({ type: 'DatabaseError', code: '22P02' });
    expect(logLines.join()).not.toContain('at private');
  });

  test('a mail error is logged with its code, without the recipient', async () => {
    await server.app.inject('/test/mail-rejected');
    expect(getLoggedError().cause.code).toBe('EENVELOPE');
    expect(logLines.join()).not.toContain('ada@');
  });
});
