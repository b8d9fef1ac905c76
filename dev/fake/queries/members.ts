import type { SortKey } from '@nightpin/api/db/keyset';
import { mapAuthor, mapUser } from '@nightpin/api/services/account/user.mapper';
import type { Author, Page, User } from '@nightpin/core';
import type { Cursor } from '@nightpin/shared/services/api.types';
import type { MemberRecord } from '../../world/community/community.types';
import { requireRecord } from '../guards';
import type { Store } from '../store';
import { selectPage } from './pages';

export function toUser(store: Store, member: MemberRecord): User {
  return mapUser({ ...member, suspendedAt: store.suspensionTimes.get(member.id) ?? null });
}

/** Each entry holds a member's id and the time at which they were added to the list. */
export function selectAuthors(store: Store, entries: SortKey[], cursor: Cursor): Page<Author> {
  return selectPage(entries, {
    cursor,
    order: 'newestFirst',
    getSortKey: entry => entry,
    mapRow: ({ id }) => mapAuthor(requireRecord(store.members, id, 'member')),
  });
}
