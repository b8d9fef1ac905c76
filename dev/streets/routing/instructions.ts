import type { Maneuver, RouteStep, TravelMode } from '@nightpin/core';
import { getAngle } from '../geometry/segments';
import { warpPoint } from '../geometry/warp';
import type { Street } from '../plan/plan.types';

type Instruction = Pick<RouteStep, 'instruction' | 'maneuver'>;

const COMPASS_POINTS = [
  'east',
  'northeast',
  'north',
  'northwest',
  'west',
  'southwest',
  'south',
  'southeast',
];
const MAX_STRAIGHT_ANGLE = Math.PI / 9;
const MAX_SLIGHT_ANGLE = Math.PI / 3.5;

export const ARRIVAL: Instruction = {
  maneuver: 'arrive',
  instruction: 'You have arrived at your destination.',
};

export function describeDeparture({ start, end, name }: Street, mode: TravelMode): Instruction {
  const angle = getAngle({ start: warpPoint(start), end: warpPoint(end) });
  const heading = COMPASS_POINTS.at(Math.round(angle / (Math.PI / 4)));
  const verb = mode === 'walking' ? 'Walk' : 'Drive';
  return { maneuver: 'depart', instruction: `${verb} ${heading} on ${name}.` };
}

export function describeTurn(from: Street, to: Street): Instruction {
  const difference = getAngle(to) - getAngle(from);
  const turnAngle = Math.acos(Math.cos(difference));
  const side: Maneuver = Math.sin(difference) > 0 ? 'left' : 'right';
  if (turnAngle < MAX_STRAIGHT_ANGLE) {
    return { maneuver: 'straight', instruction: `Continue on ${to.name}.` };
  }
  return turnAngle < MAX_SLIGHT_ANGLE
    ? { maneuver: `slight-${side}`, instruction: `Bear ${side} onto ${to.name}.` }
    : { maneuver: side, instruction: `Turn ${side} onto ${to.name}.` };
}
