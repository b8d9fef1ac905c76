import { SOURCE_KEY } from '../../../db/repositories/import/mergeTarget';
import {
  copyStoredCityIdentity,
  linkCitiesById,
  linkCitiesByName,
  rejectUnknownCities,
} from '../../../db/repositories/import/stagedCities.repository';
import { filterMappedFields, requireFields } from '../columnMapping';
import { Field } from '../fieldSchema';
import { GEONAMES_LAYOUT } from '../layouts/geoNames.layout';
import { parseCountry } from '../values/countries';
import { parseList } from '../values/lists';
import { parseLatitude, parseLongitude, rejectZeroPosition } from '../values/position';
import { parseId, parseLabel, parseText } from '../values/text';
import { InvalidValueError } from '../values/valueErrors';
import type { ImportKind } from './kind.types';

export const GUIDE_FIELDS = {
  description: Field.Optional(parseText),
  tips: Field.List(parseList),
};

const GUIDE_SCHEMA = {
  id: Field.Strict(parseId, null),
  name: Field.Strict(parseLabel, null),
  country: Field.Strict<string | null>(parseCountry, null),
  lat: Field.Strict<number | null>(parseLatitude, null),
  lng: Field.Strict<number | null>(parseLongitude, null),
  ...GUIDE_FIELDS,
};

/** A guide is written onto its city. A city that is unknown but fully described is added. */
export const GUIDE_KIND: ImportKind<typeof GUIDE_SCHEMA> = {
  schema: GUIDE_SCHEMA,
  columnAliases: { id: ['cityId'], name: ['city'] },

  createPlan({ db, source, mapping }) {
    if (!mapping.sources.has('id')) requireFields(mapping, ['name']);
    if (!mapping.sources.has('tips')) requireFields(mapping, ['description']);
    const guideColumns = filterMappedFields(mapping, Object.keys(GUIDE_FIELDS));
    return {
      target: {
        table: 'cities',
        keyColumns: SOURCE_KEY,
        columns: ['name', 'country', 'lat', 'lng', 'guideSource', ...guideColumns],
        ownedRows: { guideSource: source },
        removal: { guideSource: null, description: null, tips: [] },
      },
      buildRow(guide) {
        const { id, name, country, lat, lng } = guide;
        rejectZeroPosition(guide);
        const sourceId = name ? [name, country, lat, lng].join('|') : id;
        if (!sourceId) throw new InvalidValueError('name is missing');
        return { ...guide, source, sourceId, guideSource: source };
      },
      async resolveReferences(reportSkipped) {
        await linkCitiesById(db, GEONAMES_LAYOUT.name);
        await linkCitiesByName(db, { excludedSource: null });
        await copyStoredCityIdentity(db, { excludedSource: null });
        reportSkipped(await rejectUnknownCities(db));
      },
    };
  },
};
