import type { TileAddress } from '@nightpin/core';
import { LRUCache } from 'lru-cache';
import polygonClipping from 'polygon-clipping';
import { findTileAddress, getTileBounds } from '../geometry/mercator';
import {
  createRectangle,
  getCentre,
  getEdges,
  isEnclosed,
  type Ring,
  sampleRing,
} from '../geometry/rings';
import {
  areOverlapping,
  type Bounds,
  getBounds,
  type Point,
  type Segment,
} from '../geometry/segments';
import { unwarpPoint, warpPoint } from '../geometry/warp';
import { LAND_TILE_ZOOM, type LandFinder } from './land';
import type { Water } from './water';

export interface Sea {
  containsPoint: (planPoint: Point) => boolean;
  findWater: (planBounds: Bounds) => Water;
  /** The sea's polygons within a tile of at least `LAND_TILE_ZOOM`, in map coordinates. */
  findPolygons: (tile: TileAddress) => Ring[][];
}

interface SeaCell {
  mapPolygons: Ring[][];
  mapEdges: Segment[];
  planEdges: (Segment & { bounds: Bounds })[];
}

const MAX_CACHED_CELLS = 64;
const SHORELINE_SPACING = 200;

export function createSea(findLand: LandFinder): Sea {
  const cells = new LRUCache<string, SeaCell, TileAddress>({
    max: MAX_CACHED_CELLS,
    memoMethod: (_key, _staleCell, { context }) => createCell(context),
  });

  function createCell(address: TileAddress): SeaCell {
    const outline = createRectangle(getTileBounds(address));
    const mapPolygons = polygonClipping.difference([outline], findLand(address));
    const planEdges = mapPolygons
      .flat()
      .flatMap(ring => getEdges(sampleRing(ring, SHORELINE_SPACING).map(unwarpPoint)))
      .map(edge => ({ ...edge, bounds: getBounds([edge.start, edge.end]) }));
    return { mapPolygons, mapEdges: mapPolygons.flat().flatMap(getEdges), planEdges };
  }

  function getCell(mapPoint: Point): SeaCell {
    const address = findTileAddress(mapPoint, LAND_TILE_ZOOM);
    return cells.memo(`${address.x}/${address.y}`, { context: address });
  }

  function containsPoint(planPoint: Point): boolean {
    const mapPoint = warpPoint(planPoint);
    return isEnclosed(getCell(mapPoint).mapEdges, mapPoint);
  }

  return {
    containsPoint,
    findWater(planBounds) {
      const nearbyCells = new Set(createRectangle(planBounds).map(warpPoint).map(getCell));
      return {
        shoreline: [...nearbyCells].flatMap(({ planEdges }) =>
          planEdges.filter(edge => areOverlapping(edge.bounds, planBounds)),
        ),
        containsPoint,
      };
    },
    findPolygons(tile) {
      const outline = createRectangle(getTileBounds(tile));
      const { mapPolygons } = getCell(getCentre(outline));
      return polygonClipping.intersection([outline], mapPolygons);
    },
  };
}
