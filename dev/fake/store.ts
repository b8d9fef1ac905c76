import type { ItemType } from '@nightpin/core';
import type { ItemRecord, ReviewRecord } from '../world/community/community.types';
import { SAMPLE_EXCHANGE_RATES } from '../world/geography/exchangeRates';
import type { FakeWorld } from './fakeWorld.types';

/** The fake's counterpart of the database. */
export interface Store extends FakeWorld {
  lastId: number;
  signInCodes: Map<string, { code: string; attemptCount: number; expiresAt: Date }>;
  sessions: Map<string, { userId: string; expiresAt: Date }>;
  quotaUsages: { key: string; expiresAt: Date }[];
  favourites: { userId: string; hotelId: string; addedAt: Date }[];
  blocks: { blockerId: string; blockedId: string; createdAt: Date }[];
  suspensionTimes: Map<string, Date>;
  /** The addresses of accounts that were deleted while suspended. */
  suspendedAddresses: Map<string, { expiresAt: Date }>;
  /** Reviews that their authors deleted while hidden. Posting again restores them as hidden. */
  tombstones: ReviewRecord[];
  /** The status that Undo restores, by item id. */
  statusesBeforeDecision: Map<string, ItemRecord['status']>;
  /** By author id and upload id. */
  uploadedPhotoIds: Map<string, string>;
  /** By author id, review id and upload id. */
  uploadedCommentIds: Map<string, string>;
  /** By file id or illustration URL. */
  imageUris: Map<string, string>;
}

export type ItemOf<Type extends ItemType> = Extract<ItemRecord, { itemType: Type }>;

export const FIRST_GENERATED_ID = 1_000_001;

function copyRecords<Row extends object>(rows: Row[] = []): Row[] {
  return rows.map(row => ({ ...row }));
}

/** Copies the records that calls can change, so that tests can share one `world`. */
export function createStore(world: Partial<FakeWorld>): Store {
  return {
    cities: [],
    hotels: [],
    deals: [],
    places: [],
    exchangeRates: SAMPLE_EXCHANGE_RATES,
    ...world,
    members: copyRecords(world.members),
    items: copyRecords(world.items),
    reports: copyRecords(world.reports),
    lastId: FIRST_GENERATED_ID - 1,
    signInCodes: new Map(),
    sessions: new Map(),
    quotaUsages: [],
    favourites: [],
    blocks: [],
    suspensionTimes: new Map(),
    suspendedAddresses: new Map(),
    tombstones: [],
    statusesBeforeDecision: new Map(),
    uploadedPhotoIds: new Map(),
    uploadedCommentIds: new Map(),
    imageUris: new Map(),
  };
}

export function generateId(store: Store): string {
  return String(++store.lastId);
}

export function listItems<Type extends ItemType>(store: Store, itemType: Type): ItemOf<Type>[] {
  return store.items.filter((item): item is ItemOf<Type> => item.itemType === itemType);
}

/** Also deletes the comments under each deleted review. */
export function deleteItems(store: Store, isDeleted: (item: ItemRecord) => boolean): void {
  const ids = new Set(store.items.filter(isDeleted).map(item => item.id));
  store.items = store.items.filter(
    item => !ids.has(item.id) && !(item.itemType === 'comment' && ids.has(item.reviewId)),
  );
}
