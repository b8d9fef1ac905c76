import type { Geometry, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

/** The content of a `countries-*.json` file of the `world-atlas` package. */
export type WorldAtlas = Topology<{
  land: GeometryCollection;
  countries: GeometryCollection<{ name: string }>;
}>;

type Ring = Position[];

/**
 * The atlas is spherical, so its rings jump by 360° at the antimeridian. On a flat map they must
 * continue past it, and a ring that circles the South Pole must close along the map's edge.
 */
function unwrapRing(ring: Ring): Ring {
  const [firstLng = 0, firstLat = 0] = ring[0] ?? [];
  let previousLng = firstLng;
  const unwrappedRing = ring.map(([lng = 0, lat = 0]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [previousLng, lat];
  });
  if (previousLng === firstLng) return unwrappedRing;
  // One degree of overlap hides the seam between two copies of the world.
  const edgeLng = previousLng + Math.sign(previousLng - firstLng);
  return [...unwrappedRing, [edgeLng, firstLat], [edgeLng, -90], [firstLng, -90]];
}

function readPolygons(geometry: Geometry): Ring[][] {
  if (geometry.type === 'Polygon') return [geometry.coordinates.map(unwrapRing)];
  if (geometry.type !== 'MultiPolygon') return [];
  return geometry.coordinates.map(rings => rings.map(unwrapRing));
}

export function readLandPolygons(atlas: WorldAtlas): Ring[][] {
  const { features } = feature(atlas, atlas.objects.land);
  return features.flatMap(({ geometry }) => readPolygons(geometry));
}

export function readCountries(atlas: WorldAtlas): { name: string; polygons: Ring[][] }[] {
  const { features } = feature(atlas, atlas.objects.countries);
  return features.map(({ properties, geometry }) => ({
    name: properties.name,
    polygons: readPolygons(geometry),
  }));
}

export function readBorders(atlas: WorldAtlas): Position[][] {
  return mesh(atlas, atlas.objects.countries, (left, right) => left !== right).coordinates;
}
