import type { Role } from '@nightpin/core';
import type { Pool } from 'pg';
import type { Database } from '../../database';

interface SessionRow {
  userId: string;
  role: Role;
  expiresAt: Date;
}

export async function insertSession(
  db: Database,
  session: { tokenHash: Buffer; userId: string; expiresAt: Date },
): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

/** A prepared statement, because every signed-in request runs it. */
export async function findSession(pool: Pool, tokenHash: Buffer): Promise<SessionRow | undefined> {
  const { rows } = await pool.query<SessionRow>({
    name: 'find_session',
    text: `select user_id as "userId", role, expires_at as "expiresAt"
           from sessions join users on users.id = user_id
           where token_hash = $1`,
    values: [tokenHash],
  });
  return rows[0];
}

export async function extendSession(
  db: Database,
  tokenHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await db.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute();
}

export async function deleteSession(db: Database, tokenHash: Buffer): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}
