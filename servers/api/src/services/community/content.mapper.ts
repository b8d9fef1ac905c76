import type { Comment, ContentItem, Photo, Review } from '@nightpin/core';
import type {
  CommentRow,
  ContentRow,
  NamedContentRow,
  PhotoRow,
  ReviewRow,
} from '../../db/repositories/community/contentRow';
import { mapAuthor } from '../account/user.mapper';

type AuthoredFields = Pick<Review, 'id' | 'authorId' | 'author' | 'status' | 'createdAt'>;

function mapAuthoredFields(row: ContentRow): AuthoredFields {
  const { id, authorId, displayName, avatarFileId, status, createdAt } = row;
  const author = mapAuthor({ id: authorId, displayName, avatarFileId });
  return { id, authorId, author, status, createdAt };
}

export function mapReview(row: ReviewRow): Review {
  const { targetType, targetId, rating, title, body, editedAt, commentCount } = row;
  return {
    targetType,
    targetId,
    rating,
    title,
    body,
    editedAt,
    commentCount,
    ...mapAuthoredFields(row),
  };
}

export function mapPhoto(row: PhotoRow): Photo {
  const { targetType, targetId, fileId, width, height } = row;
  const url = `/media/photos/${fileId}`;
  const caption = row.body === '' ? null : row.body;
  return { targetType, targetId, fileId, url, width, height, caption, ...mapAuthoredFields(row) };
}

export function mapComment(row: CommentRow): Comment {
  const { reviewId, body, editedAt } = row;
  return { reviewId, body, editedAt, ...mapAuthoredFields(row) };
}

export function mapContentItem(row: NamedContentRow): ContentItem {
  const target = { targetType: row.targetType, targetId: row.targetId, name: row.targetName };
  switch (row.itemType) {
    case 'review':
      return { itemType: 'review', target, review: mapReview(row) };
    case 'photo':
      return { itemType: 'photo', target, photo: mapPhoto(row) };
    case 'comment':
      return { itemType: 'comment', target, comment: mapComment(row) };
  }
}
