import type { Position } from '@nightpin/core';
import {
  adoptStoredIds,
  countRowsWithoutCity,
  linkNamedCities,
} from '../../../db/repositories/import/locatedRows.repository';
import type { RowSet } from '../../../db/repositories/import/sqlFragments';
import { Field } from '../fieldSchema';
import { parseLatitude, parseLongitude } from '../values/position';
import { parseId, parseLabel } from '../values/text';
import type { ImportContext } from './kind.types';

export const LOCATED_FIELDS = {
  id: Field.Strict(parseId, null),
  name: Field.Required(parseLabel),
  lat: Field.Required(parseLatitude),
  lng: Field.Required(parseLongitude),
};

/** Two optional ways to name the city. Without either, the position decides. */
export const CITY_REFERENCE_FIELDS = {
  cityId: Field.Optional(parseId),
  city: Field.Optional(parseLabel),
};

/** The id of a row that has none. It does not depend on the row's order or its other cells. */
export function deriveId({ name, lat, lng }: Position & { name: string }): string {
  return `${name.toLowerCase()}@${lat.toFixed(4)},${lng.toFixed(4)}`;
}

export async function resolveLocatedRows(
  { db, mapping }: ImportContext,
  table: 'hotels' | 'places',
): Promise<void> {
  if (!mapping.sources.has('id')) await adoptStoredIds(db, table);
  if (mapping.sources.has('cityId')) await linkNamedCities(db);
}

export async function listCityAdvice({ db }: ImportContext, rows: RowSet): Promise<string[]> {
  const rowCount = await countRowsWithoutCity(db, rows);
  if (rowCount === 0) return [];
  return [
    `No city is within 100 km of ${rowCount} of the rows. Unless they are remote, run "init" or check for swapped lat and lng, then import again.`,
  ];
}
