import { HOUR_MS, MINUTE_MS } from '@nightpin/core';
import { afterAll, afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createEmailAddress } from '../../support/accountFactories';
import {
  countStatuses,
  createClient,
  readLatestCode,
  runInParallel,
  signIn,
} from '../../support/apiClient';
import { createTestServer } from '../../support/testServer';

const server = await createTestServer();
const guest = createClient(server);
let email;

const requestCode = (address = { email }) => guest.send('POST', '/auth/code', address);
const submitCode = code => guest.send('POST', '/auth/session', { email, code });
const getWrongCode = code => (code === '000000' ? '000001' : '000000');

async function receiveCode() {
  await requestCode();
  return readLatestCode(server, email);
}

beforeEach(() => {
  email = createEmailAddress();
  server.clock.advanceTime(HOUR_MS);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

describe('a code', () => {
  test('creates an account that needs a display name', async () => {
    const { user } = (await submitCode(await receiveCode())).json();
    expect(user).toMatchObject({
      displayName: 'Traveller',
      needsDisplayName: true,
      role: 'member',
    });
  });

  test('is accepted with pasted spaces', async () => {
    const code = await receiveCode();
    expect((await submitCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).statusCode).toBe(200);
  });

  test('works once, even in parallel', async () => {
    const code = await receiveCode();
    expect(countStatuses(await runInParallel(4, () => submitCode(code)))).toEqual({
      200: 1,
      422: 3,
    });
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 422],
  ])('submitted after %i ms gets %i', async (delayMs, expectedStatus) => {
    const code = await receiveCode();
    server.clock.advanceTime(delayMs);
    expect((await submitCode(code)).statusCode).toBe(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('submitted after %i parallel wrong guesses gets %i', async (guessCount, expectedStatus) => {
    const code = await receiveCode();
    await runInParallel(guessCount, () => submitCode(getWrongCode(code)));
    expect((await submitCode(code)).statusCode).toBe(expectedStatus);
  });

  test('is compared with only five of forty parallel guesses', async () => {
    const code = await receiveCode();
    await runInParallel(40, () => submitCode(getWrongCode(code)));
    const storedCode = await server.db
      .selectFrom('signInCodes')
      .select('attemptCount')
      .where('address', '=', email)
      .executeTakeFirst();
    expect(storedCode.attemptCount).toBe(5);
  });

  test('is replaced by the next one', async () => {
    const firstCode = await receiveCode();
    await receiveCode();
    expect((await submitCode(firstCode)).statusCode).toBe(422);
  });

  test('does not work for another address', async () => {
    const code = await receiveCode();
    email = createEmailAddress();
    await receiveCode();
    expect((await submitCode(code)).statusCode).toBe(422);
  });
});

describe('an address', () => {
  test('identifies one account whatever its case', async () => {
    const member = await signIn(server, email);
    await requestCode({ email: ` ${email.toUpperCase()} ` });
    expect((await submitCode(readLatestCode(server, email))).json().user.id).toBe(member.id);
  });

  test('can be a phone number in any notation', async () => {
    await requestCode({ phone: '+44 (0)7400 123-456' });
    const code = readLatestCode(server, '+447400123456');
    expect(
      (await guest.send('POST', '/auth/session', { phone: '+447400123456', code })).statusCode,
    ).toBe(200);
  });

  test.each([
    {},
    { email: 'ada' },
    { email: 'root@localhost' },
    { email: 'ada@[192.0.2.1]' },
    { email: 'ada@192.0.2.10' },
    { email: '"ada"@example.com' },
    { email: 'ada@example.com, bob@example.com' },
    { email: 'ada@example.com\r\nBcc: bob@example.com' },
    { email: 'ada@example.com', phone: '+447400123456' },
    { phone: '07400123456' },
    { phone: '+4474' },
  ])('%j is refused', async address => {
    expect((await requestCode(address)).statusCode).toBe(422);
  });

  test('outside SMS_COUNTRIES is refused', async () => {
    expect((await requestCode({ phone: '+33612345678' })).json().message).toContain('cannot text');
  });

  test('gets the same replies with and without an account', async () => {
    async function collectReplies(address) {
      const codeReply = await requestCode({ email: address });
      const sessionReply = await guest.send('POST', '/auth/session', { email: address, code: 'x' });
      return [codeReply, sessionReply].map(reply => [reply.statusCode, reply.body]);
    }
    const member = await signIn(server);
    expect(await collectReplies(member.email)).toEqual(await collectReplies(email));
  });
});

describe('quotas', () => {
  test('one address gets five codes', async () => {
    expect(countStatuses(await runInParallel(8, () => requestCode()))).toEqual({ 204: 5, 429: 3 });
  });

  test('an address gets codes again after an hour', async () => {
    await runInParallel(5, () => requestCode());
    server.clock.advanceTime(HOUR_MS);
    expect((await requestCode()).statusCode).toBe(204);
  });

  test('one IPv6 network gets sixty codes', async () => {
    const replies = await runInParallel(62, index =>
      server.app.inject({
        method: 'POST',
        url: '/auth/code',
        payload: { email: createEmailAddress() },
        remoteAddress: `2001:db8::${index + 1}`,
      }),
    );
    expect(countStatuses(replies)).toEqual({ 204: 60, 429: 2 });
  });
});

describe('a failed delivery', () => {
  const breakMailSender = () =>
    vi.spyOn(server.mailSender, 'sendMail').mockRejectedValue(new Error('Connection refused'));

  test('gets 503', async () => {
    breakMailSender();
    expect((await requestCode()).statusCode).toBe(503);
  });

  test('leaves the previous code valid', async () => {
    const code = await receiveCode();
    breakMailSender();
    await requestCode();
    expect((await submitCode(code)).statusCode).toBe(200);
  });

  test('does not count against the address', async () => {
    const sendMail = breakMailSender();
    await runInParallel(5, () => requestCode());
    sendMail.mockRestore();
    expect((await requestCode()).statusCode).toBe(204);
  });
});

test('stalled deliveries hold no database connection', async () => {
  const deliveryCount = server.pool.options.max + 1;
  const pendingDeliveries = [];
  vi.spyOn(server.mailSender, 'sendMail').mockImplementation(
    () => new Promise(resolve => pendingDeliveries.push(resolve)),
  );
  const replies = runInParallel(deliveryCount, () => requestCode({ email: createEmailAddress() }));
  await expect.poll(() => pendingDeliveries.length, { timeout: 30_000 }).toBe(deliveryCount);
  pendingDeliveries.forEach(resolve => resolve());
  await replies;
});
