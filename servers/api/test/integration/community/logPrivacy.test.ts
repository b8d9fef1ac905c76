import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createLogger } from '../../../src/logger';
import { readLatestCode, signIn } from '../../support/apiClient';
import { createHotelTarget, postReview, REVIEW_BODY } from '../../support/contentFactories';
import { createTestServer } from '../../support/testServer';

let log = '';
const server = await createTestServer({
  logger: createLogger('debug', { write: line => (log += line) }),
});
const target = await createHotelTarget(server);

beforeEach(() => {
  log = '';
});
afterAll(() => server.close());

test('signing in and posting log no address, code, token or review text', async () => {
  const member = await signIn(server);
  await postReview(member, target);
  expect(log).toContain('/reviews');
  for (const secret of [member.email, member.token, REVIEW_BODY]) expect(log).not.toContain(secret);
  // The boundaries exclude digits inside timestamps and durations.
  expect(log).not.toMatch(new RegExp(`[" ]${readLatestCode(server, member.email)}[" ]`));
});

test('a PostgreSQL error that quotes a review is logged without its text', async () => {
  const member = await signIn(server);
  await sql`alter table content_items add constraint refuse_rating check (rating <> 1)`.execute(
    server.db,
  );
  await member.send('POST', '/reviews', { ...target, rating: 1, body: REVIEW_BODY });
  expect(log).toContain('refuse_rating');
  expect(log).not.toContain(REVIEW_BODY);
});

test('a mail error that quotes the recipient is logged without the address', async () => {
  const email = 'ada@example.com';
  const error = Object.assign(new Error(`550 <${email}> is unknown`), {
    code: 'EENVELOPE',
    rejected: [email],
  });
  vi.spyOn(server.mailSender, 'sendMail').mockRejectedValueOnce(error);
  await server.app.inject({ method: 'POST', url: '/auth/code', payload: { email } });
  expect(log).toContain('EENVELOPE');
  expect(log).not.toContain(email);
});
