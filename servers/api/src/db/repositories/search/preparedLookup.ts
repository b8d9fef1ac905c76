import type pg from 'pg';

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
  return `${column} >= ${prefix} and ${column} < ${prefix} || chr(1114111)`;
}
