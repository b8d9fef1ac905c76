import type { TileAddress } from '@nightpin/core';
import { getTileBounds, getTileSize } from '../geometry/mercator';
import { createRectangle, sampleRing } from '../geometry/rings';
import { areOverlapping, getBounds, type Point } from '../geometry/segments';
import { unwarpPoint } from '../geometry/warp';
import type { DetailLevel } from '../plan/district';
import { mergeLayouts } from '../plan/layouts';
import type { StreetPlan } from '../plan/streetPlan';
import { drawStreets } from './drawStreets';
import {
  drawAreas,
  drawBuildings,
  drawLandAndSea,
  drawRivers,
  drawTownNames,
  type TileContext,
} from './tileLayers';
import { createTileWriter } from './tileWriter';

const MIN_NEIGHBOURHOOD_ZOOM = 10;
const MIN_BLOCK_ZOOM = 12;
const MIN_BUILDING_ZOOM = 15;
const MIN_VERTEX_SPACING = 50;

function selectDetailLevel(zoom: number): DetailLevel {
  if (zoom >= MIN_BLOCK_ZOOM) return 'blocks';
  return zoom >= MIN_NEIGHBOURHOOD_ZOOM ? 'neighbourhoods' : 'mainRoads';
}

export function renderTile(plan: StreetPlan, address: TileAddress): Uint8Array {
  const tileSize = getTileSize(address.z);
  const planOutline = sampleRing(createRectangle(getTileBounds(address)), tileSize / 8).map(
    unwarpPoint,
  );
  const planBounds = getBounds(planOutline, tileSize / 32);
  const isVisible = (points: Point[]): boolean => areOverlapping(getBounds(points), planBounds);
  const { streets, areas } = mergeLayouts(
    plan.findLayouts(planBounds, selectDetailLevel(address.z)),
  );
  const context: TileContext = {
    address,
    plan,
    planBounds,
    streets: streets.filter(({ start, end }) => isVisible([start, end])),
    areas: areas.filter(({ outline }) => isVisible(outline)),
    vertexSpacing: Math.max(MIN_VERTEX_SPACING, tileSize / 64),
    writer: createTileWriter(address),
  };
  drawLandAndSea(context);
  drawAreas(context);
  if (address.z >= MIN_NEIGHBOURHOOD_ZOOM) drawRivers(context);
  if (address.z >= MIN_BUILDING_ZOOM) drawBuildings(context);
  drawStreets(context);
  drawTownNames(context);
  return context.writer.encode();
}
