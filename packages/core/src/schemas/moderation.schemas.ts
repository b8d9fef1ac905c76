import { type Static, Type } from 'typebox';
import { ITEM_TYPES } from '../constants';
import { PageOf, StringEnum } from './builders';
import {
  IdParamsSchema,
  IdSchema,
  NoContentSchema,
  PageQuerySchema,
  TimestampSchema,
} from './common.schemas';
import { AuthorSchema, ContentItemSchema, UserText } from './community.schemas';

const itemFields = { itemType: StringEnum(ITEM_TYPES), itemId: IdSchema };

const ModerationEntrySchema = Type.Object({
  id: IdSchema,
  ...itemFields,
  item: ContentItemSchema,
  reasons: Type.Array(Type.String()),
  reportCount: Type.Integer(),
  firstReportedAt: TimestampSchema,
  authorSuspended: Type.Boolean(),
});
export type ModerationEntry = Static<typeof ModerationEntrySchema>;

const tags = ['Moderation'];
const noContent = { 204: NoContentSchema };

export const createReportSchema = {
  tags,
  summary: 'Report a review, photo or comment',
  body: Type.Object({ ...itemFields, reason: UserText('reportReason') }),
  response: noContent,
};
export type ReportInput = Static<typeof createReportSchema.body>;

export const listModerationQueueSchema = {
  tags,
  summary: 'List the items with open reports, oldest first',
  querystring: PageQuerySchema,
  response: { 200: PageOf(ModerationEntrySchema) },
};

export const hideReportedItemSchema = {
  tags,
  summary: 'Hide an item and resolve its reports',
  params: IdParamsSchema,
  response: noContent,
};

export const dismissReportsSchema = {
  ...hideReportedItemSchema,
  summary: 'Restore an item and resolve its reports',
};

export const reopenReportsSchema = {
  ...hideReportedItemSchema,
  summary: 'Undo Hide or Dismiss',
  description: 'The body repeats two fields of the queue entry that is to be restored.',
  body: Type.Object({
    reportCount: Type.Integer({ minimum: 1, maximum: Number.MAX_SAFE_INTEGER }),
    firstReportedAt: TimestampSchema,
  }),
};
export type ReopenInput = Static<typeof reopenReportsSchema.body>;

export const listSuspendedMembersSchema = {
  tags,
  summary: 'List suspended members',
  querystring: PageQuerySchema,
  response: { 200: PageOf(AuthorSchema) },
};

export const suspendMemberSchema = {
  tags,
  summary: 'Stop a member from posting and reporting',
  params: Type.Object({ userId: IdSchema }),
  response: noContent,
};

export const reinstateMemberSchema = { ...suspendMemberSchema, summary: 'End a suspension' };
