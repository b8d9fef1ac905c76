import type { Pool } from 'pg';
import type { Database } from '../../database';
import type { RowRange } from '../../keyset';
import { CONTENT_TABLES, listNamedContentColumns, type NamedContentRow } from './contentRow';

export type ReportedItemRow = NamedContentRow & {
  firstReportedAt: Date;
  authorSuspended: boolean;
  reasons: string[];
};

/** Returns false if the reporter has reported the item before. */
export async function insertReport(
  db: Database,
  report: { itemId: string; reporterId: string; reason: string },
): Promise<boolean> {
  const inserted = await db
    .insertInto('reports')
    .values(report)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted !== undefined;
}

/** Leaves out deleted accounts, or one person could hide an item by signing up three times. */
export async function countOpenReporters(db: Database, itemId: string): Promise<number> {
  const { reporterCount } = await db
    .selectFrom('reports')
    .select(eb => eb.fn.count('reporterId').as('reporterCount'))
    .where('itemId', '=', itemId)
    .where('state', '=', 'open')
    .executeTakeFirstOrThrow();
  return Number(reporterCount);
}

export async function resolveReports(db: Database, itemId: string): Promise<void> {
  await db.updateTable('reports').set({ state: 'resolved' }).where('itemId', '=', itemId).execute();
}

/** Reopens the item's latest reports, at most `limit` of them, and returns their number. */
export async function reopenLatestReports(
  db: Database,
  itemId: string,
  limit: number,
): Promise<number> {
  const latestIds = db
    .selectFrom('reports')
    .select('id')
    .where('itemId', '=', itemId)
    .orderBy('id', 'desc')
    .limit(limit);
  const { numUpdatedRows } = await db
    .updateTable('reports')
    .set({ state: 'open' })
    .where('id', 'in', latestIds)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

/**
 * PostgreSQL reuses a plan only if it costs no more than one made for the actual parameters. The
 * constant `limit` and the subqueries around the cursor make the two costs equal.
 */
export async function listReportedItemRows(
  pool: Pool,
  { after, limit }: RowRange,
): Promise<ReportedItemRow[]> {
  const { rows } = await pool.query<ReportedItemRow>({
    name: `list_reported_items_${limit}`,
    text: `select ${listNamedContentColumns('null')},
             item.first_reported_at as "firstReportedAt",
             author.suspended_at is not null as "authorSuspended",
             to_json(array(
               select reason from reports where item_id = item.id and state = 'open' order by id
             )) as reasons
           from ${CONTENT_TABLES}
           where item.first_reported_at is not null and item.status <> 'deleted'
             and (item.first_reported_at, item.id) > ((select $1::timestamptz), (select $2::bigint))
           order by item.first_reported_at, item.id limit ${limit}`,
    values: [after?.timestamp ?? '-infinity', after?.id ?? 0],
  });
  return rows;
}
