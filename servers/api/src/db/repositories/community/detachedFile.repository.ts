import type { Database } from '../../database';

export async function detachFiles(db: Database, fileIds: string[], expiresAt: Date): Promise<void> {
  if (fileIds.length === 0) return;
  await db
    .insertInto('detachedFiles')
    .values(fileIds.map(fileId => ({ fileId, expiresAt })))
    .execute();
}

/** Call it in the transaction that stores a reference to the file. Rejects if the file was deleted. */
export async function attachFile(db: Database, fileId: string): Promise<void> {
  await db
    .deleteFrom('detachedFiles')
    .where('fileId', '=', fileId)
    .returning('fileId')
    .executeTakeFirstOrThrow();
}

export async function deleteDetachedFileRow(db: Database, fileId: string): Promise<void> {
  await db.deleteFrom('detachedFiles').where('fileId', '=', fileId).execute();
}

/** Waits for a transaction that is storing a reference to the file. */
export async function isFileDetached(db: Database, fileId: string): Promise<boolean> {
  const file = await db
    .selectFrom('detachedFiles')
    .select('fileId')
    .where('fileId', '=', fileId)
    .forUpdate()
    .executeTakeFirst();
  return file !== undefined;
}

export async function listExpiredFileIds(db: Database, now: Date): Promise<string[]> {
  const files = await db
    .selectFrom('detachedFiles')
    .select('fileId')
    .where('expiresAt', '<=', now)
    .execute();
  return files.map(file => file.fileId);
}
