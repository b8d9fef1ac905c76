import { expect } from 'vitest';

/** Locks the row that an import writes last, so that it stops with all its changes uncommitted. */
export async function pauseImports({ pool }) {
  const client = await pool.connect();
  await client.query('begin; select from catalogue_version for update');

  async function countPausedImports() {
    const query = 'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';
    return (await pool.query(query, [client.processID])).rowCount;
  }

  return {
    waitUntilPaused: () => expect.poll(countPausedImports, { timeout: 60_000 }).toBe(1),
    resumeImports: () => client.release(true),
  };
}
