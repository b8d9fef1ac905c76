import { sql } from 'kysely';
import { type Fragment, matchColumns } from './sqlFragments';

// A column that the file lacks erases nothing, even where it is written along with another one.

/** Drops the stored rate only if the file's currency or other rate contradicts it. */
export function keepStoredRate(column: 'minRate' | 'maxRate'): Fragment {
  const storedRate = sql.ref(`stored.${column}`);
  return sql`case when stored.currency = staged.currency
    and coalesce(staged.min_rate, ${storedRate}) <= coalesce(staged.max_rate, ${storedRate})
    then ${storedRate} end`;
}

export function keepStoredRatingDetail(
  column: 'externalRatingScale' | 'externalRatingSource',
): Fragment {
  return sql`case when staged.external_rating is not null
    then coalesce(${sql.ref(`stored.${column}`)}, ${sql.ref(`staged.${column}`)}) end`;
}

/** An unchanged rate is not relabelled with its hotel's new currency, unless its row excludes the stored one. */
export const STORED_CURRENCY_UNLESS_REPRICED: Fragment = sql`coalesce(
  case when ${matchColumns(['hotelId', 'dealRate'])}
    and (staged.currencies is null or stored.currency = any(string_to_array(staged.currencies, ',')))
    then stored.currency end,
  staged.currency)`;

/** An earlier file may have named the city, which the position alone does not override. */
export const STORED_CITY_UNLESS_MOVED: Fragment = sql`coalesce(
  case when ${matchColumns(['lat', 'lng'])} then stored.city_id end, staged.city_id)`;

/** A population of 0 is unknown, and would turn a metropolis into a village. */
export const KNOWN_POPULATION: Fragment = sql`coalesce(
  nullif(staged.population, 0), stored.population)`;
