import type { Position, TravelMode } from '@nightpin/core';

/** By default Valhalla snaps a location to a road up to 35 km away and reports success. */
export const MAX_SNAP_DISTANCE_METRES = 500;

const COSTINGS: Record<TravelMode, object> = {
  driving: { costing: 'auto' },
  walking: { costing: 'pedestrian', costing_options: { pedestrian: { use_ferry: 0 } } },
};

export function createValhallaRequest(from: Position, to: Position, mode: TravelMode): object {
  return {
    ...COSTINGS[mode],
    locations: [from, to].map(({ lat, lng }) => ({
      lat,
      lon: lng,
      search_cutoff: MAX_SNAP_DISTANCE_METRES,
      search_filter: { exclude_tunnel: true, exclude_ferry: true },
    })),
    units: 'kilometers',
  };
}
