import { ApiError, type ItemType, type Target, type TargetType } from '@nightpin/core';
import type { Database } from '../../db/database';
import {
  findTarget,
  type ItemRecord,
  lockItem,
} from '../../db/repositories/community/contentItem.repository';
import type { Viewer } from '../account/viewer';

export function createNotFoundError(type: ItemType | TargetType): ApiError {
  return new ApiError('not_found', `This ${type} is no longer available.`);
}

export async function getTarget(
  db: Database,
  target: Target,
): Promise<Target & { cityId: string | null }> {
  const row = await findTarget(db, target);
  if (!row) throw createNotFoundError(target.targetType);
  return row;
}

export async function lockExistingItem(
  transaction: Database,
  itemType: ItemType,
  id: string,
): Promise<ItemRecord> {
  const item = await lockItem(transaction, id);
  if (item?.itemType !== itemType) throw createNotFoundError(itemType);
  return item;
}

/** Only its author may edit or delete an item; a moderator can only hide it. */
export async function lockOwnItem(
  transaction: Database,
  viewer: Viewer,
  itemType: ItemType,
  id: string,
): Promise<ItemRecord> {
  const item = await lockExistingItem(transaction, itemType, id);
  if (item.authorId !== viewer.id) {
    throw new ApiError('forbidden', `You can only change your own ${itemType}s.`);
  }
  return item;
}
