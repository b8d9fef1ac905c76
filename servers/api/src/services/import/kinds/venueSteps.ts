import type { Position } from '@nightpin/core';
import { mapSourceCityIds } from '../../../db/repositories/import/cityLookup.repository';
import {
  adoptStoredIds,
  countRowsWithoutCity,
  hasDerivedIds,
} from '../../../db/repositories/import/locatedRows.repository';
import type { Fragment, RowSet } from '../../../db/repositories/import/sqlFragments';
import { STORED_CITY_UNLESS_MOVED } from '../../../db/repositories/import/updateExpressions';
import { loadCityLocator } from '../cityLocator';
import type { FieldValues } from '../fieldSchema';
import { quoteCell, type Warn } from '../recordParser';
import type { ImportContext, ImportPlan } from './kind.types';
import type { CITY_REFERENCE_FIELDS } from './locatedRows';

type Venue = Position & FieldValues<typeof CITY_REFERENCE_FIELDS>;

/** The parts of a plan that hotels and places share. */
interface VenueSteps {
  findCityId: (venue: Venue, warn: Warn) => string | null;
  updateExpressions: Record<string, Fragment>;
  identification: Pick<ImportPlan, 'resolveReferences' | 'assignsFileIds'>;
  listAdvice: (rows: RowSet) => Promise<string[]>;
}

const NO_ID_ADVICE =
  'The file has no id column, so rows are identified by name and position. If a column holds their ids, pass --map id=Column.';

export async function createVenueSteps(
  { db, source, mapping: { sources } }: ImportContext,
  table: 'hotels' | 'places',
): Promise<VenueSteps> {
  const cityLocator = await loadCityLocator(db);
  const cityIds = sources.has('cityId') ? await mapSourceCityIds(db, source) : undefined;
  const usesDerivedIds = !sources.has('id') || (await hasDerivedIds(db, table, source));

  return {
    findCityId(venue, warn) {
      if (venue.cityId && cityIds?.size) {
        const cityId = cityIds.get(venue.cityId);
        if (cityId) return cityId;
        warn(`cityId ${quoteCell(venue.cityId)} is not a city of this source; imported without it`);
      }
      return cityLocator.findCityId(venue, venue.city);
    },
    updateExpressions:
      sources.has('city') || cityIds?.size ? {} : { cityId: STORED_CITY_UNLESS_MOVED },
    identification: usesDerivedIds
      ? { resolveReferences: () => adoptStoredIds(db, table), assignsFileIds: true }
      : {},
    async listAdvice(rows) {
      const advice = sources.has('id') ? [] : [NO_ID_ADVICE];
      if (cityIds?.size === 0) {
        advice.push(
          `cityId has no effect until "import cities" provides the cities of source "${source}".`,
        );
      }
      const rowCount = await countRowsWithoutCity(db, rows);
      if (rowCount > 0) {
        advice.push(
          `No city is within 100 km of ${rowCount} of the rows. Unless they are remote, run "init" or check for swapped lat and lng, then import again.`,
        );
      }
      return advice;
    },
  };
}
