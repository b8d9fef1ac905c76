import { sql } from 'kysely';
import type { Database } from '../database';

export interface RateLimitWindow {
  requestCount: number;
  expiresAt: Date;
}

/** Adds `addition.requestCount` to the open window of `key`, or opens `addition` as a new one. */
export function addToRateLimitWindow(
  db: Database,
  key: string,
  addition: RateLimitWindow,
  now: Date,
): Promise<RateLimitWindow> {
  const isOpen = sql`rate_limit_windows.expires_at > ${now}`;
  return db
    .insertInto('rateLimitWindows')
    .values({ key, ...addition })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        requestCount: sql`excluded.request_count
          + case when ${isOpen} then rate_limit_windows.request_count else 0 end`,
        expiresAt: sql`case when ${isOpen} then rate_limit_windows.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['requestCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
}

export async function deleteExpiredRateLimitWindows(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('rateLimitWindows').where('expiresAt', '<=', now).execute();
}
