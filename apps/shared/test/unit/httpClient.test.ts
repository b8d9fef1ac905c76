import { once } from 'node:events';
import { createServer } from 'node:http';
import { REQUEST_TIMEOUT_MS } from '@nightpin/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sendRequest } from '../../src/services/httpClient';

async function startServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { server, url: `http://127.0.0.1:${server.address().port}` };
}

test("a refusal carries the server's code and message", async () => {
  const refusal = { code: 'forbidden', message: 'Only moderators can do that.' };
  const { url } = await startServer((_request, response) =>
    response.writeHead(403).end(JSON.stringify(refusal)),
  );
  await expect(sendRequest({ url })).rejects.toMatchObject(refusal);
});

test.each([
  ["a Wi-Fi portal's page", 200],
  ["a proxy's error page", 502],
])('%s counts as offline', async (_description, status) => {
  const { url } = await startServer((_request, response) =>
    response.writeHead(status).end('<html></html>'),
  );
  await expect(sendRequest({ url })).rejects.toMatchObject({ code: 'offline' });
});

test('a dropped connection counts as offline', async () => {
  const { url } = await startServer(request => request.socket.destroy());
  await expect(sendRequest({ url })).rejects.toMatchObject({ code: 'offline' });
});

test('a call without a reply times out after 15 seconds', async () => {
  const { server, url } = await startServer(() => {});
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const request = sendRequest({ url });
  await once(server, 'request');
  vi.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

test('an aborted call is cancelled, not offline', async () => {
  const controller = new AbortController();
  const { url } = await startServer(() => controller.abort());
  await expect(sendRequest({ url, signal: controller.signal })).rejects.toMatchObject({
    code: 'cancelled',
  });
});
