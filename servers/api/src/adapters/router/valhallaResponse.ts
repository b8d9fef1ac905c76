import polylineCodec from '@googlemaps/polyline-codec';
import type { Maneuver, Route, RouteStep } from '@nightpin/core';
import type { ValhallaManeuver, ValhallaResponse, ValhallaSummary } from './valhalla.types';

const SHAPE_PRECISION = 6;

/** Values of Valhalla's `DirectionsLeg.Maneuver.Type`. All others continue straight on. */
const MANEUVER_TYPES: [Maneuver, number[]][] = [
  ['depart', [1, 2, 3]],
  ['arrive', [4, 5, 6]],
  ['slight-right', [9, 18, 20, 23, 37]],
  ['right', [10, 11]],
  ['u-turn', [12, 13]],
  ['left', [14, 15]],
  ['slight-left', [16, 19, 21, 24, 38]],
  ['roundabout', [26, 27]],
  ['ferry', [28]],
  ['stairs', [40, 41]],
];

function readSummary({ length, time }: ValhallaSummary): Pick<Route, 'distance' | 'duration'> {
  return { distance: Math.round(length * 1000), duration: Math.round(time) };
}

function readStep(step: ValhallaManeuver): RouteStep {
  return {
    instruction: step.instruction,
    maneuver: MANEUVER_TYPES.find(([, types]) => types.includes(step.type))?.[0] ?? 'straight',
    startIndex: step.begin_shape_index,
    endIndex: step.end_shape_index,
    ...readSummary(step),
  };
}

export function readValhallaRoute({ trip }: ValhallaResponse): Route {
  const [{ shape, maneuvers }] = trip.legs;
  return {
    ...readSummary(trip.summary),
    line: polylineCodec.decode(shape, SHAPE_PRECISION).map(([lat, lng]) => [lng, lat]),
    steps: maneuvers.map(readStep),
    credit: '© OpenStreetMap contributors',
  };
}
