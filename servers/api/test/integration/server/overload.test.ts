import { expect, onTestFinished, test, vi } from 'vitest';
import { MAX_QUEUED_QUERIES } from '../../../src/limits';
import { createTestServer } from '../../support/testServer';

async function startServer(variables = {}) {
  const server = await createTestServer({ variables });
  onTestFinished(server.close);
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

function blockEventLoop(milliseconds) {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, milliseconds);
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

test('requests are 503 while the event loop is delayed', async () => {
  const { app } = await startServer({ MAX_EVENT_LOOP_DELAY_MS: '20' });
  const timer = setInterval(() => blockEventLoop(100), 1);
  onTestFinished(() => clearInterval(timer));
  await vi.waitUntil(() => app.isUnderPressure(), { timeout: 30_000 });
  expect((await app.inject('/about')).statusCode).toBe(503);
});
