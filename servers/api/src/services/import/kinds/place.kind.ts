import { createRetiringTarget } from '../../../db/repositories/import/mergeTarget';
import { loadCityLocator } from '../cityLocator';
import { filterMappedFields } from '../columnMapping';
import { Field } from '../fieldSchema';
import { OSM_PLACE_LAYOUT } from '../layouts/openStreetMap.layouts';
import { parsePlaceKind } from '../values/keywords';
import { rejectZeroPosition } from '../values/position';
import { parseText } from '../values/text';
import type { ImportKind } from './kind.types';
import {
  CITY_REFERENCE_FIELDS,
  deriveId,
  listCityAdvice,
  LOCATED_FIELDS,
  resolveLocatedRows,
} from './locatedRows';

const PLACE_SCHEMA = {
  ...LOCATED_FIELDS,
  ...CITY_REFERENCE_FIELDS,
  kind: Field.Required(parsePlaceKind),
  description: Field.Optional(parseText),
};

export const PLACE_KIND: ImportKind<typeof PLACE_SCHEMA> = {
  schema: PLACE_SCHEMA,
  layouts: [OSM_PLACE_LAYOUT],
  osmSelector: OSM_PLACE_LAYOUT.selector,

  async createPlan(context) {
    const { db, source, mapping } = context;
    const columns = filterMappedFields(mapping, ['name', 'lat', 'lng', 'kind', 'description']);
    const cityLocator = await loadCityLocator(db);
    return {
      target: createRetiringTarget('places', source, [...columns, 'cityId']),
      buildRow(place) {
        rejectZeroPosition(place);
        return {
          ...place,
          source,
          sourceId: place.id ?? deriveId(place),
          citySourceId: place.cityId,
          cityId: cityLocator.findCityId(place, place.city),
          retired: false,
        };
      },
      resolveReferences: () => resolveLocatedRows(context, 'places'),
      listAdvice: rows => listCityAdvice(context, rows),
    };
  },
};
