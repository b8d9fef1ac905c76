import {
  createBBoxAround,
  EARTH_RADIUS_METRES,
  type Position,
  splitAtAntimeridian,
} from '@nightpin/core';
import KDBush from 'kdbush';
import type { Database } from '../../db/database';
import { type CityColumns, hashCityName, loadCityColumns } from './cityColumns';

export interface CityLocator {
  /**
   * The city that a traveller would name for `position`, or null if none is within 100 km.
   * A nearby city called `cityName` wins; otherwise the nearest in proportion to its size does.
   */
  findCityId: (position: Position, cityName?: string | null) => string | null;
}

type VisitCities = (
  centre: Position,
  radiusMetres: number,
  visit: (cityIndex: number, distanceMetres: number) => void,
) => void;

const METRES_PER_DEGREE = (EARTH_RADIUS_METRES * Math.PI) / 180;
const MIN_CITY_TO_DISTRICT_RATIO = 3;
const SEARCH_RADIUS_METRES = 25_000;
const REMOTE_SEARCH_RADIUS_METRES = 100_000;

/** Estimates the built-up area: 600 m for a village, 6.3 km for Paris, 12.5 km for London. */
function getRadiusMetres(population = 0): number {
  return 500 + 4 * Math.sqrt(population);
}

/** Distances use a flat projection around the centre, which is accurate at these radii. */
function indexPositions({ lats, lngs }: CityColumns): VisitCities {
  const tree = new KDBush(lats.length);
  lats.forEach((lat, index) => tree.add(lngs[index] ?? NaN, lat));
  tree.finish();

  return (centre, radiusMetres, visit) => {
    const { lat, lng } = centre;
    const lngScale = Math.cos((lat * Math.PI) / 180);
    for (const bbox of splitAtAntimeridian(createBBoxAround(centre, radiusMetres))) {
      for (const index of tree.range(...bbox)) {
        const lngGap = Math.abs((lngs[index] ?? NaN) - lng);
        const x = Math.min(lngGap, 360 - lngGap) * lngScale;
        const y = (lats[index] ?? NaN) - lat;
        const distanceMetres = Math.round(Math.sqrt(x * x + y * y) * METRES_PER_DEGREE);
        if (distanceMetres <= radiusMetres) visit(index, distanceMetres);
      }
    }
  };
}

/** GeoNames lists many boroughs as towns. They lie inside a much larger city of the same region. */
function flagDistricts(cities: CityColumns, visitCities: VisitCities): boolean[] {
  const { lats, lngs, populations, regionHashes, capitalIndexes } = cities;
  const isDistrict = populations.map(() => false);
  populations.forEach((population, index) => {
    const centre = { lat: lats[index] ?? NaN, lng: lngs[index] ?? NaN };
    visitCities(centre, getRadiusMetres(population), otherIndex => {
      isDistrict[otherIndex] ||=
        (populations[otherIndex] ?? 0) * MIN_CITY_TO_DISTRICT_RATIO < population &&
        (regionHashes[otherIndex] === regionHashes[index] || regionHashes[otherIndex] === 0) &&
        !capitalIndexes.has(otherIndex);
    });
  });
  return isDistrict;
}

export async function loadCityLocator(db: Database): Promise<CityLocator> {
  const cities = await loadCityColumns(db);
  const { ids, populations, nameHashes } = cities;
  const visitCities = indexPositions(cities);
  const isDistrict = flagDistricts(cities, visitCities);

  function findWithin(position: Position, radiusMetres: number, nameHash: number): string | null {
    let bestIndex = -1;
    let bestScore = Infinity;
    visitCities(position, radiusMetres, (index, distanceMetres) => {
      // A city with the given name scores below zero, and so below all others.
      const score =
        nameHashes[index] === nameHash
          ? distanceMetres - radiusMetres
          : distanceMetres / getRadiusMetres(populations[index]);
      if (score >= bestScore || isDistrict[index]) return;
      bestIndex = index;
      bestScore = score;
    });
    return bestIndex < 0 ? null : String(ids[bestIndex]);
  }

  return {
    findCityId(position, cityName) {
      const nameHash = cityName ? hashCityName(cityName) : NaN;
      return (
        findWithin(position, SEARCH_RADIUS_METRES, nameHash) ??
        findWithin(position, REMOTE_SEARCH_RADIUS_METRES, nameHash)
      );
    },
  };
}
