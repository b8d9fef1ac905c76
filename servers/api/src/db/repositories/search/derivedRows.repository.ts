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
  // Unlike an anti-join, a full join is never a nested loop, however stale the statistics are.
  await sql`
    with differences as materialized (
      select expected.record, stored.row_id
      from (select row(query.*)::${target} as record, true as is_expected from (${expectedRows}) query) expected
      full join (select ctid as row_id, stored as record from ${target} stored where ${scope}) stored
        on stored.record = expected.record
      where is_expected is null or row_id is null
    ),
    deleted as (
      delete from ${target}
      where ctid = any(array(select row_id from differences where row_id is not null))
    )
    insert into ${target} select (record).* from differences where row_id is null order by 1
  `.execute(db);
  await sql`analyze ${target}`.execute(db);
}
