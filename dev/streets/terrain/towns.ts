import { readFile } from 'node:fs/promises';
import { getGeoNamesDumpPath } from '@nightpin/api/services/import/geoNamesDump';
import Flatbush from 'flatbush';
import { projectPosition } from '../geometry/mercator';
import { type Bounds, getBounds, getDistance, type Point } from '../geometry/segments';

/** A real settlement, in map coordinates. The plan is built up within `radius` of it. */
export interface Town {
  name: string;
  country: string;
  population: number;
  isNeighbourhood: boolean;
  centre: Point;
  radius: number;
}

/** Finds the towns whose built-up area may overlap `mapBounds`. */
export type TownFinder = (mapBounds: Bounds) => Town[];

const MIN_RADIUS = 1500;
const RADIUS_PER_ROOT_POPULATION = 9;

function parseTown(row: string): Town {
  const {
    1: name = '',
    4: lat,
    5: lng,
    7: featureCode,
    8: country = '',
    14: population,
  } = row.split('\t');
  return {
    name,
    country,
    population: Number(population),
    isNeighbourhood: featureCode === 'PPLX',
    centre: projectPosition({ lat: Number(lat), lng: Number(lng) }),
    radius: MIN_RADIUS + RADIUS_PER_ROOT_POPULATION * Math.sqrt(Number(population)),
  };
}

export async function loadTownFinder(): Promise<TownFinder> {
  const text = await readFile(getGeoNamesDumpPath(), 'utf8');
  const towns = text.trimEnd().split('\n').map(parseTown);
  const index = new Flatbush(towns.length);
  for (const { centre, radius } of towns) index.add(...getBounds([centre], radius));
  index.finish();
  return mapBounds => index.search(...mapBounds).flatMap(townIndex => towns[townIndex] ?? []);
}

/** 1 at the centre of a town, falling to 0 at its edge. */
export function getUrbanDensity(towns: Town[], mapPoint: Point): number {
  return towns.reduce(
    (density, { centre, radius }) => Math.max(density, 1 - getDistance(centre, mapPoint) / radius),
    0,
  );
}
