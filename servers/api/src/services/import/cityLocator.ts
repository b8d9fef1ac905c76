import type { Position } from '@nightpin/core';
import type { Database } from '../../db/database';
import { type CityColumns, hashCityName, loadCityColumns } from './cityColumns';
import { indexCities, type VisitCities } from './cityIndex';

export interface CityLocator {
  /**
   * The city that a traveller would name for `position`, or null if none is within 100 km.
   * A nearby city called `cityName` wins; otherwise the nearest in proportion to its size does.
   */
  findCityId: (position: Position, cityName?: string | null) => string | null;
}

/** Most of the world's places are smaller, and matter only to positions close to them. */
const MIN_TOWN_POPULATION = 20_000;
const MIN_CITY_TO_DISTRICT_RATIO = 3;
const SEARCH_RADIUS_METRES = 25_000;
const REMOTE_SEARCH_RADIUS_METRES = 100_000;

/** Estimates the built-up area: 600 m for a village, 6.3 km for Paris, 12.5 km for London. */
function getRadiusMetres(population = 0): number {
  return 500 + 4 * Math.sqrt(population);
}

/** GeoNames lists many boroughs as towns. They lie inside a much larger city of the same region. */
function findDistricts(
  { lats, lngs, populations, regionHashes, capitalIndexes }: CityColumns,
  townIndexes: number[],
  visitCities: VisitCities,
): number[] {
  const districtIndexes: number[] = [];
  for (const index of townIndexes) {
    const centre = { lat: lats[index] ?? NaN, lng: lngs[index] ?? NaN };
    const population = populations[index] ?? 0;
    visitCities(centre, getRadiusMetres(population), otherIndex => {
      const isDistrict =
        (populations[otherIndex] ?? 0) * MIN_CITY_TO_DISTRICT_RATIO < population &&
        (regionHashes[otherIndex] === regionHashes[index] || regionHashes[otherIndex] === 0) &&
        !capitalIndexes.has(otherIndex);
      if (isDistrict) districtIndexes.push(otherIndex);
    });
  }
  return districtIndexes;
}

export async function loadCityLocator(db: Database): Promise<CityLocator> {
  const cities = await loadCityColumns(db);
  const { ids, populations, nameHashes } = cities;
  const townIndexes: number[] = [];
  const villageIndexes: number[] = [];
  populations.forEach((population, index) =>
    (population < MIN_TOWN_POPULATION ? villageIndexes : townIndexes).push(index),
  );
  const visitTowns = indexCities(cities, townIndexes);
  const visitVillages = indexCities(cities, villageIndexes);
  const districtIndexes = new Set([
    ...findDistricts(cities, townIndexes, visitTowns),
    ...findDistricts(cities, townIndexes, visitVillages),
  ]);

  function findWithin(position: Position, radiusMetres: number, nameHash?: number): string | null {
    let bestIndex = -1;
    let bestScore = Infinity;
    let reachMetres = radiusMetres;
    for (const visitCities of [visitTowns, visitVillages]) {
      visitCities(position, reachMetres, (index, distanceMetres) => {
        // A city with the given name scores below zero, and so below all others.
        const score =
          nameHash !== undefined && nameHashes[index] === nameHash
            ? distanceMetres - radiusMetres
            : distanceMetres / getRadiusMetres(populations[index]);
        if (score >= bestScore || districtIndexes.has(index)) return;
        bestIndex = index;
        bestScore = score;
      });
      if (bestScore < 0) break;
      // Without a name, a village that is farther than this cannot beat the best town.
      if (nameHash === undefined) {
        reachMetres = Math.min(radiusMetres, bestScore * getRadiusMetres(MIN_TOWN_POPULATION));
      }
    }
    return bestIndex < 0 ? null : String(ids[bestIndex]);
  }

  return {
    findCityId(position, cityName) {
      const nameHash = cityName ? hashCityName(cityName) : undefined;
      return (
        findWithin(position, SEARCH_RADIUS_METRES, nameHash) ??
        findWithin(position, REMOTE_SEARCH_RADIUS_METRES, nameHash)
      );
    },
  };
}
