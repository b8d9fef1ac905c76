import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestServer } from '../support/testServer';

let server;
beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());

test('GET /health answers 200', async () => {
  const reply = await server.app.inject('/health');
  expect(reply.statusCode).toBe(200);
});
