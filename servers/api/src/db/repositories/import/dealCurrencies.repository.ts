import { sql } from 'kysely';
import type { Database } from '../../database';
import type { Fragment } from './sqlFragments';
import { type RejectedRows, rejectStagedRows } from './staging.repository';

type DealTable = 'deals' | 'staged';

/** As in `resolveRates`, a hotel without a currency takes its rooms'. */
function selectHotelCurrency(table: DealTable): Fragment {
  const hotelId = sql.ref(`${table}.hotelId`);
  return sql`coalesce(
    (select currency from hotels where id = ${hotelId}),
    (select min(currency) from room_rates where hotel_id = ${hotelId} and valid_to >= current_date))`;
}

/** Gives the deals that have no currency their hotel's, which they keep if the hotel's changes. */
export async function assignDealCurrencies(db: Database, table: DealTable): Promise<void> {
  const hotelCurrency = selectHotelCurrency(table);
  await sql`
    update ${sql.table(table)} set currency = ${hotelCurrency}
    where currency is null and ${hotelCurrency} is not null
  `.execute(db);
}

/** `staged.currencies` lists those that a deal's currency column or the mark on its rate allows. */
export function rejectForeignCurrencies(db: Database): Promise<RejectedRows> {
  const hotelCurrency = selectHotelCurrency('staged');
  return rejectStagedRows(
    db,
    sql`
      select record_number,
        format('dealRate is not in the hotel''s currency, %s', ${hotelCurrency}) as reason
      from staged where ${hotelCurrency} <> all(string_to_array(currencies, ','))`,
  );
}

/** Rejects a rate such as `$80` whose hotel has no currency to say which dollar it is. */
export function rejectAmbiguousCurrencies(db: Database): Promise<RejectedRows> {
  return rejectStagedRows(
    db,
    sql`
      select record_number,
        'dealRate has the sign of several currencies, and the hotel has none; pass --currency CODE' as reason
      from staged where currency is null and currencies is not null`,
  );
}

export async function countDealsWithoutCurrency(db: Database): Promise<number> {
  const { rows } = await sql<{ count: string }>`
    select count(*) from staged where ${selectHotelCurrency('staged')} is null
  `.execute(db);
  return Number(rows[0]?.count);
}

export async function countForeignCurrencyDeals(db: Database, source: string): Promise<number> {
  const { rows } = await sql<{ count: string }>`
    select count(*) from deals
    where source = ${source} and active and ends_at > now()
      and currency <> ${selectHotelCurrency('deals')}
  `.execute(db);
  return Number(rows[0]?.count);
}
