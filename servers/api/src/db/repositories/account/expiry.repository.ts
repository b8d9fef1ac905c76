import type { Database } from '../../database';

const EXPIRING_TABLES = ['signInCodes', 'sessions', 'quotaUsages', 'suspendedAddresses'] as const;

export async function deleteExpiredRows(db: Database, now: Date): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}
