import { type Static, type TString, Type } from 'typebox';
import { ITEM_TYPES, TARGET_TYPES } from '../constants';
import { TEXT_LIMITS, type TextField } from '../rules/text';
import { Nullable, PageOf, StringEnum } from './builders';
import {
  CursorSchema,
  IdParamsSchema,
  IdSchema,
  ImageWidthQuerySchema,
  MediaPathSchema,
  NoContentSchema,
  TimestampSchema,
} from './common.schemas';

/** The length is checked by `checkTextLength` after trimming, which JSON Schema cannot express. */
export function UserText(field: TextField): TString {
  const { min, max } = TEXT_LIMITS[field];
  return Type.String({ description: `${min} to ${max} code points after trimming` });
}

const TargetSchema = Type.Object({
  targetType: StringEnum(TARGET_TYPES),
  targetId: IdSchema,
});
export type Target = Static<typeof TargetSchema>;

export const AuthorSchema = Type.Object({
  id: IdSchema,
  displayName: Type.String(),
  avatarUrl: Nullable(MediaPathSchema),
});
export type Author = Static<typeof AuthorSchema>;

const authoredFields = {
  id: IdSchema,
  authorId: IdSchema,
  author: AuthorSchema,
  status: StringEnum(['published', 'hidden']),
  createdAt: TimestampSchema,
};

const StarRatingSchema = Type.Integer({ minimum: 1, maximum: 5 });

const ReviewSchema = Type.Object({
  ...authoredFields,
  ...TargetSchema.properties,
  rating: StarRatingSchema,
  title: Type.String(),
  body: Type.String(),
  editedAt: Nullable(TimestampSchema),
  commentCount: Type.Integer(),
});
export type Review = Static<typeof ReviewSchema>;

const PhotoSchema = Type.Object({
  ...authoredFields,
  ...TargetSchema.properties,
  fileId: Type.String(),
  url: MediaPathSchema,
  width: Type.Integer(),
  height: Type.Integer(),
  caption: Nullable(Type.String()),
});
export type Photo = Static<typeof PhotoSchema>;

const CommentSchema = Type.Object({
  ...authoredFields,
  reviewId: IdSchema,
  body: Type.String(),
  editedAt: Nullable(TimestampSchema),
});
export type Comment = Static<typeof CommentSchema>;

const NamedTargetSchema = Type.Object({ ...TargetSchema.properties, name: Type.String() });
export type NamedTarget = Static<typeof NamedTargetSchema>;

/** A review, photo or comment shown away from the hotel, city or place that it belongs to. */
export type ContentItem = { target: NamedTarget } & (
  | { itemType: 'review'; review: Review }
  | { itemType: 'photo'; photo: Photo }
  | { itemType: 'comment'; comment: Comment }
);

// One object instead of a union, because the reply serializer would validate each branch in turn.
export const ContentItemSchema = Type.Unsafe<ContentItem>(
  Type.Object({
    itemType: StringEnum(ITEM_TYPES, { description: 'Names the property that holds the item' }),
    target: NamedTargetSchema,
    review: Type.Optional(ReviewSchema),
    photo: Type.Optional(PhotoSchema),
    comment: Type.Optional(CommentSchema),
  }),
);

export const CommunityRatingSchema = Type.Object({
  avgRating: Nullable(Type.Number({ description: 'Null without published reviews' })),
  ratingCount: Type.Integer(),
});
export type CommunityRating = Static<typeof CommunityRatingSchema>;

/** What a detail screen shows first of a target's community content. */
export const CommunityOverviewSchema = Type.Object({
  ...CommunityRatingSchema.properties,
  ratingBreakdown: Type.Array(Type.Integer(), { description: 'Review counts for ratings 1 to 5' }),
  reviews: PageOf(ReviewSchema),
  photos: PageOf(PhotoSchema),
  myReview: Nullable(ReviewSchema),
});
export type CommunityOverview = Static<typeof CommunityOverviewSchema>;

const tags = ['Community'];
const TargetPageQuerySchema = Type.Object({ ...TargetSchema.properties, cursor: CursorSchema });

export const listReviewsSchema = {
  tags,
  summary: 'List the reviews of a hotel, city or place, newest first',
  querystring: TargetPageQuerySchema,
  response: { 200: PageOf(ReviewSchema) },
};

export const saveReviewSchema = {
  tags,
  summary: 'Write a review; a second one for the same target edits the first',
  body: Type.Object({
    ...TargetSchema.properties,
    rating: StarRatingSchema,
    title: Type.Optional(Nullable(UserText('reviewTitle'))),
    body: UserText('reviewBody'),
  }),
  response: { 200: ReviewSchema },
};
export type ReviewInput = Static<typeof saveReviewSchema.body>;

export const deleteReviewSchema = {
  tags,
  summary: 'Delete your review',
  params: IdParamsSchema,
  response: { 204: NoContentSchema },
};

export const listPhotosSchema = {
  tags,
  summary: "List travellers' photos of a hotel, city or place, newest first",
  querystring: TargetPageQuerySchema,
  response: { 200: PageOf(PhotoSchema) },
};

export const ImageFileSchema = Type.Unsafe<Uint8Array>({
  contentMediaType: 'application/octet-stream',
  description: 'A JPEG or PNG file',
});

const UPLOAD_ID_PATTERN = '^[A-Za-z0-9_-]{8,64}$';

const PhotoFieldsSchema = Type.Object({
  ...TargetSchema.properties,
  caption: Type.Optional(UserText('caption')),
  uploadId: Type.Optional(
    Type.String({
      pattern: UPLOAD_ID_PATTERN,
      description: 'A retry with the same value returns the first photo',
    }),
  ),
});
export type PhotoFields = Static<typeof PhotoFieldsSchema>;

export const uploadPhotoSchema = {
  tags,
  summary: 'Upload a JPEG or PNG photo',
  consumes: ['multipart/form-data'],
  body: Type.Object({ ...PhotoFieldsSchema.properties, file: ImageFileSchema }),
  response: { 201: PhotoSchema },
};

export const getPhotoImageSchema = {
  tags,
  summary: "Get a traveller's photo as a JPEG; a hidden one only as its author or a moderator",
  params: Type.Object({ fileId: Type.String() }),
  querystring: ImageWidthQuerySchema,
};

export const updatePhotoSchema = {
  tags,
  summary: 'Change the caption of your photo',
  params: IdParamsSchema,
  body: Type.Object({ caption: Nullable(UserText('caption')) }),
  response: { 200: PhotoSchema },
};

export const deletePhotoSchema = { ...deleteReviewSchema, summary: 'Delete your photo' };

export const listCommentsSchema = {
  tags,
  summary: 'List the comments under a review, oldest first',
  querystring: Type.Object({ reviewId: IdSchema, cursor: CursorSchema }),
  response: { 200: PageOf(CommentSchema) },
};

export const createCommentSchema = {
  tags,
  summary: 'Comment on a review',
  body: Type.Object({
    reviewId: IdSchema,
    body: UserText('commentBody'),
    uploadId: Type.Optional(
      Type.String({
        pattern: UPLOAD_ID_PATTERN,
        description: 'A retry with the same value returns the first comment',
      }),
    ),
  }),
  response: { 201: CommentSchema },
};
export type CommentInput = Static<typeof createCommentSchema.body>;

export const updateCommentSchema = {
  tags,
  summary: 'Edit your comment',
  params: IdParamsSchema,
  body: Type.Object({ body: UserText('commentBody') }),
  response: { 200: CommentSchema },
};

export const deleteCommentSchema = { ...deleteReviewSchema, summary: 'Delete your comment' };
