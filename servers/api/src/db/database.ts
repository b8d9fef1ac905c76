import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { OperatorError } from '../operatorError';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

export interface DatabaseConnection {
  /** `db.destroy()` closes the pool. */
  db: Database;
  /** The pool under `db`, for COPY and named prepared statements. */
  pool: pg.Pool;
}

const CONNECTION_TIMEOUT_MS = 5_000;

function ignoreError(): void {}

export async function connectDatabase(
  url: string,
  poolConfig: pg.PoolConfig = {},
): Promise<DatabaseConnection> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...poolConfig,
  });
  // A lost connection fails its queries and leaves the pool. Unhandled, the event ends the process.
  pool.on('error', ignoreError);
  pool.on('connect', client => client.on('error', ignoreError));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
  try {
    await db.selectNoFrom(eb => eb.lit(1).as('one')).execute();
  } catch (error) {
    await db.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot connect to PostgreSQL (${message || code}). Check that it is running and that DATABASE_URL is its address.`,
    );
  }
  return { db, pool };
}
