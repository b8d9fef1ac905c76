import type { Position } from '@nightpin/core';
import type { Database } from '../../db/database';
import {
  listLocatedCities,
  type LocatedCity,
} from '../../db/repositories/import/cityLookup.repository';
import { createPositionGrid } from './positionGrid';

export interface CityLocator {
  /** The city that a traveller would name for `position`, or null if none is near. */
  findCityId: (position: Position) => string | null;
}

/** GeoNames' codes for a section of a city, and for historical, abandoned and destroyed places. */
const EXCLUDED_FEATURE_CODES = new Set<string | null>(['PPLX', 'PPLH', 'PPLCH', 'PPLQ', 'PPLW']);
const CAPITAL_FEATURE_CODE = 'PPLC';
const MIN_CITY_TO_DISTRICT_RATIO = 3;
const SEARCH_RADIUS_METRES = 25_000;
const REMOTE_SEARCH_RADIUS_METRES = 100_000;

/** Estimates the built-up area: 600 m for a village, 6.3 km for Paris, 12.5 km for London. */
function getRadiusMetres({ population }: LocatedCity): number {
  return 500 + 4 * Math.sqrt(population);
}

/** GeoNames lists many boroughs as towns. They lie inside a much larger city of the same region. */
function excludeDistricts(cities: LocatedCity[]): LocatedCity[] {
  const grid = createPositionGrid(cities);
  const districts = new Set<LocatedCity>();
  for (const city of cities) {
    grid.visitWithin(city, getRadiusMetres(city), other => {
      const isDistrict =
        other.population * MIN_CITY_TO_DISTRICT_RATIO < city.population &&
        other.country === city.country &&
        other.regionCode === city.regionCode &&
        other.featureCode !== CAPITAL_FEATURE_CODE;
      if (isDistrict) districts.add(other);
    });
  }
  return cities.filter(city => !districts.has(city));
}

export async function loadCityLocator(db: Database): Promise<CityLocator> {
  const cities = await listLocatedCities(db);
  const grid = createPositionGrid(
    excludeDistricts(cities.filter(city => !EXCLUDED_FEATURE_CODES.has(city.featureCode))),
  );

  function findWithin(position: Position, radiusMetres: number): string | null {
    let bestId: string | null = null;
    let bestScore = Infinity;
    grid.visitWithin(position, radiusMetres, (city, distanceMetres) => {
      const score = distanceMetres / getRadiusMetres(city);
      if (score >= bestScore) return;
      bestId = city.id;
      bestScore = score;
    });
    return bestId;
  }

  return {
    findCityId: position =>
      findWithin(position, SEARCH_RADIUS_METRES) ??
      findWithin(position, REMOTE_SEARCH_RADIUS_METRES),
  };
}
