import { ApiError, type Role } from '@nightpin/core';
import { loadPartialSettings } from '../config/settings';
import { connectDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { updateUserRole } from '../db/repositories/account/user.repository';
import { OperatorError } from '../operatorError';
import { parseAddress } from '../services/account/address';

function parseAddressArgument(text: string): string {
  try {
    return parseAddress(text.includes('@') ? { email: text } : { phone: text }).value;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    throw new OperatorError(
      `${text} is not an email address or a phone number with a country code.`,
    );
  }
}

export async function runRoleCommand(addressText: string, role: Role): Promise<void> {
  const address = parseAddressArgument(addressText);
  const { DATABASE_URL } = loadPartialSettings(process.env, ['DATABASE_URL']);
  const { db } = await connectDatabase(DATABASE_URL);
  try {
    await migrateDatabase(db);
    if (!(await updateUserRole(db, address, role))) {
      throw new OperatorError(
        `No account has the address ${address}. Its owner must sign in once first.`,
      );
    }
  } finally {
    await db.destroy();
  }
  console.log(`${address} is now a ${role}.`);
}
