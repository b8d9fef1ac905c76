import type { Ring } from '../geometry/rings';
import { type Bounds, interpolatePoint, type Point, type Segment } from '../geometry/segments';
import { createSeededNoise } from '../geometry/warp';
import type { Water } from './water';

// One river winds from west to east within each horizontal band of the plan.

const BAND_HEIGHT = 12_000;
const VERTEX_SPACING = 125;
const WATER_HALF_WIDTH = 55;
/** To the quays, across the water and its green banks. */
const VALLEY_HALF_WIDTH = 105;

const getNoise = createSeededNoise('rivers');

function findBand(y: number): number {
  return Math.round(y / BAND_HEIGHT);
}

/** The point that lies `offset` north of the middle of the river, scaled by its local width. */
function getVertex(band: number, index: number, offset: number): Point {
  const x = index * VERTEX_SPACING;
  const course = 3300 * getNoise(x / 36_000, band * 7.3) + 520 * getNoise(x / 4200, band * 3.1);
  const widthFactor = 1 + 0.3 * getNoise(x / 3000, band * 5.7);
  return [x, band * BAND_HEIGHT + course + offset * widthFactor];
}

function getBankSegment(band: number, index: number, offset: number): Segment {
  return { start: getVertex(band, index, offset), end: getVertex(band, index + 1, offset) };
}

function listVertexIndexes(minX: number, maxX: number): number[] {
  const firstIndex = Math.floor(minX / VERTEX_SPACING);
  const length = Math.ceil(maxX / VERTEX_SPACING) - firstIndex;
  return Array.from({ length }, (_, index) => firstIndex + index);
}

export function isInValley([x, y]: Point, margin = 0): boolean {
  const index = Math.floor(x / VERTEX_SPACING);
  const getBankY = (offset: number): number =>
    interpolatePoint(getBankSegment(findBand(y), index, offset), x / VERTEX_SPACING - index)[1];
  return y > getBankY(-VALLEY_HALF_WIDTH) - margin && y < getBankY(VALLEY_HALF_WIDTH) + margin;
}

/** The segments of both quays that start within `bounds`. */
export function findQuays([minX, minY, maxX, maxY]: Bounds): Segment[] {
  const band = findBand((minY + maxY) / 2);
  return listVertexIndexes(minX, maxX)
    .flatMap(index => [-1, 1].map(side => getBankSegment(band, index, side * VALLEY_HALF_WIDTH)))
    .filter(({ start }) => start[1] >= minY && start[1] < maxY);
}

export function findValley(bounds: Bounds): Water {
  return { shoreline: findQuays(bounds), containsPoint: isInValley };
}

export function findRivers([minX, minY, maxX, maxY]: Bounds): { water: Ring; valley: Ring }[] {
  const indexes = listVertexIndexes(minX, maxX + VERTEX_SPACING);
  const createOutline = (band: number, halfWidth: number): Ring => [
    ...indexes.map(index => getVertex(band, index, -halfWidth)),
    ...indexes.map(index => getVertex(band, index, halfWidth)).reverse(),
  ];
  const firstBand = findBand(minY);
  return Array.from({ length: findBand(maxY) - firstBand + 1 }, (_, index) => ({
    water: createOutline(firstBand + index, WATER_HALF_WIDTH),
    valley: createOutline(firstBand + index, VALLEY_HALF_WIDTH),
  }));
}
