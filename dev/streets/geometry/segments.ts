import { clampNumber } from '@nightpin/core';

export type Point = [x: number, y: number];
export type Bounds = [minX: number, minY: number, maxX: number, maxY: number];

export interface Segment {
  start: Point;
  end: Point;
}

/** Lets a segment that ends on another count as meeting it, despite rounding. */
const FRACTION_TOLERANCE = 1e-6;

export function getDistance(from: Point, to: Point): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

export function getLength({ start, end }: Segment): number {
  return getDistance(start, end);
}

/** Radians anticlockwise from east. */
export function getAngle({ start, end }: Segment): number {
  return Math.atan2(end[1] - start[1], end[0] - start[0]);
}

export function movePoint([x, y]: Point, angle: number, distance: number): Point {
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance];
}

export function interpolatePoint({ start, end }: Segment, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** The fraction of `segment` at which it meets `other`, or null if it does not. */
export function findCrossing(segment: Segment, other: Segment): number | null {
  const dx = segment.end[0] - segment.start[0];
  const dy = segment.end[1] - segment.start[1];
  const otherDx = other.end[0] - other.start[0];
  const otherDy = other.end[1] - other.start[1];
  const offsetX = other.start[0] - segment.start[0];
  const offsetY = other.start[1] - segment.start[1];
  const determinant = dx * otherDy - dy * otherDx;
  const fraction = (offsetX * otherDy - offsetY * otherDx) / determinant;
  const otherFraction = (offsetX * dy - offsetY * dx) / determinant;
  const distanceFromMiddles = Math.max(Math.abs(fraction - 0.5), Math.abs(otherFraction - 0.5));
  return distanceFromMiddles <= 0.5 + FRACTION_TOLERANCE ? fraction : null;
}

export function findNearestPoint(segment: Segment, [x, y]: Point): Point {
  const { start, end } = segment;
  const dotProduct = (x - start[0]) * (end[0] - start[0]) + (y - start[1]) * (end[1] - start[1]);
  const fraction = dotProduct / getLength(segment) ** 2;
  return interpolatePoint(segment, clampNumber(fraction, 0, 1));
}

/** Points along `segment`, both ends included, at most `maxSpacing` apart. */
export function samplePoints(segment: Segment, maxSpacing: number): Point[] {
  const intervalCount = Math.ceil(getLength(segment) / maxSpacing) || 1;
  const points: Point[] = [];
  for (let index = 0; index <= intervalCount; index++) {
    points.push(interpolatePoint(segment, index / intervalCount));
  }
  return points;
}

export function getBounds(points: Point[], margin = 0): Bounds {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
  }
  return [minX - margin, minY - margin, maxX + margin, maxY + margin];
}

export function areOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3]
  );
}

/** The cells of a square grid that overlap `bounds`. */
export function listGridCells(bounds: Bounds, cellSize: number): [column: number, row: number][] {
  const [minX, minY, maxX, maxY] = bounds;
  const cells: [number, number][] = [];
  for (let column = Math.floor(minX / cellSize); column * cellSize <= maxX; column++) {
    for (let row = Math.floor(minY / cellSize); row * cellSize <= maxY; row++) {
      cells.push([column, row]);
    }
  }
  return cells;
}
