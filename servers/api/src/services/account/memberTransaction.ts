import { ApiError } from '@nightpin/core';
import pg from 'pg';
import type { Database } from '../../db/database';
import { lockUser, type UserRow } from '../../db/repositories/account/user.repository';
import { createUnauthorizedError, type Viewer } from './viewer';

type MemberWork<Result> = (transaction: Database, member: UserRow) => Promise<Result>;

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPTS = 3;

/**
 * Runs `work` while holding the viewer's row lock. One member's writes therefore run one at a time
 * in all processes, and none can follow the deletion of the account.
 */
export async function runMemberTransaction<Result>(
  db: Database,
  viewer: Viewer,
  work: MemberWork<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute(async transaction => {
        const member = await lockUser(transaction, viewer.id);
        if (!member) throw createUnauthorizedError();
        return work(transaction, member);
      });
    } catch (error) {
      // Blocks and cascading deletes lock other members' rows in no fixed order.
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
      if (!isDeadlock || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

export function assertNotSuspended(member: UserRow): void {
  if (member.suspendedAt !== null) {
    throw new ApiError('forbidden', 'Your account is suspended, so you cannot post or report.');
  }
}

/** A member transaction for a write that others can see, which a suspended member may not make. */
export function runAuthorTransaction<Result>(
  db: Database,
  viewer: Viewer,
  work: MemberWork<Result>,
): Promise<Result> {
  return runMemberTransaction(db, viewer, (transaction, member) => {
    assertNotSuspended(member);
    return work(transaction, member);
  });
}

export async function lockOtherMember(transaction: Database, userId: string): Promise<UserRow> {
  const member = await lockUser(transaction, userId);
  if (!member) throw new ApiError('not_found', 'This member no longer has an account.');
  return member;
}
