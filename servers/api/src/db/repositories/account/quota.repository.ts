import { sql } from 'kysely';
import type { Database } from '../../database';

/** Makes transactions on the same key wait until this one ends, in every process. */
export async function lockQuota(db: Database, keyHash: Buffer): Promise<void> {
  await sql`select pg_advisory_xact_lock(${keyHash.readBigInt64BE()})`.execute(db);
}

export async function countQuotaUsages(db: Database, keyHash: Buffer, now: Date): Promise<number> {
  const { usageCount } = await db
    .selectFrom('quotaUsages')
    .select(eb => eb.fn.countAll().as('usageCount'))
    .where('keyHash', '=', keyHash)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  return Number(usageCount);
}

export function insertQuotaUsage(
  db: Database,
  usage: { keyHash: Buffer; expiresAt: Date },
): Promise<{ id: string }> {
  return db.insertInto('quotaUsages').values(usage).returning('id').executeTakeFirstOrThrow();
}

export async function deleteQuotaUsage(db: Database, id: string): Promise<void> {
  await db.deleteFrom('quotaUsages').where('id', '=', id).execute();
}
