import type { Comment, ContentItem, Page, Photo, Review, Target } from '@nightpin/core';
import {
  listCityContentRows,
  listCommentRows,
  listOwnContentRows,
  listPhotoRows,
  type ListRequest,
  listReviewRows,
} from '../../db/repositories/community/contentList.repository';
import type { Dependencies } from '../../dependencies';
import type { Viewer } from '../account/viewer';
import { getRowRange } from '../paging';
import { mapComment, mapContentItem, mapPhoto, mapReview } from './content.mapper';
import { getTarget } from './contentAccess';
import { createContentPage } from './contentPage';

type ListItems<Parent, Item> = (
  viewer: Viewer | null,
  parent: Parent,
  cursor?: string,
) => Promise<Page<Item>>;

/** A list has the published items and the viewer's own hidden ones, without blocked authors'. */
export interface ContentListService {
  listReviews: ListItems<Target, Review>;
  listPhotos: ListItems<Target, Photo>;
  listComments: ListItems<string, Comment>;
  listCityActivity: ListItems<string, ContentItem>;
  listOwnContent: (viewer: Viewer, cursor?: string) => Promise<Page<ContentItem>>;
}

function createListRequest(viewer: Viewer | null, cursor: string | undefined): ListRequest {
  return { viewerId: viewer?.id ?? null, ...getRowRange(cursor) };
}

export function createContentListService({
  db,
  pool,
}: Pick<Dependencies, 'db' | 'pool'>): ContentListService {
  return {
    async listReviews(viewer, target, cursor) {
      const request = createListRequest(viewer, cursor);
      return createContentPage(await listReviewRows(pool, target, request), request, mapReview);
    },

    async listPhotos(viewer, target, cursor) {
      const request = createListRequest(viewer, cursor);
      return createContentPage(await listPhotoRows(pool, target, request), request, mapPhoto);
    },

    async listComments(viewer, reviewId, cursor) {
      const request = createListRequest(viewer, cursor);
      return createContentPage(await listCommentRows(pool, reviewId, request), request, mapComment);
    },

    async listCityActivity(viewer, cityId, cursor) {
      const request = createListRequest(viewer, cursor);
      const rows = await listCityContentRows(pool, cityId, request);
      if (rows.length === 0) await getTarget(db, { targetType: 'city', targetId: cityId });
      return createContentPage(rows, request, mapContentItem);
    },

    async listOwnContent(viewer, cursor) {
      const request = createListRequest(viewer, cursor);
      return createContentPage(await listOwnContentRows(pool, request), request, mapContentItem);
    },
  };
}
