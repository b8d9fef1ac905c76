import { randomUUID } from 'node:crypto';
import { addMilliseconds } from '@nightpin/core';
import { insertSession } from '../../src/db/repositories/account/session.repository';
import { SESSION_IDLE_TIMEOUT_MS } from '../../src/services/account/accountLimits';
import { generateToken, hashToken } from '../../src/services/account/credentials';

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

/** Inserts an account and a session, without the two slow hashes of a sign-in. */
export async function insertMember(db, values = {}, now = new Date()) {
  const email = createEmailAddress();
  const token = generateToken();
  const { id } = await db
    .insertInto('users')
    .values({ address: email, ...values })
    .returning('id')
    .executeTakeFirstOrThrow();
  const expiresAt = addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS);
  await insertSession(db, { tokenHash: hashToken(token), userId: id, expiresAt });
  return { id, email, token };
}
