import { Random } from '../../world/random';
import type { Ring } from '../geometry/rings';
import { getDistance, interpolatePoint, type Point, type Segment } from '../geometry/segments';
import type { Site, Street, StreetKind } from './plan.types';
import { createStreetName } from './streetNames';

// Main roads follow a jittered lattice. Each cell is a district, which owns its south and west road.

export const DISTRICT_SIZE = 2000;
/** Below a quarter of `DISTRICT_SIZE`, every district stays convex. */
export const MAX_CORNER_JITTER = 490;
const HIGHWAY_SHARE = 0.16;
const RURAL_AVENUE_SHARE = 0.45;
const DIAGONAL_SHARE = 0.4;
const DISTRICTS_PER_NAME = 3;

function getCorner(column: number, row: number): Point {
  const random = new Random(`corner ${column} ${row}`);
  const nextJitter = (): number => random.nextFloat(-MAX_CORNER_JITTER, MAX_CORNER_JITTER);
  return [column * DISTRICT_SIZE + nextJitter(), row * DISTRICT_SIZE + nextJitter()];
}

/** A road keeps its name and kind over several districts of the lattice line `lineId`. */
function createLatticeRoad(segment: Segment, lineId: string, index: number, site: Site): Street {
  const random = new Random(`${lineId} ${Math.floor(index / DISTRICTS_PER_NAME)}`);
  const name = createStreetName('avenue', site.country, random);
  const isUrban = site.getDensity(interpolatePoint(segment, 0.5)) > 0;
  const localKind: StreetKind =
    isUrban || random.nextBoolean(RURAL_AVENUE_SHARE) ? 'avenue' : 'residential';
  const kind = new Random(lineId).nextBoolean(HIGHWAY_SHARE) ? 'highway' : localKind;
  return { ...segment, kind, name };
}

/** A district's main roads, and the one or two sectors that lie between main roads. */
export function layOutMainRoads(
  column: number,
  row: number,
  site: Site,
): { streets: Street[]; sectors: Ring[] } {
  const southWest = getCorner(column, row);
  const southEast = getCorner(column + 1, row);
  const northEast = getCorner(column + 1, row + 1);
  const northWest = getCorner(column, row + 1);
  const streets = [
    createLatticeRoad({ start: southWest, end: southEast }, `row ${row}`, column, site),
    createLatticeRoad({ start: southWest, end: northWest }, `column ${column}`, row, site),
  ];
  const hasDiagonal = site.getDensity(southWest) > 0 && site.random.nextBoolean(DIAGONAL_SHARE);
  if (!hasDiagonal) return { streets, sectors: [[southWest, southEast, northEast, northWest]] };

  const [start, right, end, left] =
    getDistance(southWest, northEast) < getDistance(southEast, northWest)
      ? [southWest, southEast, northEast, northWest]
      : [southEast, northEast, northWest, southWest];
  const name = createStreetName('avenue', site.country, site.random);
  return {
    streets: [...streets, { start, end, kind: 'avenue', name }],
    sectors: [
      [start, right, end],
      [end, left, start],
    ],
  };
}
