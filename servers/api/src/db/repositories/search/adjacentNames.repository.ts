import type pg from 'pg';
import { prepareLookup } from './lookupSql';

interface AdjacentNames {
  destinations: string[];
  venues: string[];
}

function selectAdjacent(names: string): string {
  const selectNames = `select name from (${names}) names (name)`;
  return `array(
    (${selectNames} where name < (select $1::text) order by name desc limit 1)
    union all
    (${selectNames} where name >= (select $1::text) order by name limit 1)
  )`;
}

const selectAdjacentNames = prepareLookup<AdjacentNames>(
  'adjacent_names',
  `select ${selectAdjacent('select name from search_names')} as destinations,
    ${selectAdjacent('select search_name from hotels where not retired')}
      || ${selectAdjacent('select search_name from places where not retired')} as venues`,
);

/** The names on either side of the normalised `text`. No other name shares a longer prefix with it. */
export async function findAdjacentNames(pool: pg.Pool, text: string): Promise<AdjacentNames> {
  const [names] = await selectAdjacentNames(pool, [text]);
  return names ?? { destinations: [], venues: [] };
}
