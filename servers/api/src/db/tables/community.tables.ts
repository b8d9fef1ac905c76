import type { Interest, ItemType, Role, TargetType } from '@nightpin/core';
import type { Generated } from 'kysely';

type ItemStatus = 'published' | 'hidden' | 'deleted';

interface TargetColumns {
  targetType: TargetType;
  targetId: string;
}

export interface UsersTable {
  id: Generated<string>;
  address: string;
  displayName: string | null;
  avatarFileId: string | null;
  interests: Generated<Interest[]>;
  role: Generated<Role>;
  suspendedAt: Date | null;
  createdAt: Generated<Date>;
}

export interface ContentItemsTable extends TargetColumns {
  id: Generated<string>;
  itemType: ItemType;
  authorId: string;
  cityId: string | null;
  status: Generated<ItemStatus>;
  statusBeforeDecision: ItemStatus | null;
  createdAt: Generated<Date>;
  editedAt: Date | null;
  firstReportedAt: Date | null;
  body: Generated<string>;
  title: Generated<string>;
  rating: number | null;
  reviewId: string | null;
  fileId: string | null;
  width: number | null;
  height: number | null;
  uploadId: string | null;
}

interface ReportsTable {
  id: Generated<string>;
  itemId: string;
  reporterId: string | null;
  reason: string;
  state: Generated<'open' | 'resolved'>;
}

interface SignInCodesTable {
  address: string;
  codeHash: Buffer;
  attemptCount: Generated<number>;
  expiresAt: Date;
}

export interface CommunityTables {
  users: UsersTable;
  signInCodes: SignInCodesTable;
  sessions: { tokenHash: Buffer; userId: string; expiresAt: Date };
  suspendedAddresses: { addressHash: Buffer; expiresAt: Date };
  quotaUsages: { id: Generated<string>; keyHash: Buffer; expiresAt: Date };
  favourites: { userId: string; hotelId: string; addedAt: Generated<Date> };
  blocks: { blockerId: string; blockedId: string; createdAt: Generated<Date> };
  detachedFiles: { fileId: string; expiresAt: Date };
  contentItems: ContentItemsTable;
  contentTargets: TargetColumns & { name: string; cityId: string | null };
  reports: ReportsTable;
  ratingSummaries: TargetColumns & { breakdown: number[]; changedIn: Generated<string> };
}
