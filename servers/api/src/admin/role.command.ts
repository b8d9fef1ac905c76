import { ApiError, type Role } from '@nightpin/core';
import { migrateDatabase } from '../db/migrate';
import { updateUserRole } from '../db/repositories/account/user.repository';
import { OperatorError } from '../operatorError';
import { parseAddress } from '../services/account/address';
import { runWithDatabase } from './runWithDatabase';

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
  const hasAccount = await runWithDatabase(async ({ db }) => {
    await migrateDatabase(db);
    return updateUserRole(db, address, role);
  });
  if (!hasAccount) {
    throw new OperatorError(
      `No account has the address ${address}. Its owner must sign in once first.`,
    );
  }
  console.log(`${address} is now a ${role}.`);
}
