import {
  ApiError,
  getDistanceMetres,
  type Maneuver,
  type RouteStep,
  type TravelMode,
  wrapLongitude,
} from '@nightpin/core';
import type { Handlers } from '../call.types';

const METRES_PER_SECOND: Record<TravelMode, number> = { driving: 9, walking: 1.35 };
const MAX_DISTANCE_METRES: Record<TravelMode, number> = { driving: 500_000, walking: 50_000 };

/** Routes as on a street grid: north or south, one turn, then east or west. */
export const ROUTE_HANDLERS: Handlers<'getRoute'> = {
  getRoute({ from, to, mode }) {
    if (getDistanceMetres(from, to) > MAX_DISTANCE_METRES[mode]) {
      throw new ApiError('route_too_far', 'This is too far for directions.');
    }
    const corner = { lat: to.lat, lng: from.lng };
    const isNorthbound = to.lat >= from.lat;
    const isEastbound = wrapLongitude(to.lng - from.lng) >= 0;
    const turn = isNorthbound === isEastbound ? 'right' : 'left';
    const legs: [Maneuver, instruction: string, distance: number][] = [
      [
        'depart',
        `Head ${isNorthbound ? 'north' : 'south'} on Station Road.`,
        getDistanceMetres(from, corner),
      ],
      [turn, `Turn ${turn} onto Market Street.`, getDistanceMetres(corner, to)],
      ['arrive', 'You have arrived at your destination.', 0],
    ];
    const steps = legs.map(([maneuver, instruction, distance], index): RouteStep => ({
      maneuver,
      instruction,
      distance: Math.round(distance),
      duration: Math.round(distance / METRES_PER_SECOND[mode]),
      startIndex: index,
      endIndex: Math.min(index + 1, legs.length - 1),
    }));
    return {
      distance: steps.reduce((sum, step) => sum + step.distance, 0),
      duration: steps.reduce((sum, step) => sum + step.duration, 0),
      line: [from, corner, to].map(({ lat, lng }) => [lng, lat]),
      steps,
      credit: 'Sample route, not real streets',
    };
  },
};
