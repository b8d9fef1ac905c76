import type { Basemap } from '@nightpin/api/adapters/basemap/basemap.types';
import type { Router } from '@nightpin/api/adapters/router/router.types';
import { ApiError } from '@nightpin/core';
import { memoize } from './memoize';
import { loadStreetPlan } from './plan/streetPlan';
import { findSampleRoute } from './routing/findSampleRoute';
import { LAND_TILE_ZOOM } from './terrain/land';
import { renderTile } from './tiles/renderTile';

const SAMPLE_STREETS_CREDIT = 'Sample streets';
const MAX_ZOOM = 15;

const getStreetPlan = memoize(loadStreetPlan);

/** Routes along the sample streets wherever `realRouter` has no roads. */
export function createSampleRouter(realRouter: Router): Router {
  return {
    async findRoute(from, to, mode) {
      try {
        return await realRouter.findRoute(from, to, mode);
      } catch (error) {
        if (!(error instanceof ApiError && error.code === 'route_no_coverage')) throw error;
        return {
          ...findSampleRoute(await getStreetPlan(), from, to, mode),
          credit: SAMPLE_STREETS_CREDIT,
        };
      }
    },
  };
}

/** Draws the sample streets wherever `realBasemap` has no tile. */
export function createSampleBasemap(realBasemap: Basemap | null): Basemap {
  return {
    maxZoom: realBasemap?.maxZoom ?? MAX_ZOOM,
    attribution: realBasemap
      ? `${realBasemap.attribution} ${SAMPLE_STREETS_CREDIT}`
      : SAMPLE_STREETS_CREDIT,
    // The generator may have been edited since the last start.
    version: `sample-${Date.now()}`,
    async readTile(z, x, y) {
      const realTile = await realBasemap?.readTile(z, x, y);
      if (realTile) return realTile;
      return z < LAND_TILE_ZOOM ? null : renderTile(await getStreetPlan(), { z, x, y });
    },
  };
}
