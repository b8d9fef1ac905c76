import {
  type Bounds,
  getAngle,
  getLength,
  interpolatePoint,
  movePoint,
  type Point,
  samplePoints,
  type Segment,
} from './segments';

/** A polygon's outline. The functions that cut one need it convex and anticlockwise. */
export type Ring = Point[];

interface RingSplit {
  left: Ring;
  right: Ring;
  /** Null if the line misses the ring. */
  chord: Segment | null;
}

export function createRectangle([minX, minY, maxX, maxY]: Bounds): Ring {
  return [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ];
}

export function getEdges(ring: Ring): Segment[] {
  return ring.map((end, index) => ({ start: ring.at(index - 1) ?? end, end }));
}

export function getLongestEdge(ring: Ring): Segment {
  return getEdges(ring).reduce((longest, edge) =>
    getLength(edge) > getLength(longest) ? edge : longest,
  );
}

export function getArea(ring: Ring): number {
  return getEdges(ring).reduce(
    (sum, { start, end }) => sum + ((start[0] - end[0]) * (start[1] + end[1])) / 2,
    0,
  );
}

export function getCentre(ring: Ring): Point {
  return [
    ring.reduce((sum, point) => sum + point[0], 0) / ring.length,
    ring.reduce((sum, point) => sum + point[1], 0) / ring.length,
  ];
}

/** The even-odd rule, over the edges of any number of rings. */
export function isEnclosed(edges: Segment[], [x, y]: Point): boolean {
  let isInside = false;
  for (const edge of edges) {
    const { start, end } = edge;
    if (start[1] > y === end[1] > y) continue;
    if (x < interpolatePoint(edge, (y - start[1]) / (end[1] - start[1]))[0]) isInside = !isInside;
  }
  return isInside;
}

/** Cuts `ring` along the line through `origin` in the direction `angle`. */
export function splitRing(ring: Ring, origin: Point, angle: number): RingSplit {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const getOffset = (point: Point): number =>
    (point[1] - origin[1]) * cos - (point[0] - origin[0]) * sin;
  const left: Ring = [];
  const right: Ring = [];
  const crossings: Point[] = [];
  for (const edge of getEdges(ring)) {
    const startOffset = getOffset(edge.start);
    const endOffset = getOffset(edge.end);
    if (startOffset > 0 !== endOffset > 0) {
      const crossing = interpolatePoint(edge, startOffset / (startOffset - endOffset));
      for (const points of [left, right, crossings]) points.push(crossing);
    }
    (endOffset > 0 ? left : right).push(edge.end);
  }
  const [start, end] = crossings;
  return { left, right, chord: start && end ? { start, end } : null };
}

/** Cuts `ring` at right angles to its longest edge, `fraction` of the way along that edge. */
export function splitAcrossLongestEdge(ring: Ring, fraction: number, skewAngle = 0): RingSplit {
  const edge = getLongestEdge(ring);
  return splitRing(
    ring,
    interpolatePoint(edge, fraction),
    getAngle(edge) + Math.PI / 2 + skewAngle,
  );
}

/** Moves every edge inwards by `distance`. The result is empty if nothing remains. */
export function insetRing(ring: Ring, distance: number): Ring {
  return getEdges(ring).reduce((remainder, edge) => {
    const angle = getAngle(edge);
    return splitRing(remainder, movePoint(edge.start, angle + Math.PI / 2, distance), angle).left;
  }, ring);
}

/** One pass of Chaikin's corner cutting. */
export function smoothRing(ring: Ring): Ring {
  return getEdges(ring).flatMap(edge => [
    interpolatePoint(edge, 0.25),
    interpolatePoint(edge, 0.75),
  ]);
}

/** Adds vertices until they are at most `spacing` apart. */
export function sampleRing(ring: Ring, spacing: number): Ring {
  return getEdges(ring).flatMap(edge => samplePoints(edge, spacing).slice(1));
}
