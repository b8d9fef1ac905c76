import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import type pg from 'pg';
import type { Database } from '../../database';
import type { Tables } from '../../tables';

export interface CatalogueTransaction {
  db: Database;
  /** The connection under `db`, for COPY. */
  client: pg.ClientBase;
}

const BULK_SETTINGS = `
  set local work_mem = '64MB';
  set local gin_pending_list_limit = '64MB';
  set local jit = off`;

function bindDatabase(client: pg.PoolClient): Database {
  const connection = { query: client.query.bind(client), release(): void {} };
  const pool = { connect: () => Promise.resolve(connection), async end(): Promise<void> {} };
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}

/** Runs `change` in one transaction. Such transactions wait for each other and block nothing else. */
export async function runCatalogueTransaction<Result>(
  pool: pg.Pool,
  change: (transaction: CatalogueTransaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    await client.query("select pg_advisory_xact_lock(hashtext('catalogue import'))");
    await client.query(BULK_SETTINGS);
    const result = await change({ db: bindDatabase(client), client });
    await client.query('commit');
    return result;
  } finally {
    // Closing the connection rolls back a failed transaction, even in the middle of a COPY.
    client.release(true);
  }
}

/** Tells every API process to reload once the transaction commits. */
export async function incrementCatalogueVersion(db: Database): Promise<void> {
  await db
    .updateTable('catalogueVersion')
    .set({ version: sql`version + 1` })
    .execute();
}

/** `credit` replaces the stored one, and `defaultCredit` applies only where there is none. */
export async function saveSource(
  db: Database,
  name: string,
  credit: string | undefined,
  defaultCredit?: string,
): Promise<void> {
  await db
    .insertInto('sources')
    .values({ name, credit: credit ?? defaultCredit })
    .onConflict(conflict =>
      conflict
        .column('name')
        .doUpdateSet({ credit: credit ?? sql`coalesce(sources.credit, excluded.credit)` }),
    )
    .execute();
}
