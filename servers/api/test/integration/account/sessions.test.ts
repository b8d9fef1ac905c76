import { createHash } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@nightpin/core';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { runRoleCommand } from '../../../src/admin/role.command';
import { createEmailAddress } from '../../support/accountFactories';
import { createClient, signIn, signInModerator } from '../../support/apiClient';
import { createTestServer } from '../../support/testServer';

const server = await createTestServer();
afterAll(() => server.close());

const advanceDays = dayCount =>
  server.clock.setNow(addMilliseconds(server.clock.getNow(), dayCount * DAY_MS));
const getStatus = async (client, url = '/me') => (await client.send('GET', url)).statusCode;

describe('a token', () => {
  test('has 256 bits', async () => {
    const { token } = await signIn(server);
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  });

  test('is stored as its hash', async () => {
    const { id, token } = await signIn(server);
    const session = await server.db
      .selectFrom('sessions')
      .select('tokenHash')
      .where('userId', '=', id)
      .executeTakeFirst();
    expect(session.tokenHash).toEqual(createHash('sha256').update(token).digest());
  });

  test('that is invalid gets 401 on a protected route', async () => {
    expect(await getStatus(createClient(server, 'invalid'))).toBe(401);
  });

  test('that is invalid counts as a guest on a public route', async () => {
    expect(await getStatus(createClient(server, 'invalid'), '/comments?reviewId=1')).toBe(200);
  });
});

describe('a session', () => {
  test('ends at sign-out, on that device only', async () => {
    const phone = await signIn(server);
    const tablet = await signIn(server, phone.email);
    await phone.call('DELETE', '/auth/session');
    expect([await getStatus(phone), await getStatus(tablet)]).toEqual([401, 200]);
  });

  test('ends after 30 days unused', async () => {
    const member = await signIn(server);
    advanceDays(30);
    expect(await getStatus(member)).toBe(401);
  });

  test('is extended by each use', async () => {
    const member = await signIn(server);
    advanceDays(29);
    await member.call('GET', '/me');
    advanceDays(29);
    expect(await getStatus(member)).toBe(200);
  });
});

describe('the cleanup', () => {
  test.each(['sessions', 'signInCodes', 'quotaUsages'])('deletes expired %s', async table => {
    const member = await signIn(server);
    await member.call('POST', '/auth/code', { email: createEmailAddress() });
    advanceDays(31);
    await server.services.account.cleanup.deleteExpiredData();
    expect(await server.db.selectFrom(table).selectAll().execute()).toEqual([]);
  });

  test('keeps a current session', async () => {
    const member = await signIn(server);
    await server.services.account.cleanup.deleteExpiredData();
    expect(await getStatus(member)).toBe(200);
  });
});

describe('the role command', () => {
  function runCommand(address, role) {
    vi.stubEnv('DATABASE_URL', server.databaseUrl);
    vi.spyOn(console, 'log').mockReturnValue();
    return runRoleCommand(address, role);
  }
  afterEach(() => vi.unstubAllEnvs().restoreAllMocks());

  test('promotes a member who is already signed in', async () => {
    const member = await signIn(server);
    await runCommand(member.email.toUpperCase(), 'moderator');
    expect(await getStatus(member, '/moderation')).toBe(200);
  });

  test('demotes a moderator who is already signed in', async () => {
    const moderator = await signInModerator(server);
    await runCommand(moderator.email, 'member');
    expect(await getStatus(moderator, '/moderation')).toBe(403);
  });

  test.each([
    ['+44 7400 123456', 'No account has the address +447400123456'],
    ['ada', 'ada is not an email address or a phone number'],
  ])('refuses %s', async (address, expectedMessage) => {
    await expect(runCommand(address, 'moderator')).rejects.toThrow(expectedMessage);
  });
});
