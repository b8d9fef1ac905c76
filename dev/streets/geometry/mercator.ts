import {
  type Position,
  projectLatitude,
  type TileAddress,
  unprojectLatitude,
  wrapLongitude,
} from '@nightpin/core';
import type { Bounds, Point } from './segments';

// All lengths in the street plan are Web Mercator units: metres at the equator, less elsewhere.
const SPHERE_RADIUS = 6_378_137;
const WORLD_SIZE = 2 * Math.PI * SPHERE_RADIUS;
const UNITS_PER_DEGREE = WORLD_SIZE / 360;

export function projectPosition({ lat, lng }: Position): Point {
  return [lng * UNITS_PER_DEGREE, projectLatitude(lat) * UNITS_PER_DEGREE];
}

export function unprojectPoint([x, y]: Point): Position {
  return { lat: unprojectLatitude(y / UNITS_PER_DEGREE), lng: wrapLongitude(x / UNITS_PER_DEGREE) };
}

export function getTileSize(zoom: number): number {
  return WORLD_SIZE / 2 ** zoom;
}

export function getTileBounds({ z, x, y }: TileAddress): Bounds {
  const size = getTileSize(z);
  const minX = x * size - WORLD_SIZE / 2;
  const maxY = WORLD_SIZE / 2 - y * size;
  return [minX, maxY - size, minX + size, maxY];
}

export function findTileAddress([x, y]: Point, z: number): TileAddress {
  const size = getTileSize(z);
  return {
    z,
    x: Math.floor((x + WORLD_SIZE / 2) / size),
    y: Math.floor((WORLD_SIZE / 2 - y) / size),
  };
}
