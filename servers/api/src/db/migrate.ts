import { readdir, readFile } from 'node:fs/promises';
import { type Migration, Migrator, sql } from 'kysely';
import { OperatorError } from '../operatorError';
import type { Database } from './database';

const MIGRATIONS_DIRECTORY = new URL('migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = {
      async up(db) {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations in one transaction, under a lock that other processes wait for. */
export async function migrateDatabase(db: Database): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error instanceof Error) {
    throw new OperatorError(`Cannot migrate the database at DATABASE_URL: ${error.message}.`, {
      cause: error,
    });
  }
}
