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

interface CityQuery {
  position: Position;
  radiusMetres: number;
  nameHash: number | undefined;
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
  const { ids, populations, nameHashes, countryHashes, sectionIndexes } = cities;
  const townIndexes: number[] = [];
  const villageIndexes: number[] = [];
  populations.forEach((population, index) =>
    (population < MIN_TOWN_POPULATION ? villageIndexes : townIndexes).push(index),
  );
  const visitTowns = indexCities(cities, townIndexes);
  const visitVillages = indexCities(cities, villageIndexes);
  const wholeTownIndexes = townIndexes.filter(index => !sectionIndexes.has(index));
  const districtIndexes = new Set([
    ...sectionIndexes,
    ...findDistricts(cities, wholeTownIndexes, visitTowns),
    ...findDistricts(cities, wholeTownIndexes, visitVillages),
  ]);

  /** Returns -1 if no eligible city is within `radiusMetres`. */
  function findBestIndex(
    { position, radiusMetres, nameHash }: CityQuery,
    isEligible: (index: number) => boolean,
  ): number {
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
        if (score >= bestScore || !isEligible(index)) return;
        bestIndex = index;
        bestScore = score;
      });
      if (bestScore < 0) break;
      // Without a name, a village that is farther than this cannot beat the best town.
      if (nameHash === undefined) {
        reachMetres = Math.min(radiusMetres, bestScore * getRadiusMetres(MIN_TOWN_POPULATION));
      }
    }
    return bestIndex;
  }

  function findWithin(query: CityQuery): string | null {
    const bestIndex = findBestIndex(query, () => true);
    // A district is not the answer, but near a border it tells the country.
    const cityIndex = districtIndexes.has(bestIndex)
      ? findBestIndex(
          query,
          index => !districtIndexes.has(index) && countryHashes[index] === countryHashes[bestIndex],
        )
      : bestIndex;
    return cityIndex < 0 ? null : String(ids[cityIndex]);
  }

  return {
    findCityId(position, cityName) {
      const nameHash = cityName ? hashCityName(cityName) : undefined;
      return (
        findWithin({ position, radiusMetres: SEARCH_RADIUS_METRES, nameHash }) ??
        findWithin({ position, radiusMetres: REMOTE_SEARCH_RADIUS_METRES, nameHash })
      );
    },
  };
}
