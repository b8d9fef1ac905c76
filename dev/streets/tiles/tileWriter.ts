import { type Feature, fromGeojsonVt } from '@maplibre/vt-pbf';
import type { TileAddress } from '@nightpin/core';
import { getTileBounds, getTileSize } from '../geometry/mercator';
import type { Ring } from '../geometry/rings';
import type { Point } from '../geometry/segments';

type Tags = Record<string, string | number>;

/** Collects features in map coordinates and encodes them as a Mapbox Vector Tile. */
export interface TileWriter {
  addPoint: (layer: string, tags: Tags, point: Point) => void;
  addLines: (layer: string, tags: Tags, lines: Point[][]) => void;
  /** The first ring is anticlockwise, and its holes are clockwise. */
  addPolygon: (layer: string, tags: Tags, rings: Ring[]) => void;
  encode: () => Uint8Array;
}

const EXTENT = 4096;
const GEOMETRY_TYPES = { point: 1, line: 2, polygon: 3 } as const;

export function createTileWriter(address: TileAddress): TileWriter {
  const [minX, , , maxY] = getTileBounds(address);
  const scale = EXTENT / getTileSize(address.z);
  const layers: Record<string, { features: Feature[] }> = {};

  function quantizePoint([x, y]: Point): Point {
    return [Math.round((x - minX) * scale), Math.round((maxY - y) * scale)];
  }

  function addFeature(layer: string, feature: Feature): void {
    (layers[layer] ??= { features: [] }).features.push(feature);
  }

  return {
    addPoint(layer, tags, point) {
      addFeature(layer, { type: GEOMETRY_TYPES.point, tags, geometry: [quantizePoint(point)] });
    },
    addLines(layer, tags, lines) {
      const geometry = lines.map(line => line.map(quantizePoint));
      addFeature(layer, { type: GEOMETRY_TYPES.line, tags, geometry });
    },
    addPolygon(layer, tags, rings) {
      // The format wants closed rings, wound the other way.
      const geometry = rings.map(ring =>
        [...ring, ...ring.slice(0, 1)].map(quantizePoint).reverse(),
      );
      addFeature(layer, { type: GEOMETRY_TYPES.polygon, tags, geometry });
    },
    encode: () => fromGeojsonVt(layers, { version: 2, extent: EXTENT }),
  };
}
