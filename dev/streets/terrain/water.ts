import {
  findCrossing,
  getLength,
  interpolatePoint,
  type Point,
  type Segment,
} from '../geometry/segments';

/** A body of water, as seen from one district, in plan coordinates. */
export interface Water {
  shoreline: Segment[];
  containsPoint: (point: Point) => boolean;
}

const MIN_PIECE_LENGTH = 1;

/** The parts of `line` on land. Those that a bridge of `maxBridgeLength` can join stay joined. */
export function clipToLand<Line extends Segment>(
  line: Line,
  water: Water,
  maxBridgeLength: number,
): Line[] {
  const crossings = water.shoreline.flatMap(edge => findCrossing(line, edge) ?? []);
  const subsegments: Line[] = [];
  let start = line.start;
  for (const fraction of [...crossings.sort((first, second) => first - second), 1]) {
    const subsegment = { ...line, start, end: interpolatePoint(line, fraction) };
    start = subsegment.end;
    if (
      getLength(subsegment) < MIN_PIECE_LENGTH ||
      water.containsPoint(interpolatePoint(subsegment, 0.5))
    ) {
      continue;
    }
    const previous = subsegments.at(-1);
    if (previous && getLength({ start: previous.end, end: subsegment.start }) <= maxBridgeLength) {
      previous.end = subsegment.end;
    } else subsegments.push(subsegment);
  }
  return subsegments;
}
