import type { Position } from '@nightpin/core';
import { Field } from '../fieldSchema';
import { parseLatitude, parseLongitude } from '../values/position';
import { parseId, parseLabel } from '../values/text';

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
