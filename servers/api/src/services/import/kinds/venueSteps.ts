import type { Position } from '@nightpin/core';
import { mapSourceCityIds } from '../../../db/repositories/import/cityLookup.repository';
import { hasSourceRows } from '../../../db/repositories/import/directCopy.repository';
import {
  adoptStoredIds,
  hasDerivedIds,
} from '../../../db/repositories/import/locatedRows.repository';
import type { Fragment } from '../../../db/repositories/import/sqlFragments';
import { assignStagedCityIds } from '../../../db/repositories/import/stagedCityIds.repository';
import { STORED_CITY_UNLESS_MOVED } from '../../../db/repositories/import/updateExpressions';
import { type CityLocator, loadCityLocator } from '../cityLocator';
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
  listAdvice: () => string[];
}

const NO_ID_ADVICE =
  'The file has no id column, so rows are identified by name and position. If a column holds their ids, pass --map id=Column.';

export async function createVenueSteps(
  { db, source, mapping: { sources } }: ImportContext,
  table: 'hotels' | 'places',
): Promise<VenueSteps> {
  const cityIds = sources.has('cityId') ? await mapSourceCityIds(db, source) : undefined;
  const usesDerivedIds = !sources.has('id') || (await hasDerivedIds(db, table, source));

  const namesCities = sources.has('city') || Boolean(cityIds?.size);
  // Rows that have not moved keep their city, so a reload locates only the others, after staging.
  const defersLocating = !namesCities && (await hasSourceRows(db, table, source));
  let cityLocator = defersLocating ? null : await loadCityLocator(db);
  let remoteRowCount = 0;

  function locateCity(
    locator: CityLocator,
    position: Position,
    cityName?: string | null,
  ): string | null {
    const cityId = locator.findCityId(position, cityName);
    if (cityId === null) remoteRowCount += 1;
    return cityId;
  }

  async function resolveReferences(): Promise<void> {
    if (usesDerivedIds) await adoptStoredIds(db, table);
    if (!defersLocating) return;
    await assignStagedCityIds(db, table, async positions => {
      const locator = (cityLocator ??= await loadCityLocator(db));
      return positions.map(position => locateCity(locator, position));
    });
  }

  return {
    findCityId(venue, warn) {
      if (venue.cityId && cityIds?.size) {
        const cityId = cityIds.get(venue.cityId);
        if (cityId) return cityId;
        warn(`cityId ${quoteCell(venue.cityId)} is not a city of this source; imported without it`);
      }
      return cityLocator && locateCity(cityLocator, venue, venue.city);
    },
    updateExpressions: namesCities ? {} : { cityId: STORED_CITY_UNLESS_MOVED },
    identification: { resolveReferences, assignsFileIds: usesDerivedIds },
    listAdvice() {
      const advice = sources.has('id') ? [] : [NO_ID_ADVICE];
      if (cityIds?.size === 0) {
        advice.push(
          `cityId has no effect until "import cities" provides the cities of source "${source}".`,
        );
      }
      if (remoteRowCount > 0) {
        advice.push(
          `No city is within 100 km of ${remoteRowCount} of the rows. Unless they are remote, run "init" or check for swapped lat and lng, then import again.`,
        );
      }
      return advice;
    },
  };
}
