import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '@nightpin/dev/postgres';
import { inject } from 'vitest';
import { connectDatabase } from '../../src/db/database';

/** Clones `templateName`, by default a migrated, empty database. `close` drops the clone. */
export async function createTestDatabase(templateName = inject('templateDatabaseName')) {
  const name = `nightpin_test_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(name, templateName);
  // Without a timeout, parallel calls wait for the pool however slow the machine is.
  const { db, pool } = await connectDatabase(url, { connectionTimeoutMillis: 0 });
  async function close() {
    await db.destroy();
    await dropDatabase(name);
  }
  return { name, url, db, pool, close };
}
