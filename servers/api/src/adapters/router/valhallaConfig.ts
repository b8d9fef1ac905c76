import { MAX_SNAP_DISTANCE_METRES } from './valhallaRequest';

const TILE_CACHE_BYTES_PER_THREAD = 256 * 1024 * 1024;
const MAX_DRIVING_METRES = 5_000_000;
const MAX_WALKING_METRES = 250_000;

const COSTING_LIMITS = { max_locations: 2, max_matrix_distance: 0, max_matrix_location_pairs: 0 };

/** Valhalla does not start without these, although `route` requests use none of them. */
const UNUSED_SERVICE_LIMITS = {
  isochrone: {
    max_contours: 0,
    max_time_contour: 0,
    max_distance_contour: 0,
    max_locations: 0,
    max_distance: 0,
  },
  trace: {
    max_shape: 0,
    max_distance: 0,
    max_gps_accuracy: 0,
    max_search_radius: 0,
    max_alternates: 0,
    max_alternates_shape: 0,
  },
  skadi: { max_shape: 0, min_resample: 0 },
  max_exclude_locations: 0,
  max_exclude_polygons_length: 0,
  max_alternates: 0,
};

/** The engine's required settings. The package's own `getConfig` would need Python. */
export function createValhallaConfig(graphDirectory: string): object {
  return {
    logging: { type: '' },
    mjolnir: { tile_dir: graphDirectory, max_cache_size: TILE_CACHE_BYTES_PER_THREAD },
    loki: {
      actions: ['route'],
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: MAX_SNAP_DISTANCE_METRES,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: {},
    meili: { default: { breakage_distance: 2000 } },
    service_limits: {
      ...UNUSED_SERVICE_LIMITS,
      auto: { ...COSTING_LIMITS, max_distance: MAX_DRIVING_METRES },
      pedestrian: {
        ...COSTING_LIMITS,
        max_distance: MAX_WALKING_METRES,
        min_multimodal_walking_distance: 0,
        max_multimodal_walking_distance: 0,
      },
      max_reachability: 100,
      max_radius: 200,
    },
  };
}
