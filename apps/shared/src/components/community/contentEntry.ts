import type { Comment, ContentItem, Photo, Review } from '@nightpin/core';

/** A review, photo or comment, tagged with which it is. */
export type ContentEntry =
  | { itemType: 'review'; content: Review }
  | { itemType: 'photo'; content: Photo }
  | { itemType: 'comment'; content: Comment };

export function toContentEntry(item: ContentItem): ContentEntry {
  switch (item.itemType) {
    case 'review':
      return { itemType: 'review', content: item.review };
    case 'photo':
      return { itemType: 'photo', content: item.photo };
    case 'comment':
      return { itemType: 'comment', content: item.comment };
  }
}

export function getContentKey(item: ContentItem): string {
  return `${item.itemType}/${toContentEntry(item).content.id}`;
}
