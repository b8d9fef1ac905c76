import type { Author, User } from '@nightpin/core';
import type { AuthorRow, UserRow } from '../../db/repositories/account/user.repository';

const DEFAULT_DISPLAY_NAME = 'Traveller';

export function mapAuthor({ id, displayName, avatarFileId }: AuthorRow): Author {
  return {
    id,
    displayName: displayName ?? DEFAULT_DISPLAY_NAME,
    avatarUrl: avatarFileId === null ? null : `/media/avatars/${avatarFileId}`,
  };
}

export function mapUser(row: UserRow): User {
  return {
    ...mapAuthor(row),
    interests: row.interests,
    role: row.role,
    needsDisplayName: row.displayName === null,
    suspended: row.suspendedAt !== null,
    createdAt: row.createdAt.toISOString(),
  };
}
