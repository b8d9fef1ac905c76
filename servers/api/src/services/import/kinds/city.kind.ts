import { SOURCE_KEY } from '../../../db/repositories/import/mergeTarget';
import {
  copyStoredCityIdentity,
  linkCitiesByName,
  unlinkNamesakes,
} from '../../../db/repositories/import/stagedCities.repository';
import { KNOWN_POPULATION } from '../../../db/repositories/import/updateExpressions';
import { OperatorError } from '../../../operatorError';
import { filterMappedFields } from '../columnMapping';
import { Field } from '../fieldSchema';
import { GEONAMES_LAYOUT } from '../layouts/geoNames.layout';
import { parseCountry } from '../values/countries';
import { parseList } from '../values/lists';
import { parseCount } from '../values/numbers';
import { rejectZeroPosition } from '../values/position';
import { parseLabel } from '../values/text';
import { GUIDE_FIELDS } from './guide.kind';
import type { ImportKind } from './kind.types';
import { deriveId, LOCATED_FIELDS } from './locatedRows';

const CITY_SCHEMA = {
  ...LOCATED_FIELDS,
  country: Field.Required(parseCountry),
  population: Field.Strict(parseCount, 0),
  featureCode: Field.Optional(parseLabel),
  regionCode: Field.Optional(parseLabel),
  countyCode: Field.Optional(parseLabel),
  alternateNames: Field.List(parseList),
  ...GUIDE_FIELDS,
};

export const CITY_KIND: ImportKind<typeof CITY_SCHEMA> = {
  schema: CITY_SCHEMA,
  layouts: [GEONAMES_LAYOUT],

  createPlan({ db, source, mapping, options }) {
    if (options.replace) {
      throw new OperatorError(
        '--replace does not apply to cities: hotels and reviews refer to them.',
      );
    }
    const columns = [...mapping.sources.keys()].filter(field => field !== 'id');
    const hasGuides = filterMappedFields(mapping, Object.keys(GUIDE_FIELDS)).length > 0;
    const isGeoNames = source === GEONAMES_LAYOUT.name;
    return {
      target: {
        table: 'cities',
        keyColumns: SOURCE_KEY,
        columns: hasGuides ? [...columns, 'guideSource'] : columns,
        updateExpressions: { population: KNOWN_POPULATION },
        ownedRows: { source },
        removal: 'delete',
      },
      buildRow(city) {
        rejectZeroPosition(city);
        return { ...city, source, sourceId: city.id ?? deriveId(city), guideSource: source };
      },
      // An operator's "Paris" and GeoNames' are one city, which has the operator's id and name.
      assignsFileIds: !isGeoNames && mapping.sources.has('id'),
      async resolveReferences() {
        await linkCitiesByName(db, { excludedSource: source });
        await unlinkNamesakes(db, source);
        if (isGeoNames) await copyStoredCityIdentity(db, { excludedSource: source });
      },
    };
  },
};
