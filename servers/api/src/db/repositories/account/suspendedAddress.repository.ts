import type { Database } from '../../database';

export async function insertSuspendedAddress(
  db: Database,
  suspension: { addressHash: Buffer; expiresAt: Date },
): Promise<void> {
  await db
    .insertInto('suspendedAddresses')
    .values(suspension)
    .onConflict(conflict => conflict.column('addressHash').doUpdateSet(suspension))
    .execute();
}

/** Returns false if `addressHash` has no unexpired row. */
export async function deleteSuspendedAddress(
  db: Database,
  addressHash: Buffer,
  now: Date,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('suspendedAddresses')
    .where('addressHash', '=', addressHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
