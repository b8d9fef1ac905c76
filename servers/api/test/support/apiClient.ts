import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createEmailAddress, insertMember } from './accountFactories';

/** Calls the API as the holder of `token`, or as a guest. A `FormData` payload is sent as multipart. */
export function createClient({ app }, token?) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const send = (method, url, payload?) => app.inject({ method, url, headers, payload });

  /** Fails the test unless the call succeeds, and returns the reply's JSON. */
  async function call(method, url, payload?) {
    const reply = await send(method, url, payload);
    expect(reply.statusCode, `${method} ${url}: ${reply.body}`).toBeLessThan(300);
    return reply.body === '' ? null : reply.json();
  }

  return { send, call, listItems: async url => (await call('GET', url)).items };
}

export function readLatestCode({ sentMessages }, address) {
  return sentMessages.findLast(message => message.to === address).text.match(/\d{6}/)[0];
}

/** Signs in through the API, and returns a client with the member's `id`, `email` and `token`. */
export async function signIn(server, email = createEmailAddress()) {
  const guest = createClient(server);
  // Each sign-in has its own client network, so that no test file exhausts the quota of one.
  const remoteAddress = `2001:db8:${randomUUID().slice(0, 4)}::1`;
  await server.app.inject({ method: 'POST', url: '/auth/code', payload: { email }, remoteAddress });
  const code = readLatestCode(server, email);
  const { token, user } = await guest.call('POST', '/auth/session', { email, code });
  return { ...createClient(server, token), id: user.id, email, token };
}

/** Like `signIn`, for a test that is not about signing in. `values` are columns of the account. */
export async function signInMember(server, values = {}) {
  const member = await insertMember(server.db, values, server.clock.getNow());
  return { ...createClient(server, member.token), ...member };
}

export function signInMembers(server, memberCount) {
  return runInParallel(memberCount, () => signInMember(server));
}

export function signInModerator(server) {
  return signInMember(server, { role: 'moderator' });
}

/** Returns the number of replies for each status code. */
export function countStatuses(replies) {
  const counts = {};
  for (const { statusCode } of replies) counts[statusCode] = (counts[statusCode] ?? 0) + 1;
  return counts;
}

export function runInParallel(callCount, sendRequest) {
  return Promise.all(Array.from({ length: callCount }, (_, index) => sendRequest(index)));
}
