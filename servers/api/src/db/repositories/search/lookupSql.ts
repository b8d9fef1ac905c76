import type pg from 'pg';

/** Every lookup receives its input as `$1`, and the requested kind or null as `$2`. */
const REQUESTED_KIND = '(select $2::text)';
export const HIGHEST_CHARACTER = 'chr(1114111)';

/**
 * Declares a statement that each connection plans once, since planning a lookup costs more than
 * running it. Write parameters as `(select $1)`: PostgreSQL keeps planning a statement for as long
 * as their values change its estimates.
 */
export function prepareLookup<Row extends pg.QueryResultRow>(
  name: string,
  text: string,
): (pool: pg.Pool, values: unknown[]) => Promise<Row[]> {
  return async (pool, values) => {
    const { rows } = await pool.query<Row>({ name: `search_${name}`, text, values });
    return rows;
  };
}

/** A prefix condition written as a range, so that an index serves it for a variable `prefix`. */
export function startsWith(column: string, prefix: string): string {
  return `${column} >= ${prefix} and ${column} < ${prefix} || ${HIGHEST_CHARACTER}`;
}

export function isRequestedKind(kind: string): string {
  return `coalesce(${kind} = ${REQUESTED_KIND}, true)`;
}

/** The `rows` column of a lookup that returns one row. */
export function aggregateRows(alias: string): string {
  return `coalesce(json_agg(${alias}), '[]') as rows`;
}
