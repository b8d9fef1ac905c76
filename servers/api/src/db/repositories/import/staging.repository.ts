import { sql } from 'kysely';
import type { Database } from '../../database';
import type { CatalogueTransaction } from './catalogueTransaction.repository';
import { copyRows, type RowBatches } from './copy.repository';
import type { MergeTarget } from './mergeTarget';
import { type Fragment, listColumns } from './sqlFragments';

export interface RejectedRows {
  count: number;
  /** The first `MAX_RETURNED_REJECTIONS`. */
  items: { recordNumber: number; reason: string }[];
}

const MAX_RETURNED_REJECTIONS = 1_000;

/**
 * Creates the temporary tables `staged` and `rejected`, and fills `staged`. Each row needs a `recordNumber`.
 * A row that is later linked to a stored row with another key keeps its own id in `file_id`.
 */
export async function loadStagingTable(
  { db, client }: CatalogueTransaction,
  { table, keyColumns, columns, lookupColumns = [] }: MergeTarget,
  batches: RowBatches,
): Promise<void> {
  const tableColumns = [...keyColumns, ...columns];
  const selections = [
    listColumns(tableColumns),
    ...lookupColumns.map(column => sql`null::text as ${sql.ref(column)}`),
  ];
  await sql`
    create temporary table staged on commit drop as
    select 0 as record_number, null::text as file_id, ${sql.join(selections)}
    from ${sql.table(table)} with no data
  `.execute(db);
  await sql`create temporary table rejected (like staged) on commit drop`.execute(db);
  await copyRows(client, 'staged', ['recordNumber', ...tableColumns, ...lookupColumns], batches);
  await sql`analyze staged (record_number, ${listColumns(keyColumns)})`.execute(db);
}

/** Moves to `rejected` the staged rows that `query` selects by `record_number`, each with a `reason`. */
export async function rejectStagedRows(db: Database, query: Fragment): Promise<RejectedRows> {
  const { rows } = await sql<{ recordNumber: number; reason: string; totalCount: number }>`
    with deleted as (
      delete from staged using (${query}) as selected
      where staged.record_number = selected.record_number
      returning staged as staged_row, selected.record_number, selected.reason
    ), inserted as (
      insert into rejected select (staged_row).* from deleted
    )
    select record_number, reason, (count(*) over ())::integer as total_count
    from deleted order by record_number limit ${MAX_RETURNED_REJECTIONS}
  `.execute(db);
  return {
    count: rows[0]?.totalCount ?? 0,
    items: rows.map(({ recordNumber, reason }) => ({ recordNumber, reason })),
  };
}

export async function listRejectedIds(
  db: Database,
  { keyColumns }: MergeTarget,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select distinct ${sql.ref(keyColumns[0])} as id from rejected
  `.execute(db);
  return rows.map(row => row.id);
}

/** Keeps the first row with each key. */
export function rejectDuplicateRows(
  db: Database,
  { keyColumns }: MergeTarget,
  numberingUnit: string,
): Promise<RejectedRows> {
  const key = listColumns(keyColumns);
  return rejectStagedRows(
    db,
    sql`
      select record_number, format(
        'duplicate of %s %s (id "%s")', ${numberingUnit}::text, first_number, ${sql.ref(keyColumns[0])}
      ) as reason
      from staged join (
        select ${key}, min(record_number) as first_number
        from staged group by ${key} having count(*) > 1
      ) as duplicated using (${key})
      where record_number > first_number`,
  );
}
