import type { Database } from '../../database';

export async function replaceCode(
  db: Database,
  code: { address: string; codeHash: Buffer; expiresAt: Date },
): Promise<void> {
  await db
    .insertInto('signInCodes')
    .values(code)
    .onConflict(conflict => conflict.column('address').doUpdateSet({ ...code, attemptCount: 0 }))
    .execute();
}

/**
 * Counts an attempt before it is checked, so that parallel guesses cannot exceed `maxAttempts`.
 * Returns false if `address` has no unexpired code with an attempt left.
 */
export async function claimCodeAttempt(
  db: Database,
  { address, maxAttempts, now }: { address: string; maxAttempts: number; now: Date },
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('signInCodes')
    .set(eb => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('address', '=', address)
    .where('attemptCount', '<', maxAttempts)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Returns false if `codeHash` is not that of the address's current code. */
export async function deleteCode(
  db: Database,
  address: string,
  codeHash: Buffer,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where('address', '=', address)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
