import type { TravelMode } from '@nightpin/core';
import type { StreetKind } from '../plan/plan.types';

const WALKING_SPEED = 1.35;

/** Metres per second, or 0 where the mode is not allowed. */
export const SPEEDS: Record<TravelMode, Record<StreetKind, number>> = {
  driving: { highway: 14, avenue: 10, collector: 8, residential: 5, footpath: 0 },
  walking: {
    highway: WALKING_SPEED,
    avenue: WALKING_SPEED,
    collector: WALKING_SPEED,
    residential: WALKING_SPEED,
    footpath: WALKING_SPEED,
  },
};
