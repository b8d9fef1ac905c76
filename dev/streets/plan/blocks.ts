import { createArray } from '../../world/lists';
import {
  getArea,
  getCentre,
  getLongestEdge,
  type Ring,
  splitAcrossLongestEdge,
  splitRing,
} from '../geometry/rings';
import { getAngle, movePoint, type Point, type Segment } from '../geometry/segments';
import { mergeLayouts } from './layouts';
import type { Layout, Site, Street } from './plan.types';
import { createStreetName } from './streetNames';

interface GridLine {
  origin: Point;
  angle: number;
}

const MAX_BLOCK_AREA = 32_000;
/** Smaller blocks, which remain where a grid meets a road at an angle, become gardens. */
const MIN_BLOCK_AREA = 2500;

function createStreets(chord: Segment | null, { country, random }: Site): Street[] {
  const name = createStreetName('street', country, random);
  return chord ? [{ ...chord, kind: 'residential', name }] : [];
}

/** Nearly parallel lines across `outline` in the direction `angle`, about `spacing` apart. */
function createGridLines(
  outline: Ring,
  angle: number,
  spacing: number,
  { random }: Site,
): GridLine[] {
  const centre = getCentre(outline);
  const offsets = outline.map(
    ([x, y]) => (y - centre[1]) * Math.cos(angle) - (x - centre[0]) * Math.sin(angle),
  );
  const minOffset = Math.min(...offsets);
  const width = Math.max(...offsets) - minOffset;
  const stripCount = Math.max(1, Math.round(width / spacing));
  return createArray(stripCount - 1, index => {
    const offset = minOffset + (width * (index + random.nextFloat(0.85, 1.15))) / stripCount;
    return {
      origin: movePoint(centre, angle + Math.PI / 2, offset),
      angle: angle + random.nextFloat(-0.04, 0.04),
    };
  });
}

function layOutBlock(outline: Ring, site: Site): Layout {
  const { random, country } = site;
  const area = getArea(outline);
  if (area < MIN_BLOCK_AREA) return { streets: [], areas: [{ outline, kind: 'park' }] };

  const kind = random.pickWeighted(['residential', 'park', 'school'] as const, [96, 2.5, 1.5]);
  const [start, , end] = outline;
  if (kind === 'park' && outline.length > 3 && start && end) {
    const name = createStreetName('footpath', country, random);
    return { streets: [{ start, end, kind: 'footpath', name }], areas: [{ outline, kind }] };
  }
  if (kind !== 'residential' || area < MAX_BLOCK_AREA) {
    return { streets: [], areas: [{ outline, kind }] };
  }

  const { left, right, chord } = splitAcrossLongestEdge(outline, random.nextFloat(0.35, 0.65));
  return {
    streets: createStreets(chord, site),
    areas: [left, right].map(half => ({ outline: half, kind })),
  };
}

/** Fills a neighbourhood with a street grid of its own, aligned with its longest side. */
export function layOutBlocks(outline: Ring, site: Site): Layout {
  const { random, getDensity } = site;
  const angle = getAngle(getLongestEdge(outline)) + (random.nextBoolean() ? Math.PI / 2 : 0);
  const spacing = random.nextFloat(130, 175) - 35 * getDensity(getCentre(outline));
  const lines = [
    ...createGridLines(outline, angle, spacing, site),
    ...createGridLines(outline, angle + Math.PI / 2, spacing * random.nextFloat(1.4, 2.2), site),
  ];
  const streets = lines.flatMap(line =>
    createStreets(splitRing(outline, line.origin, line.angle).chord, site),
  );
  let blocks = [outline];
  for (const line of lines) {
    blocks = blocks.flatMap(block => {
      const { left, right, chord } = splitRing(block, line.origin, line.angle);
      return chord ? [left, right] : [block];
    });
  }
  return mergeLayouts([{ streets, areas: [] }, ...blocks.map(block => layOutBlock(block, site))]);
}
