import type { Position } from '@nightpin/core';
import type { Database } from '../../database';

interface LocatedCity extends Position {
  id: string;
  name: string;
  country: string;
  regionCode: string | null;
  featureCode: string | null;
  population: number;
}

const PAGE_SIZE = 5_000;

/** Reads in pages, so that the driver's copies of the rows do not accumulate. */
export async function* readLocatedCities(db: Database): AsyncGenerator<LocatedCity[]> {
  let lastId: string | undefined = '0';
  while (lastId) {
    const page: LocatedCity[] = await db
      .selectFrom('cities')
      .select(['id', 'name', 'country', 'regionCode', 'featureCode', 'population', 'lat', 'lng'])
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(PAGE_SIZE)
      .execute();
    yield page;
    lastId = page.at(-1)?.id;
  }
}

/** Maps the ids in a source's city file to the stored cities' ids. */
export async function mapSourceCityIds(db: Database, source: string): Promise<Map<string, string>> {
  const cities = await db
    .selectFrom('cities')
    .select(['sourceId', 'id'])
    .where('source', '=', source)
    .execute();
  return new Map(cities.map(city => [city.sourceId, city.id]));
}
