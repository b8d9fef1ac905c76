import type { Interest, Role, Target } from '@nightpin/core';

export interface MemberRecord {
  id: string;
  /** A lower-case email address or an E.164 phone number. */
  address: string;
  displayName: string | null;
  avatarFileId: string | null;
  interests: Interest[];
  role: Role;
  createdAt: Date;
}

interface ItemFields extends Target {
  id: string;
  authorId: string;
  cityId: string | null;
  status: 'published' | 'hidden';
  createdAt: Date;
  editedAt: Date | null;
  /** Set while the item has open reports. */
  firstReportedAt: Date | null;
  /** The text of a review or comment, or the caption of a photo. */
  body: string;
}

export interface ReviewRecord extends ItemFields {
  itemType: 'review';
  rating: number;
  title: string;
}

export interface PhotoRecord extends ItemFields {
  itemType: 'photo';
  fileId: string;
  width: number;
  height: number;
}

export interface CommentRecord extends ItemFields {
  itemType: 'comment';
  reviewId: string;
}

export type ItemRecord = ReviewRecord | PhotoRecord | CommentRecord;
export type CommonItemFields = Omit<ItemFields, 'body'>;

export interface ReportRecord {
  itemId: string;
  reporterId: string;
  reason: string;
  state: 'open' | 'resolved';
}
