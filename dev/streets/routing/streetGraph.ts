import type { TravelMode } from '@nightpin/core';
import {
  findCrossing,
  findNearestPoint,
  getBounds,
  getDistance,
  interpolatePoint,
  type Point,
} from '../geometry/segments';
import type { Street } from '../plan/plan.types';
import type { StreetPlan } from '../plan/streetPlan';
import { SPEEDS } from './speeds';

/** A point at which a path can enter `street`. */
export interface Entrance {
  street: Street;
  point: Point;
}

interface StreetGraph {
  findEntrancesNear: (point: Point) => Entrance[];
  /** The entrances to the streets that `street` meets. */
  findJunctions: (street: Street) => Entrance[];
}

const MAX_SNAP_DISTANCE = 1000;
/** Streets this much further than the nearest also qualify, in case water cuts that one off. */
const SNAP_TOLERANCE = 300;
/** Further from both `ends`, the graph has main roads only. */
const LOCAL_STREET_RADIUS = 2500;

/** The streets open to `mode` for one journey between `ends`, connected on demand. */
export function createStreetGraph(plan: StreetPlan, mode: TravelMode, ends: Point[]): StreetGraph {
  const junctionsByStreet = new Map<Street, Entrance[]>();
  const isOpen = ({ kind }: Street): boolean => SPEEDS[mode][kind] > 0;

  function computeJunctions(street: Street): Entrance[] {
    const isLocal = ends.some(
      end => getDistance(end, findNearestPoint(street, end)) < LOCAL_STREET_RADIUS,
    );
    const bounds = getBounds([street.start, street.end]);
    const junctions: Entrance[] = [];
    for (const layout of plan.findLayouts(bounds, isLocal ? 'blocks' : 'mainRoads')) {
      for (const other of layout.streets) {
        const fraction = findCrossing(street, other);
        if (fraction !== null && isOpen(other)) {
          junctions.push({ street: other, point: interpolatePoint(street, fraction) });
        }
      }
    }
    return junctions;
  }

  return {
    findEntrancesNear(target) {
      const entrances = plan
        .findLayouts(getBounds([target], MAX_SNAP_DISTANCE), 'blocks')
        .flatMap(({ streets }) => streets.filter(isOpen))
        .map(street => ({ street, point: findNearestPoint(street, target) }));
      const minDistance = Math.min(...entrances.map(({ point }) => getDistance(point, target)));
      const maxDistance = Math.min(minDistance + SNAP_TOLERANCE, MAX_SNAP_DISTANCE);
      return entrances.filter(({ point }) => getDistance(point, target) <= maxDistance);
    },
    findJunctions(street) {
      const junctions = junctionsByStreet.get(street) ?? computeJunctions(street);
      junctionsByStreet.set(street, junctions);
      return junctions;
    },
  };
}
