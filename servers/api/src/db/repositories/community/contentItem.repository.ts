import assert from 'node:assert';
import type { ItemType, Target } from '@nightpin/core';
import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';
import type { Database } from '../../database';
import type { ContentItemsTable } from '../../tables/community.tables';
import { CONTENT_TABLES, type ContentRowOf, listContentColumns } from './contentRow';

export type ItemRecord = Selectable<ContentItemsTable>;
export type NewItem = Insertable<ContentItemsTable>;

export function findTarget(
  db: Database,
  { targetType, targetId }: Target,
): Promise<(Target & { cityId: string | null }) | undefined> {
  return db
    .selectFrom('contentTargets')
    .select(['targetType', 'targetId', 'cityId'])
    .where('targetType', '=', targetType)
    .where('targetId', '=', targetId)
    .executeTakeFirst();
}

/** Reads an item that the current transaction has written or locked, as its author sees it. */
export async function getContentRow<Type extends ItemType>(
  db: Database,
  itemType: Type,
  id: string,
): Promise<ContentRowOf<Type>> {
  const { rows } = await sql<ContentRowOf<Type>>`
    select ${sql.raw(listContentColumns('author.id'))} from ${sql.raw(CONTENT_TABLES)}
    where item.id = ${id} and item.item_type = ${itemType}`.execute(db);
  assert(rows[0], `No ${itemType} has the id ${id}`);
  return rows[0];
}

export function lockItem(db: Database, id: string): Promise<ItemRecord | undefined> {
  return db
    .selectFrom('contentItems')
    .selectAll()
    .where('id', '=', id)
    .where('status', '<>', 'deleted')
    .forUpdate()
    .executeTakeFirst();
}

export function findUploadedItem(
  db: Database,
  authorId: string,
  uploadId: string,
): Promise<{ id: string } | undefined> {
  return db
    .selectFrom('contentItems')
    .select('id')
    .where('authorId', '=', authorId)
    .where('uploadId', '=', uploadId)
    .executeTakeFirst();
}

export function insertItem(db: Database, item: NewItem): Promise<{ id: string }> {
  return db.insertInto('contentItems').values(item).returning('id').executeTakeFirstOrThrow();
}

export async function updateItem(
  db: Database,
  id: string,
  changes: Updateable<ContentItemsTable>,
): Promise<void> {
  await db.updateTable('contentItems').set(changes).where('id', '=', id).execute();
}

/** Cascades to the item's reports and comments. */
export async function deleteItem(db: Database, id: string): Promise<void> {
  await db.deleteFrom('contentItems').where('id', '=', id).execute();
}
