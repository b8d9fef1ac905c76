import { createRouteError } from '@nightpin/api/adapters/router/routeErrors';
import {
  getDistanceMetres,
  type Position,
  type Route,
  type RouteStep,
  type TravelMode,
} from '@nightpin/core';
import { projectPosition, unprojectPoint } from '../geometry/mercator';
import { getLength, type Point, samplePoints } from '../geometry/segments';
import { unwarpPoint, warpPoint } from '../geometry/warp';
import type { Street } from '../plan/plan.types';
import type { StreetPlan } from '../plan/streetPlan';
import { findPath } from './findPath';
import { ARRIVAL, describeDeparture, describeTurn } from './instructions';
import { SPEEDS } from './speeds';

const MAX_DISTANCE_METRES: Record<TravelMode, number> = { driving: 60_000, walking: 30_000 };
const VERTEX_SPACING = 50;
/** Shorter legs only cross a junction, and have no direction worth announcing. */
const MIN_LEG_LENGTH = 1;

function findPlanPoint(position: Position): Point {
  return unwarpPoint(projectPosition(position));
}

/** Appends the course of `leg` to `line` and returns its length in metres. */
function appendLeg(line: Position[], leg: Street): number {
  const positions = samplePoints(leg, VERTEX_SPACING).map(warpPoint).map(unprojectPoint);
  line.push(...positions.slice(line.length === 0 ? 0 : 1));
  return positions.reduce(
    (sum, position, index) => sum + getDistanceMetres(positions[index - 1] ?? position, position),
    0,
  );
}

function describeLegs(legs: Street[], mode: TravelMode): { line: Position[]; steps: RouteStep[] } {
  const line: Position[] = [];
  const steps: RouteStep[] = [];
  for (const [index, leg] of legs.entries()) {
    const previousLeg = legs[index - 1];
    const previousStep = steps.at(-1);
    const distance = Math.round(appendLeg(line, leg));
    const duration = Math.round(distance / SPEEDS[mode][leg.kind]);
    const endIndex = line.length - 1;
    if (previousStep && previousLeg?.name === leg.name) {
      previousStep.distance += distance;
      previousStep.duration += duration;
      previousStep.endIndex = endIndex;
    } else {
      const text = previousLeg ? describeTurn(previousLeg, leg) : describeDeparture(leg, mode);
      steps.push({
        ...text,
        distance,
        duration,
        startIndex: previousStep?.endIndex ?? 0,
        endIndex,
      });
    }
  }
  const endIndex = line.length - 1;
  steps.push({ ...ARRIVAL, distance: 0, duration: 0, startIndex: endIndex, endIndex });
  return { line, steps };
}

export function findSampleRoute(
  plan: StreetPlan,
  from: Position,
  to: Position,
  mode: TravelMode,
): Omit<Route, 'credit'> {
  if (getDistanceMetres(from, to) > MAX_DISTANCE_METRES[mode]) {
    throw createRouteError('route_too_far');
  }
  const path = findPath(plan, findPlanPoint(from), findPlanPoint(to), mode);
  const legs = path.filter(leg => getLength(leg) >= MIN_LEG_LENGTH);
  const { line, steps } = describeLegs(legs.length > 0 ? legs : path, mode);
  return {
    distance: steps.reduce((sum, step) => sum + step.distance, 0),
    duration: steps.reduce((sum, step) => sum + step.duration, 0),
    line: line.map(({ lng, lat }) => [lng, lat]),
    steps,
  };
}
