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
  const pieces: Line[] = [];
  let start = line.start;
  for (const fraction of [...crossings.sort((first, second) => first - second), 1]) {
    const piece = { ...line, start, end: interpolatePoint(line, fraction) };
    start = piece.end;
    if (getLength(piece) < MIN_PIECE_LENGTH || water.containsPoint(interpolatePoint(piece, 0.5)))
      continue;
    const previous = pieces.at(-1);
    if (previous && getLength({ start: previous.end, end: piece.start }) <= maxBridgeLength)
      previous.end = piece.end;
    else pieces.push(piece);
  }
  return pieces;
}
