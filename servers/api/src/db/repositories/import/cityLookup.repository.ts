import type { Position } from '@nightpin/core';
import type { Database } from '../../database';

export interface LocatedCity extends Position {
  id: string;
  name: string;
  country: string;
  regionCode: string | null;
  featureCode: string | null;
  population: number;
}

export function listLocatedCities(db: Database): Promise<LocatedCity[]> {
  return db
    .selectFrom('cities')
    .select(['id', 'name', 'country', 'regionCode', 'featureCode', 'population', 'lat', 'lng'])
    .orderBy('id')
    .execute();
}
