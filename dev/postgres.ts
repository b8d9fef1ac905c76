import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { connectDatabase } from '@nightpin/api/db/database';
import { type RawBuilder, sql } from 'kysely';

const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';

// Linux packages accept the current user on the Unix socket; macOS builds accept it on localhost.
function getLocalServerUrl(): string {
  const url = `postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres`;
  return existsSync(LINUX_SOCKET_DIRECTORY) ? `${url}?host=${LINUX_SOCKET_DIRECTORY}` : url;
}

function getServerUrl(): string {
  return process.env.DATABASE_URL ?? getLocalServerUrl();
}

/** The address of the database `databaseName` on the server at `DATABASE_URL`. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getServerUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function executeOnServer<Row>(statement: RawBuilder<Row>): Promise<Row[]> {
  const { db } = await connectDatabase(getServerUrl());
  try {
    return (await statement.execute(db)).rows;
  } finally {
    await db.destroy();
  }
}

/** Creates the database unless it exists, and returns its address. */
export async function ensureDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<string> {
  const existing = await executeOnServer(
    sql`select from pg_database where datname = ${databaseName}`,
  );
  if (existing.length === 0) {
    await executeOnServer(
      sql`create database ${sql.id(databaseName)} template ${sql.id(templateName)} encoding 'UTF8'`,
    );
  }
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  // `with (force)` fails for an ordinary role while autovacuum is connected; a plain drop stops it.
  await executeOnServer(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = ${databaseName} and usename = current_user
  `);
  await executeOnServer(sql`drop database if exists ${sql.id(databaseName)}`);
}
