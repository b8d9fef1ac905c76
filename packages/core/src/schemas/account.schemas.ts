import { type Static, Type } from 'typebox';
import { INTERESTS, ROLES } from '../constants';
import { PageOf, StringEnum } from './builders';
import {
  CursorSchema,
  DisplayCurrencySchema,
  IdSchema,
  NoContentSchema,
  PageQuerySchema,
  TimestampSchema,
} from './common.schemas';
import {
  AuthorSchema,
  ContentItemSchema,
  getPhotoImageSchema,
  ImageFileSchema,
  UserText,
} from './community.schemas';
import { HotelSummarySchema } from './hotel.schemas';

const InterestsSchema = Type.Array(StringEnum(INTERESTS), {
  uniqueItems: true,
  maxItems: INTERESTS.length,
});

export const UserSchema = Type.Object({
  ...AuthorSchema.properties,
  interests: InterestsSchema,
  role: StringEnum(ROLES),
  needsDisplayName: Type.Boolean({ description: 'True until the member has chosen a name' }),
  suspended: Type.Boolean(),
  createdAt: TimestampSchema,
});
export type User = Static<typeof UserSchema>;

const FavouriteSchema = Type.Object({
  hotelId: IdSchema,
  addedAt: TimestampSchema,
  hotel: HotelSummarySchema,
});
export type Favourite = Static<typeof FavouriteSchema>;

export type SignInAddress = { email: string } | { phone: string };

const tags = ['Account'];
const noContent = { 204: NoContentSchema };
const addressFields = {
  email: Type.Optional(Type.String({ maxLength: 254 })),
  phone: Type.Optional(Type.String({ maxLength: 32, description: 'With its country code' })),
};

export const requestCodeSchema = {
  tags,
  summary: 'Send a sign-in code to an email address or a phone number',
  body: Type.Object(addressFields),
  response: { 204: NoContentSchema },
};

const SessionSchema = Type.Object({ token: Type.String(), user: UserSchema });
export type Session = Static<typeof SessionSchema>;

export const createSessionSchema = {
  tags,
  summary: 'Sign in with a code; the first sign-in creates the account',
  body: Type.Object({ ...addressFields, code: Type.String({ maxLength: 32 }) }),
  response: { 200: SessionSchema },
};

export const deleteSessionSchema = { tags, summary: 'Sign out', response: noContent };

export const getMeSchema = { tags, summary: 'Get your account', response: { 200: UserSchema } };

export const updateMeSchema = {
  ...getMeSchema,
  summary: 'Change your display name or interests',
  body: Type.Object({
    displayName: Type.Optional(UserText('displayName')),
    interests: Type.Optional(InterestsSchema),
  }),
};
export type ProfileChanges = Static<typeof updateMeSchema.body>;

export const deleteMeSchema = {
  tags,
  summary: 'Delete your account and all its content',
  response: noContent,
};

export const uploadAvatarSchema = {
  ...getMeSchema,
  summary: 'Set your avatar',
  consumes: ['multipart/form-data'],
  body: Type.Object({ file: ImageFileSchema }),
};

export const getAvatarImageSchema = {
  ...getPhotoImageSchema,
  tags,
  summary: "Get a member's avatar as a JPEG",
};

export const deleteAvatarSchema = { ...getMeSchema, summary: 'Remove your avatar' };

export const listMyContentSchema = {
  tags,
  summary: 'List your reviews, photos and comments, newest first',
  querystring: PageQuerySchema,
  response: { 200: PageOf(ContentItemSchema) },
};

export const listFavouritesSchema = {
  tags,
  summary: 'List your favourite hotels, newest first',
  querystring: Type.Object({ currency: DisplayCurrencySchema, cursor: CursorSchema }),
  response: { 200: PageOf(FavouriteSchema) },
};

export const addFavouriteSchema = {
  tags,
  summary: 'Save a hotel',
  params: Type.Object({ hotelId: IdSchema }),
  response: noContent,
};

export const removeFavouriteSchema = { ...addFavouriteSchema, summary: 'Remove a saved hotel' };

export const listBlockedMembersSchema = {
  tags,
  summary: 'List the members whom you have blocked',
  querystring: PageQuerySchema,
  response: { 200: PageOf(AuthorSchema) },
};

export const blockMemberSchema = {
  tags,
  summary: "Stop seeing a member's content",
  params: Type.Object({ userId: IdSchema }),
  response: noContent,
};

export const unblockMemberSchema = { ...blockMemberSchema, summary: 'Unblock a member' };
