import { type Point, samplePoints } from '../geometry/segments';
import { warpPoint } from '../geometry/warp';
import type { Street, StreetKind } from '../plan/plan.types';
import type { TileContext } from './tileLayers';

/** Kinds of road in the Protomaps schema, most important first. */
const ROAD_KINDS = ['highway', 'major_road', 'minor_road', 'path'] as const;
type RoadKind = (typeof ROAD_KINDS)[number];

const MIN_NAME_ZOOMS: Record<RoadKind, number> = {
  highway: 13,
  major_road: 14,
  minor_road: 15,
  path: 15,
};
const MIN_CLOSE_ZOOM = 13;

function findRoadKind(streetKind: StreetKind, zoom: number): RoadKind | null {
  switch (streetKind) {
    case 'highway':
      return 'highway';
    case 'avenue':
      return 'major_road';
    case 'collector':
      return zoom >= MIN_CLOSE_ZOOM ? 'major_road' : 'minor_road';
    case 'residential':
      return 'minor_road';
    case 'footpath':
      return zoom >= MIN_CLOSE_ZOOM ? 'path' : null;
  }
}

export function drawStreets({ address, streets, vertexSpacing, writer }: TileContext): void {
  const traceStreet = (street: Street): Point[] =>
    samplePoints(street, vertexSpacing).map(warpPoint);

  for (const kind of ROAD_KINDS) {
    const roads = streets.filter(street => findRoadKind(street.kind, address.z) === kind);
    if (address.z >= MIN_NAME_ZOOMS[kind]) {
      for (const road of roads) {
        writer.addLines('roads', { kind, name: road.name }, [traceStreet(road)]);
      }
    } else if (roads.length > 0) {
      // One feature for all unnamed roads is much cheaper for the browser to style.
      writer.addLines('roads', { kind }, roads.map(traceStreet));
    }
  }
}
