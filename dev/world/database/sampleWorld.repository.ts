import type { Database } from '@nightpin/api/db/database';
import { sql } from 'kysely';
import type { PopulatedTown } from '../geography/planDestinations';
import type { Guide } from '../guides/guide';
import { SAMPLE_SOURCE } from './catalogueRows';

export interface StoredTown extends PopulatedTown {
  id: string;
}

const CITY_SECTION_FEATURE_CODE = 'PPLX';

export async function hasHotels(db: Database): Promise<boolean> {
  return (await db.selectFrom('hotels').select('id').limit(1).execute()).length > 0;
}

export async function hasGeoNamesCities(db: Database): Promise<boolean> {
  const query = db.selectFrom('cities').select('id').where('source', '=', 'geonames').limit(1);
  return (await query.execute()).length > 0;
}

export function listTowns(db: Database): Promise<StoredTown[]> {
  return db
    .selectFrom('cities')
    .select(['id', 'name', 'country', 'lat', 'lng', 'population'])
    .where('featureCode', '!=', CITY_SECTION_FEATURE_CODE)
    .orderBy('id')
    .execute();
}

export async function saveGuide(db: Database, cityId: string, guide: Guide): Promise<void> {
  await db
    .updateTable('cities')
    .set({ description: guide.description, tips: guide.tips, guideSource: SAMPLE_SOURCE })
    .where('id', '=', cityId)
    .execute();
}

/** Keeps any rate that was imported before. */
export async function addExchangeRates(
  db: Database,
  rates: ReadonlyMap<string, number>,
): Promise<void> {
  await db
    .insertInto('exchangeRates')
    .values(Array.from(rates, ([currency, perUsd]) => ({ currency, perUsd })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Applies to the current transaction only. */
export async function configureBulkLoad(db: Database): Promise<void> {
  await sql`set local work_mem = '128MB'; set local gin_pending_list_limit = '128MB'`.execute(db);
}

/** Moves the identity sequence of `table` past the ids that were loaded, and updates its statistics. */
export async function finishTableLoad(db: Database, table: string): Promise<void> {
  await sql`select setval(pg_get_serial_sequence(${table}, 'id'), max(id)) from ${sql.table(table)}`.execute(
    db,
  );
  await sql`analyze ${sql.table(table)}`.execute(db);
}

/** Moves each expired sample deal forward by whole multiples of its duration until it includes `now`. */
export async function renewExpiredDeals(db: Database, now: Date): Promise<void> {
  const currentStart = sql<Date>`date_bin(ends_at - starts_at, ${now}::timestamptz, starts_at)`;
  await db
    .updateTable('deals')
    .set({
      startsAt: currentStart,
      // Seconds, because adding days would follow daylight saving time.
      endsAt: sql`${currentStart} + make_interval(secs => extract(epoch from ends_at - starts_at))`,
    })
    .where('source', '=', SAMPLE_SOURCE)
    .where('endsAt', '<=', now)
    .execute();
}
