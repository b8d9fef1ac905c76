import { createHash } from 'node:crypto';
import { addMilliseconds, ApiError } from '@nightpin/core';
import type { Database } from '../../db/database';
import {
  countQuotaUsages,
  insertQuotaUsage,
  lockQuota,
} from '../../db/repositories/account/quota.repository';
import type { Quota } from './accountLimits';

function hashKey(quota: Quota, subject: string): Buffer {
  return createHash('sha256').update(`${quota.name}:${subject}`).digest();
}

export async function assertQuotaAvailable(
  db: Database,
  quota: Quota,
  subject: string,
  now: Date,
): Promise<void> {
  const usageCount = await countQuotaUsages(db, hashKey(quota, subject), now);
  if (usageCount >= quota.limit) throw new ApiError('too_many_requests', quota.refusalMessage);
}

/** The usage counts only if `transaction` commits. */
export async function consumeQuota(
  transaction: Database,
  quota: Quota,
  subject: string,
  now: Date,
): Promise<{ id: string }> {
  const keyHash = hashKey(quota, subject);
  await lockQuota(transaction, keyHash);
  await assertQuotaAvailable(transaction, quota, subject, now);
  return insertQuotaUsage(transaction, {
    keyHash,
    expiresAt: addMilliseconds(now, quota.windowMs),
  });
}
