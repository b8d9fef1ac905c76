import type { Target } from '@nightpin/core';
import type { CommonItemFields } from '../../world/community/community.types';
import type { CallContext } from '../call.types';
import { requireAuthor } from '../guards';
import { requireTarget } from '../queries/content';
import { generateId } from '../store';

/** Starts a new item by the caller. Refuses guests, suspended members and unknown targets. */
export function createItemFields(context: CallContext, target: Target): CommonItemFields {
  return {
    id: generateId(context.store),
    authorId: requireAuthor(context).id,
    targetType: target.targetType,
    targetId: target.targetId,
    cityId: requireTarget(context.store, target).cityId,
    status: 'published',
    createdAt: context.now,
    editedAt: null,
    firstReportedAt: null,
  };
}
