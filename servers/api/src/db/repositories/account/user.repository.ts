import type { Role } from '@nightpin/core';
import { type Selectable, sql, type Updateable } from 'kysely';
import type { Database } from '../../database';
import { type RowRange, selectNewestFirst } from '../../keyset';
import type { UsersTable } from '../../tables/community.tables';

export type UserRow = Selectable<UsersTable>;
export type AuthorRow = Pick<UserRow, 'id' | 'displayName' | 'avatarFileId'>;

export function findUser(db: Database, id: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Other members' rows can still reference the locked row. */
export function lockUser(db: Database, id: string): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function findOrCreateUser(db: Database, address: string, now: Date): Promise<UserRow> {
  return db
    .insertInto('users')
    .values({ address, createdAt: now })
    .onConflict(conflict => conflict.column('address').doUpdateSet({ address }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateUser(
  db: Database,
  id: string,
  changes: Updateable<UsersTable>,
): Promise<UserRow> {
  return db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns false if no account has `address`. */
export async function updateUserRole(db: Database, address: string, role: Role): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ role })
    .where('address', '=', address)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Cascades to the user's sessions, favourites, blocks and content. */
export async function deleteUser(db: Database, id: string): Promise<void> {
  // One at a time, because the cascades of members who commented on each other would deadlock.
  await sql`select pg_advisory_xact_lock(hashtext('delete_user'))`.execute(db);
  await db.deleteFrom('users').where('id', '=', id).execute();
}

export function listSuspendedUsers(
  db: Database,
  range: RowRange,
): Promise<(AuthorRow & { suspendedAt: Date })[]> {
  const query = db
    .selectFrom('users')
    .select(['id', 'displayName', 'avatarFileId', 'suspendedAt'])
    .where('suspendedAt', 'is not', null)
    .$narrowType<{ suspendedAt: Date }>();
  return selectNewestFirst(query, { timestamp: 'suspendedAt', id: 'id' }, range);
}

export async function isAvatarFile(db: Database, fileId: string): Promise<boolean> {
  const owner = await db
    .selectFrom('users')
    .select('id')
    .where('avatarFileId', '=', fileId)
    .executeTakeFirst();
  return owner !== undefined;
}
