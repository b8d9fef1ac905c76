import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database';

interface DerivedRows {
  table: string;
  /** Selects the rows that the table should hold, with its columns in order. */
  expectedRows: RawBuilder<unknown>;
  /** The part of the table that `expectedRows` covers. */
  scope?: RawBuilder<unknown>;
}

/**
 * Makes a table equal to a query by writing only the difference, which keeps a small change cheap
 * and never blocks readers.
 */
export async function synchronizeRows(
  db: Database,
  { table, expectedRows, scope = sql`true` }: DerivedRows,
): Promise<void> {
  const target = sql.table(table);
  await sql`
    with expected as materialized (
      select row(query.*)::${target} as record from (${expectedRows}) query
    ),
    deleted as (
      delete from ${target} stored
      where ${scope} and not exists (select from expected where record = stored)
    )
    insert into ${target} select (record).* from expected
    where not exists (select from ${target} stored where ${scope} and record = stored)
  `.execute(db);
  await sql`analyze ${target}`.execute(db);
}
