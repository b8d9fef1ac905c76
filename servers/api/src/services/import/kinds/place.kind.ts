import { createRetiringTarget } from '../../../db/repositories/import/mergeTarget';
import { filterMappedFields } from '../columnMapping';
import { Field } from '../fieldSchema';
import { OSM_PLACE_LAYOUT } from '../layouts/openStreetMap.layouts';
import { parsePlaceKind } from '../values/keywords';
import { rejectZeroPosition } from '../values/position';
import { parseText } from '../values/text';
import type { ImportKind } from './kind.types';
import { CITY_REFERENCE_FIELDS, deriveId, LOCATED_FIELDS } from './locatedRows';
import { createVenueSteps } from './venueSteps';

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
    const { source, mapping } = context;
    const columns = filterMappedFields(mapping, ['name', 'lat', 'lng', 'kind', 'description']);
    const steps = await createVenueSteps(context, 'places');
    return {
      target: createRetiringTarget(
        'places',
        source,
        [...columns, 'cityId'],
        steps.updateExpressions,
      ),
      buildRow(place, warn) {
        rejectZeroPosition(place);
        return {
          ...place,
          source,
          sourceId: place.id ?? deriveId(place),
          cityId: steps.findCityId(place, warn),
          retired: false,
        };
      },
      ...steps.identification,
      listAdvice: steps.listAdvice,
    };
  },
};
