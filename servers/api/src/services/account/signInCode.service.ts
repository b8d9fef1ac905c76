import { addMilliseconds, ApiError, MINUTE_MS } from '@nightpin/core';
import { deleteQuotaUsage } from '../../db/repositories/account/quota.repository';
import { replaceCode } from '../../db/repositories/account/signInCode.repository';
import type { Dependencies } from '../../dependencies';
import { CODE_LIFETIME_MINUTES, CODES_PER_ADDRESS, CODES_PER_CLIENT } from './accountLimits';
import { type AddressFields, parseAddress } from './address';
import { type DeliveryDependencies, getCodeSender } from './codeDelivery';
import { generateCode, hashCode } from './credentials';
import { consumeQuota } from './quota';

export interface SignInCodeService {
  requestCode: (fields: AddressFields, clientIp: string) => Promise<void>;
}

export function createSignInCodeService(
  dependencies: Pick<Dependencies, 'db' | 'clock'> & DeliveryDependencies,
): SignInCodeService {
  const { db, clock } = dependencies;

  return {
    // It never reads the accounts, so neither its reply nor its timing reveals who has one.
    async requestCode(fields, clientIp) {
      const address = parseAddress(fields);
      const sendCode = getCodeSender(dependencies, address);
      const addressUsage = await db.transaction().execute(async transaction => {
        await consumeQuota(transaction, CODES_PER_CLIENT, clientIp, clock.getNow());
        return consumeQuota(transaction, CODES_PER_ADDRESS, address.value, clock.getNow());
      });

      const code = generateCode();
      const codeHash = await hashCode(code, address.value);
      try {
        await sendCode(code);
      } catch (cause) {
        // The code was not stored, so the refund allows no further guesses.
        await deleteQuotaUsage(db, addressUsage.id);
        throw new ApiError('unavailable', 'We could not send your code. Please try again.', {
          cause,
        });
      }
      const expiresAt = addMilliseconds(clock.getNow(), CODE_LIFETIME_MINUTES * MINUTE_MS);
      await replaceCode(db, { address: address.value, codeHash, expiresAt });
    },
  };
}
