import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { MAX_QUEUED_QUERIES } from '../../../src/limits';
import { createTestServer } from '../../support/testServer';

async function startServer(variables = {}) {
  const server = await createTestServer({ variables });
  onTestFinished(server.close);
  server.app.get('/test/slow', () => blockEventLoop(100));
  await server.app.ready();
  return server;
}

/** Occupies every connection and fills the queue behind them while `action` runs. */
async function withSaturatedPool(pool, action) {
  const clients = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  const queuedTasks = Array.from({ length: MAX_QUEUED_QUERIES }, async () =>
    (await pool.connect()).release(),
  );
  try {
    return await action();
  } finally {
    for (const client of clients) client.release();
    await Promise.all(queuedTasks);
  }
}

async function openConnections(httpServer, connectionCount) {
  const sockets = [];
  while (sockets.length < connectionCount) {
    const socket = connect(httpServer.address().port, '127.0.0.1');
    await Promise.all([once(socket, 'connect'), once(httpServer, 'connection')]);
    sockets.push(socket);
  }
  return sockets;
}

function blockEventLoop(milliseconds) {
  return Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, milliseconds);
}

test('requests are 503 until the saturated database pool has drained', async () => {
  const { app, pool } = await startServer();
  const reply = await withSaturatedPool(pool, () => app.inject('/about'));
  expect([reply.statusCode, reply.headers['retry-after']]).toEqual([503, '2']);
  expect((await app.inject('/about')).statusCode).toBe(200);
});

test('the liveness probe succeeds during overload', async () => {
  const { app, pool } = await startServer();
  const reply = await withSaturatedPool(pool, () => app.inject('/health/live'));
  expect(reply.statusCode).toBe(200);
});

test('a request that waited too long behind another is 503, and later ones succeed', async () => {
  const { app } = await startServer({ MAX_EVENT_LOOP_DELAY_MS: '50' });
  await app.listen({ host: '127.0.0.1', port: 0 });
  const sockets = await openConnections(app.server, 2);

  for (const socket of sockets) socket.write('GET /test/slow HTTP/1.0\r\n\r\n');
  const replies = await Promise.all(sockets.map(socket => text(socket)));

  expect(replies.map(reply => reply.split(' ')[1]).sort()).toEqual(['200', '503']);
  const getStatus = async () => (await app.inject('/about')).statusCode;
  await expect.poll(getStatus, { timeout: 30_000 }).toBe(200);
});
