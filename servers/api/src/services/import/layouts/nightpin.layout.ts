import { GEOMETRY_COLUMNS } from '../readers/objectTable';
import type { Layout } from './layout.types';

type Aliases = Readonly<Record<string, readonly string[]>>;

const COMMON_ALIASES: Aliases = {
  lat: ['latitude', GEOMETRY_COLUMNS.lat],
  lng: ['longitude', 'lon', 'long', GEOMETRY_COLUMNS.lng],
  currency: ['currencyCode'],
};

/** Nightpin's own columns are named after the fields. It applies when no other layout does. */
export function createNightpinLayout(fieldNames: string[], aliases: Aliases = {}): Layout {
  const allAliases = { ...COMMON_ALIASES, ...aliases };
  const rules = fieldNames.map(name => [name, [name, ...(allAliases[name] ?? [])]]);
  return { name: 'nightpin', signature: [], fields: Object.fromEntries(rules) };
}
