import type {
  Author,
  Comment,
  ContentItem,
  ModerationEntry,
  Page,
  Photo,
  Review,
  Target,
} from '@nightpin/core';
import type { Cursor } from '../../services/api.types';
import { baseQueries, CURSOR_PAGING } from './baseQueries';

/** A detail record holds the first page, so these lists continue from its cursor. */
interface LaterPagesRequest {
  target: Target;
  firstCursor: Cursor;
}

/** Private lists are keyed by account, so that one member never sees another's cached pages. */
interface PrivateListRequest {
  userId: string;
}

export const {
  useListReviewsInfiniteQuery,
  useListPhotosInfiniteQuery,
  useListCommentsInfiniteQuery,
  useListCityActivityInfiniteQuery,
  useListMyContentInfiniteQuery,
  useListBlockedMembersInfiniteQuery,
  useListModerationQueueInfiniteQuery,
  useListSuspendedMembersInfiniteQuery,
} = baseQueries.injectEndpoints({
  endpoints: build => ({
    listReviews: build.infiniteQuery<Page<Review>, LaterPagesRequest, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: page => api =>
        api.listReviews(page.queryArg.target, page.pageParam ?? page.queryArg.firstCursor),
      providesTags: ['Content'],
    }),
    listPhotos: build.infiniteQuery<Page<Photo>, LaterPagesRequest, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: page => api =>
        api.listPhotos(page.queryArg.target, page.pageParam ?? page.queryArg.firstCursor),
      providesTags: ['Content'],
    }),
    listComments: build.infiniteQuery<Page<Comment>, { reviewId: string }, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: page => api => api.listComments(page.queryArg.reviewId, page.pageParam),
      providesTags: ['Content'],
    }),
    listCityActivity: build.infiniteQuery<Page<ContentItem>, { cityId: string }, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: page => api => api.listCityActivity(page.queryArg.cityId, page.pageParam),
      providesTags: ['Content'],
    }),
    listMyContent: build.infiniteQuery<Page<ContentItem>, PrivateListRequest, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: page => api => api.listMyContent(page.pageParam),
      providesTags: ['Content'],
    }),
    listBlockedMembers: build.infiniteQuery<Page<Author>, PrivateListRequest, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: page => api => api.listBlockedMembers(page.pageParam),
      providesTags: ['Content'],
    }),
    listModerationQueue: build.infiniteQuery<Page<ModerationEntry>, undefined, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: page => api => api.listModerationQueue(page.pageParam),
      providesTags: ['Content'],
    }),
    listSuspendedMembers: build.infiniteQuery<Page<Author>, undefined, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: page => api => api.listSuspendedMembers(page.pageParam),
      providesTags: ['Content'],
    }),
  }),
});
