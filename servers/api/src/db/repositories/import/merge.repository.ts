import { sql } from 'kysely';
import type { Database } from '../../database';
import type { CopyRow } from './copy.repository';
import { isLocatedTable, type MergeTarget, SOURCE_KEY } from './mergeTarget';
import {
  DISTANCE_METRES,
  executeWithoutNestedLoops,
  type Fragment,
  listColumns,
  matchColumns,
  type RowSet,
} from './sqlFragments';

export interface RowComparison {
  /** Staged rows whose key is stored already. The other counts are among these. */
  sharedCount: number;
  changedCount: number;
  renamedAndMovedCount: number;
}

const MIN_MOVE_METRES = 200;

function getStoredTable({ table }: MergeTarget): Fragment {
  return sql`${sql.table(table)} as stored`;
}

function listEquations(values: CopyRow): Fragment[] {
  return Object.entries(values).map(([column, value]) => sql`${sql.ref(column)} = ${value}`);
}

function getUpdatedValue({ updateExpressions }: MergeTarget, column: string): Fragment {
  return updateExpressions?.[column] ?? sql.ref(`staged.${column}`);
}

function matchChanged(target: MergeTarget): Fragment {
  const updatedValues = target.columns.map(column => getUpdatedValue(target, column));
  return sql`(${listColumns(target.columns, 'stored')}) is distinct from (${sql.join(updatedValues)})`;
}

function matchOwned({ ownedRows }: MergeTarget): Fragment {
  return sql.join([sql`true`, ...listEquations(ownedRows)], sql` and `);
}

function matchMissing(target: MergeTarget, keptIds: string[]): Fragment {
  return sql`${matchOwned(target)}
    and ${sql.ref(target.keyColumns[0])} <> all(${keptIds})
    and not exists (select from staged where ${matchColumns(target.keyColumns)})`;
}

async function countStoredRows(
  db: Database,
  target: MergeTarget,
  filter: Fragment,
): Promise<number> {
  const statement = sql<{ count: string }>`
    select count(*) from ${getStoredTable(target)} where ${filter}
  `;
  const rows = await executeWithoutNestedLoops(db, statement);
  return Number(rows[0]?.count);
}

export function selectOwnedRows(target: MergeTarget): RowSet {
  return sql`(select * from ${getStoredTable(target)} where ${matchOwned(target)}) as owned`;
}

export function countOwnedRows(db: Database, target: MergeTarget): Promise<number> {
  return countStoredRows(db, target, matchOwned(target));
}

export function countMissingRows(
  db: Database,
  target: MergeTarget,
  keptIds: string[],
): Promise<number> {
  return countStoredRows(db, target, matchMissing(target, keptIds));
}

export async function compareStagedRows(db: Database, target: MergeTarget): Promise<RowComparison> {
  const isRenamedAndMoved = isLocatedTable(target.table)
    ? sql`stored.name <> staged.name and ${DISTANCE_METRES} > ${MIN_MOVE_METRES}`
    : sql`false`;
  const { rows } = await sql<RowComparison>`
    select count(*)::integer as shared_count,
      (count(*) filter (where ${matchChanged(target)}))::integer as changed_count,
      (count(*) filter (where ${isRenamedAndMoved}))::integer as renamed_and_moved_count
    from staged join ${getStoredTable(target)} on ${matchColumns(target.keyColumns)}
  `.execute(db);
  return rows[0] as RowComparison;
}

/** It sets no key column, so its row locks do not block the foreign keys of travellers' writes. */
export async function updateChangedRows(db: Database, target: MergeTarget): Promise<void> {
  const assignments = target.columns.map(
    column => sql`${sql.ref(column)} = ${getUpdatedValue(target, column)}`,
  );
  if (target.table === 'hotels') assignments.push(sql`updated_at = now()`);
  await sql`
    update ${getStoredTable(target)} set ${sql.join(assignments)}
    from staged where ${matchColumns(target.keyColumns)} and ${matchChanged(target)}
  `.execute(db);
}

export async function insertNewRows(db: Database, target: MergeTarget): Promise<void> {
  const columns = listColumns([...target.keyColumns, ...target.columns]);
  const statement = sql`
    insert into ${sql.table(target.table)} (${columns})
    select ${columns} from staged
    where not exists (select from ${getStoredTable(target)} where ${matchColumns(target.keyColumns)})
  `;
  await executeWithoutNestedLoops(db, statement);
}

export async function removeMissingRows(
  db: Database,
  target: MergeTarget,
  keptIds: string[],
): Promise<void> {
  const action =
    target.removal === 'delete'
      ? sql`delete from ${getStoredTable(target)}`
      : sql`update ${getStoredTable(target)} set ${sql.join(listEquations(target.removal))}`;
  await executeWithoutNestedLoops(db, sql`${action} where ${matchMissing(target, keptIds)}`);
}

/** Gives the rows that were found under another key the file's id, by which later files refer to them. */
export async function assignFileIds(
  db: Database,
  table: MergeTarget['table'],
  source: string,
): Promise<void> {
  await sql`
    update ${sql.table(table)} as stored set source = ${source}, source_id = staged.file_id
    from staged where staged.file_id is not null and ${matchColumns(SOURCE_KEY)}
  `.execute(db);
}
