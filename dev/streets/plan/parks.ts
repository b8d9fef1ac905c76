import { getCentre, getEdges, type Ring, smoothRing } from '../geometry/rings';
import { getDistance, interpolatePoint, type Point } from '../geometry/segments';
import type { Layout, Site } from './plan.types';
import { createStreetName } from './streetNames';

const LAKE_SHARE = 0.65;

function findNearestVertex(ring: Ring, point: Point): Point {
  return ring.reduce((nearest, vertex) =>
    getDistance(vertex, point) < getDistance(nearest, point) ? vertex : nearest,
  );
}

/** A circular walk, often around a lake, with a path to a gate on each side of the park. */
export function layOutPark(outline: Ring, { random, country }: Site): Layout {
  const centre = getCentre(outline);
  const edges = getEdges(outline);

  function createLoop(minScale: number, maxScale: number): Ring {
    const vertices = edges
      .flatMap(edge => [interpolatePoint(edge, 0.5), edge.end])
      .map(end => interpolatePoint({ start: centre, end }, random.nextFloat(minScale, maxScale)));
    return smoothRing(smoothRing(vertices));
  }

  const walk = createLoop(0.58, 0.82);
  const gatePaths = edges
    .map(edge => interpolatePoint(edge, random.nextFloat(0.3, 0.7)))
    .map(gate => ({ start: gate, end: findNearestVertex(walk, gate) }));
  const name = createStreetName('footpath', country, random);
  return {
    streets: [...getEdges(walk), ...gatePaths].map(path => ({ ...path, kind: 'footpath', name })),
    areas: random.nextBoolean(LAKE_SHARE)
      ? [{ kind: 'lake', outline: createLoop(0.18, 0.52) }]
      : [],
  };
}
