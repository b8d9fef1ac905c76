import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '@nightpin/dev/postgres';
import { connectDatabase } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateName = `nightpin_test_template_${randomBytes(4).toString('hex')}`;
  const { db } = await connectDatabase(await ensureDatabase(templateName));
  try {
    await migrateDatabase(db);
  } finally {
    await db.destroy();
  }
  project.provide('templateDatabaseName', templateName);
  return () => dropDatabase(templateName);
}
