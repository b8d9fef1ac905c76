import { sql } from 'kysely';
import type { Database } from '../../database';
import type { ItemRecord } from './contentItem.repository';
import { CONTENT_TABLES, listContentColumns, type PhotoRow } from './contentRow';

export async function findUploadedPhoto(
  db: Database,
  authorId: string,
  uploadId: string,
): Promise<PhotoRow | undefined> {
  const { rows } = await sql<PhotoRow>`
    select ${sql.raw(listContentColumns('author.id'))} from ${sql.raw(CONTENT_TABLES)}
    where item.author_id = ${authorId} and item.upload_id = ${uploadId}`.execute(db);
  return rows[0];
}

export function findPhotoByFile(
  db: Database,
  fileId: string,
): Promise<Pick<ItemRecord, 'authorId' | 'status'> | undefined> {
  return db
    .selectFrom('contentItems')
    .select(['authorId', 'status'])
    .where('fileId', '=', fileId)
    .executeTakeFirst();
}

export async function listPhotoFileIds(db: Database, authorId: string): Promise<string[]> {
  const photos = await db
    .selectFrom('contentItems')
    .select('fileId')
    .where('authorId', '=', authorId)
    .where('itemType', '=', 'photo')
    .$narrowType<{ fileId: string }>()
    .execute();
  return photos.map(photo => photo.fileId);
}
