import { Random } from '../../world/random';
import { createRectangle, getCentre } from '../geometry/rings';
import { type Bounds, getBounds, type Point } from '../geometry/segments';
import { warpPoint } from '../geometry/warp';
import { memoize } from '../memoize';
import { findQuays, findValley } from '../terrain/rivers';
import type { Sea } from '../terrain/sea';
import { getUrbanDensity, type TownFinder } from '../terrain/towns';
import { clipToLand } from '../terrain/water';
import { layOutBlocks } from './blocks';
import { mergeLayouts } from './layouts';
import { DISTRICT_SIZE, layOutMainRoads, MAX_CORNER_JITTER } from './mainRoads';
import { layOutNeighbourhoods } from './neighbourhoods';
import { layOutPark } from './parks';
import type { Area, Layout, Site, Street, StreetKind } from './plan.types';
import { createStreetName } from './streetNames';

/** Each level includes the coarser ones. */
export type DetailLevel = 'mainRoads' | 'neighbourhoods' | 'blocks';

/** Computes each level on first use, so that distant views pay only for what they show. */
export type District = Record<DetailLevel, () => Layout>;

export interface Terrain {
  findTowns: TownFinder;
  sea: Sea;
}

const MAX_BRIDGE_LENGTHS: Record<StreetKind, { river: number; sea: number }> = {
  highway: { river: 700, sea: 2000 },
  avenue: { river: 450, sea: 2000 },
  collector: { river: 300, sea: 0 },
  residential: { river: 0, sea: 0 },
  footpath: { river: 0, sea: 0 },
};
const WATER_SEARCH_MARGIN = MAX_CORNER_JITTER + 200;
const COUNTRY_SEARCH_RADIUS = 4000;

function layOutInterior({ kind, outline }: Area, site: Site): Layout {
  if (kind === 'residential') return layOutBlocks(outline, site);
  const ground = { streets: [], areas: [{ kind, outline }] };
  return kind === 'park' ? mergeLayouts([ground, layOutPark(outline, site)]) : ground;
}

function createSite(seed: string, centre: Point, findTowns: TownFinder): Site {
  const towns = findTowns(getBounds([warpPoint(centre)], COUNTRY_SEARCH_RADIUS));
  return {
    random: new Random(seed),
    country: towns[0]?.country ?? '',
    getDensity: point => getUrbanDensity(towns, warpPoint(point)),
  };
}

export function createDistrict(column: number, row: number, terrain: Terrain): District {
  const [minX, minY] = [column * DISTRICT_SIZE, row * DISTRICT_SIZE];
  const cell: Bounds = [minX, minY, minX + DISTRICT_SIZE, minY + DISTRICT_SIZE];
  const cellOutline = createRectangle(cell);
  const site = createSite(`district ${column} ${row}`, getCentre(cellOutline), terrain.findTowns);
  const surroundings = getBounds(cellOutline, WATER_SEARCH_MARGIN);
  const sea = terrain.sea.findWater(surroundings);
  const valley = findValley(surroundings);

  const clipAtSea = (street: Street): Street[] =>
    clipToLand(street, sea, MAX_BRIDGE_LENGTHS[street.kind].sea);
  const clipAtWater = (street: Street): Street[] =>
    clipToLand(street, valley, MAX_BRIDGE_LENGTHS[street.kind].river).flatMap(clipAtSea);

  /** Adds the streets of `parts` to `coarserStreets`, and keeps only the areas of `parts`. */
  function refineLayout(coarserStreets: Street[], parts: Layout[]): Layout {
    const { streets, areas } = mergeLayouts(parts);
    return { streets: [...coarserStreets, ...streets.flatMap(clipAtWater)], areas };
  }

  function createQuays(): Street[] {
    const name = createStreetName('quay', site.country, site.random);
    return findQuays(cell).flatMap(quay => clipAtSea({ ...quay, kind: 'residential', name }));
  }

  const { streets, sectors } = layOutMainRoads(column, row, site);
  const mainRoads = memoize(() => refineLayout([], [{ streets, areas: [] }]));
  const neighbourhoods = memoize(() =>
    refineLayout(
      mainRoads().streets,
      sectors.map(sector => layOutNeighbourhoods(sector, site)),
    ),
  );
  const blocks = memoize(() => {
    const coarser = neighbourhoods();
    const interiors = coarser.areas.map(area => layOutInterior(area, site));
    return refineLayout([...coarser.streets, ...createQuays()], interiors);
  });
  return { mainRoads, neighbourhoods, blocks };
}
