import { LRUCache } from 'lru-cache';
import { createRectangle } from '../geometry/rings';
import { type Bounds, getBounds, listGridCells } from '../geometry/segments';
import { loadLandFinder } from '../terrain/land';
import { createSea } from '../terrain/sea';
import { loadTownFinder } from '../terrain/towns';
import { createDistrict, type DetailLevel, type District, type Terrain } from './district';
import { DISTRICT_SIZE, MAX_CORNER_JITTER } from './mainRoads';
import type { Layout } from './plan.types';

/** Made-up streets for the whole world, as a pure function of position. */
export interface StreetPlan extends Terrain {
  /** The layouts of all districts that may reach into `planBounds`. */
  findLayouts: (planBounds: Bounds, level: DetailLevel) => Layout[];
}

const MAX_CACHED_DISTRICTS = 2000;

export async function loadStreetPlan(): Promise<StreetPlan> {
  const findTowns = await loadTownFinder();
  const terrain = { findTowns, sea: createSea(await loadLandFinder(findTowns)) };
  const districts = new LRUCache<string, District, [column: number, row: number]>({
    max: MAX_CACHED_DISTRICTS,
    memoMethod: (_key, _staleDistrict, { context }) => createDistrict(...context, terrain),
  });

  return {
    ...terrain,
    findLayouts(planBounds, level) {
      const searchBounds = getBounds(createRectangle(planBounds), MAX_CORNER_JITTER);
      return listGridCells(searchBounds, DISTRICT_SIZE).map(cell =>
        districts.memo(cell.join(), { context: cell })[level](),
      );
    },
  };
}
