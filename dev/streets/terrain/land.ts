import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { TileAddress } from '@nightpin/core';
import { readLandPolygons } from '@nightpin/web/src/platform/map/baseLayers/worldAtlas';
import GeoJsonTiler from 'geojson-vt';
import { createArray } from '../../world/lists';
import { Random } from '../../world/random';
import { findTileAddress, getTileBounds, getTileSize } from '../geometry/mercator';
import { getEdges, isEnclosed, type Ring, smoothRing } from '../geometry/rings';
import { movePoint } from '../geometry/segments';
import type { Town, TownFinder } from './towns';

/** Finds the land polygons of a tile at `LAND_TILE_ZOOM`, in map coordinates. They may overlap. */
export type LandFinder = (address: TileAddress) => Ring[][];

export const LAND_TILE_ZOOM = 9;
const TILE_EXTENT = 16_384;
const POLYGON_TYPE = 3;
const ISLAND_VERTEX_COUNT = 9;
const MAX_ISLAND_RADIUS = 2000;

/** The atlas omits small islands and cuts off headlands, so a town in its sea gets land of its own. */
function createIsland({ name, centre, radius }: Town): Ring {
  const random = new Random(name);
  const meanRadius = Math.min(radius / 2, MAX_ISLAND_RADIUS);
  const outline = createArray(ISLAND_VERTEX_COUNT, index =>
    movePoint(
      centre,
      (2 * Math.PI * index) / ISLAND_VERTEX_COUNT,
      meanRadius * random.nextFloat(0.7, 1.3),
    ),
  );
  return smoothRing(smoothRing(outline));
}

async function loadLandTiler(): Promise<GeoJsonTiler> {
  const atlasPath = createRequire(import.meta.url).resolve('world-atlas/land-10m.json');
  const polygons = readLandPolygons(JSON.parse(await readFile(atlasPath, 'utf8')));
  return new GeoJsonTiler(
    {
      type: 'GeometryCollection',
      geometries: polygons.map(coordinates => ({ type: 'Polygon', coordinates })),
    },
    { maxZoom: LAND_TILE_ZOOM, indexMaxZoom: 0, extent: TILE_EXTENT },
  );
}

export async function loadLandFinder(findTowns: TownFinder): Promise<LandFinder> {
  const landTiler = await loadLandTiler();

  function readLand(address: TileAddress): Ring[][] {
    const [minX, , , maxY] = getTileBounds(address);
    const scale = getTileSize(address.z) / TILE_EXTENT;
    const readRing = (ring: Ring): Ring =>
      ring.map(([x, y]) => [minX + x * scale, maxY - y * scale]);
    const features = landTiler.getTile(address.z, address.x, address.y)?.features ?? [];
    return features.flatMap(({ type, geometry }) =>
      type === POLYGON_TYPE ? [geometry.map(readRing)] : [],
    );
  }

  function isOffshore({ centre }: Town): boolean {
    const polygons = readLand(findTileAddress(centre, LAND_TILE_ZOOM));
    return !isEnclosed(polygons.flat().flatMap(getEdges), centre);
  }

  return address => {
    const offshoreTowns = findTowns(getTileBounds(address)).filter(isOffshore);
    return [...readLand(address), ...offshoreTowns.map(town => [createIsland(town)])];
  };
}
