import type { TileAddress } from '@nightpin/core';
import { getTileBounds } from '../geometry/mercator';
import { createRectangle, sampleRing } from '../geometry/rings';
import { areOverlapping, type Bounds, getBounds, type Point } from '../geometry/segments';
import { warpPoint } from '../geometry/warp';
import { layOutBuildings } from '../plan/buildings';
import type { Layout } from '../plan/plan.types';
import type { StreetPlan } from '../plan/streetPlan';
import { findRivers, isInValley } from '../terrain/rivers';
import type { TileWriter } from './tileWriter';

// Layer names and tags follow the Protomaps basemap schema.

export interface TileContext extends Layout {
  address: TileAddress;
  plan: StreetPlan;
  planBounds: Bounds;
  /** How finely a straight line is sampled, so that it looks smooth once warped. */
  vertexSpacing: number;
  writer: TileWriter;
}

const QUAY_SETBACK = 8;
const MIN_NEIGHBOURHOOD_NAME_ZOOM = 12;

export function drawLandAndSea({ address, plan, writer }: TileContext): void {
  writer.addPolygon('earth', { kind: 'earth' }, [createRectangle(getTileBounds(address))]);
  for (const rings of plan.sea.findPolygons(address)) {
    writer.addPolygon('water', { kind: 'ocean' }, rings);
  }
}

export function drawRivers({ planBounds, writer }: TileContext): void {
  for (const { water, valley } of findRivers(planBounds)) {
    writer.addPolygon('landuse', { kind: 'park' }, [valley.map(warpPoint)]);
    writer.addPolygon('water', { kind: 'water' }, [water.map(warpPoint)]);
  }
}

export function drawAreas({ areas, vertexSpacing, writer }: TileContext): void {
  for (const { kind, outline } of areas) {
    if (kind === 'residential') continue;
    const ring = sampleRing(outline, vertexSpacing).map(warpPoint);
    writer.addPolygon(kind === 'lake' ? 'water' : 'landuse', { kind }, [ring]);
  }
}

export function drawBuildings({ areas, plan, writer }: TileContext): void {
  const isDry = (corner: Point): boolean =>
    !isInValley(corner, QUAY_SETBACK) && !plan.sea.containsPoint(corner);
  const buildings = areas
    .filter(({ kind }) => kind === 'residential')
    .flatMap(({ outline }) => layOutBuildings(outline))
    .filter(building => building.every(isDry));
  for (const building of buildings) {
    writer.addPolygon('buildings', { kind: 'building' }, [building.map(warpPoint)]);
  }
}

export function drawTownNames({ address, plan, writer }: TileContext): void {
  const tileBounds = getTileBounds(address);
  for (const { name, centre, population, isNeighbourhood } of plan.findTowns(tileBounds)) {
    const magnitude = Math.log10(population + 1);
    const minZoom = Math.min(
      MIN_NEIGHBOURHOOD_NAME_ZOOM,
      isNeighbourhood ? Infinity : 18 - 2 * magnitude,
    );
    if (address.z < minZoom || !areOverlapping(getBounds([centre]), tileBounds)) continue;
    const kind = isNeighbourhood ? 'neighbourhood' : 'locality';
    const tags = { kind, name, min_zoom: minZoom, population_rank: Math.floor(1.5 * magnitude) };
    writer.addPoint('places', tags, centre);
  }
}
