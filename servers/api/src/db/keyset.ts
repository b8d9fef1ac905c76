import { type SelectQueryBuilder, sql, type SqlBool, type StringReference } from 'kysely';

/** The sort key of a row in a list that is ordered by time and then by id. */
export interface SortKey {
  timestamp: Date;
  id: string;
}

export interface RowRange {
  /** The last row of the previous page, or null for the first page. */
  after: SortKey | null;
  limit: number;
}

export function selectNewestFirst<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  columns: Record<keyof SortKey, StringReference<Schema, Table>>,
  { after, limit }: RowRange,
): Promise<Row[]> {
  const timestamp = sql.ref(columns.timestamp);
  const id = sql.ref(columns.id);
  const remainingRows = after
    ? query.where(sql<SqlBool>`(${timestamp}, ${id}) < (${after.timestamp}, ${after.id})`)
    : query;
  return remainingRows.orderBy(timestamp, 'desc').orderBy(id, 'desc').limit(limit).execute();
}
