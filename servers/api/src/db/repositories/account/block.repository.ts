import type { Database } from '../../database';
import { type RowRange, selectNewestFirst } from '../../keyset';
import type { AuthorRow } from './user.repository';

export function listBlockedUsers(
  db: Database,
  blockerId: string,
  range: RowRange,
): Promise<(AuthorRow & { blockedAt: Date })[]> {
  const query = db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select(['id', 'displayName', 'avatarFileId', 'blocks.createdAt as blockedAt'])
    .where('blockerId', '=', blockerId);
  return selectNewestFirst(query, { timestamp: 'blocks.createdAt', id: 'blockedId' }, range);
}

export async function insertBlock(
  db: Database,
  block: { blockerId: string; blockedId: string; createdAt: Date },
): Promise<void> {
  await db
    .insertInto('blocks')
    .values(block)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}
