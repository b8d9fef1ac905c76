import type { Target } from '@nightpin/core';

interface AuthoredRow extends Target {
  id: string;
  authorId: string;
  displayName: string | null;
  avatarFileId: string | null;
  status: 'published' | 'hidden';
  createdAt: string;
  editedAt: string | null;
  body: string;
}

export interface ReviewRow extends AuthoredRow {
  itemType: 'review';
  rating: number;
  title: string;
  commentCount: number;
}

export interface PhotoRow extends AuthoredRow {
  itemType: 'photo';
  fileId: string;
  width: number;
  height: number;
}

export interface CommentRow extends AuthoredRow {
  itemType: 'comment';
  reviewId: string;
}

export type ContentRow = ReviewRow | PhotoRow | CommentRow;
export type ContentRowOf<Type> = Extract<ContentRow, { itemType: Type }>;
export type NamedContentRow = ContentRow & { targetName: string };

function formatTimestamp(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

// Below, `viewerId` is an SQL expression that gives the viewer's id, or null for a guest.

/** The condition under which the row `alias` of `content_items` is listed. */
export function matchVisibleItems(alias: string, viewerId: string): string {
  return `
    (${alias}.status = 'published' or (${alias}.status = 'hidden' and ${alias}.author_id = ${viewerId}))
    and ${alias}.author_id not in (select blocked_id from blocks where blocker_id = ${viewerId})`;
}

/** Selects a `ContentRow` from `item` and `author`. Ids and times are text, so JSON preserves them. */
export function listContentColumns(viewerId: string): string {
  return `
    item.id::text, item.item_type as "itemType", item.status,
    item.target_type as "targetType", item.target_id::text as "targetId",
    item.author_id::text as "authorId",
    author.display_name as "displayName", author.avatar_file_id as "avatarFileId",
    ${formatTimestamp('item.created_at')} as "createdAt",
    ${formatTimestamp('item.edited_at')} as "editedAt",
    item.body, item.title, item.rating, item.review_id::text as "reviewId",
    item.file_id as "fileId", item.width, item.height,
    (select count(*)::integer from content_items comment
     where comment.review_id = item.id and ${matchVisibleItems('comment', viewerId)}) as "commentCount"`;
}

export function listNamedContentColumns(viewerId: string): string {
  return `${listContentColumns(viewerId)},
    (select name from content_targets target
     where target.target_type = item.target_type and target.target_id = item.target_id) as "targetName"`;
}

export const CONTENT_TABLES = 'content_items item join users author on author.id = item.author_id';
