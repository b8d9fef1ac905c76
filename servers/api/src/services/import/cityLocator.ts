import type { Position } from '@nightpin/core';
import type { Database } from '../../db/database';
import {
  type LocatedCity,
  readLocatedCities,
} from '../../db/repositories/import/cityLookup.repository';
import { createPositionGrid } from './positionGrid';
import { foldName } from './values/text';

export interface CityLocator {
  /**
   * The city that a traveller would name for `position`, or null if none is within 100 km.
   * A nearby city called `cityName` wins; otherwise the nearest in proportion to its size does.
   */
  findCityId: (position: Position, cityName?: string | null) => string | null;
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

/** Returns the cities with their names folded for comparison. */
async function loadCities(db: Database): Promise<LocatedCity[]> {
  const cities: LocatedCity[] = [];
  for await (const page of readLocatedCities(db)) {
    for (const city of page) {
      if (EXCLUDED_FEATURE_CODES.has(city.featureCode)) continue;
      cities.push({ ...city, name: foldName(city.name) });
    }
  }
  return cities;
}

export async function loadCityLocator(db: Database): Promise<CityLocator> {
  const grid = createPositionGrid(excludeDistricts(await loadCities(db)));

  function findWithin(position: Position, radiusMetres: number, name?: string): string | null {
    let bestId: string | null = null;
    let bestScore = Infinity;
    grid.visitWithin(position, radiusMetres, (city, distanceMetres) => {
      // The score of a city with the given name is negative, and so below all others.
      const score =
        city.name === name ? distanceMetres - radiusMetres : distanceMetres / getRadiusMetres(city);
      if (score >= bestScore) return;
      bestId = city.id;
      bestScore = score;
    });
    return bestId;
  }

  return {
    findCityId(position, cityName) {
      const name = cityName ? foldName(cityName) : undefined;
      return (
        findWithin(position, SEARCH_RADIUS_METRES, name) ??
        findWithin(position, REMOTE_SEARCH_RADIUS_METRES, name)
      );
    },
  };
}
