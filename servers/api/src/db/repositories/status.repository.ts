import { type NotNull, sql } from 'kysely';
import type { Database } from '../database';

export async function pingDatabase(db: Database): Promise<void> {
  await sql`select 1`.execute(db);
}

export async function listSourceCredits(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom('sources')
    .select('credit')
    .distinct()
    .where('credit', 'is not', null)
    .orderBy('credit')
    .$narrowType<{ credit: NotNull }>()
    .execute();
  return rows.map(row => row.credit);
}
