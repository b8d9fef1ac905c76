/** A set of vector tiles in the Protomaps schema. */
export interface Basemap {
  maxZoom: number;
  /** HTML. */
  attribution: string;
  /** Changes whenever the tiles do, which invalidates browsers' caches. */
  version: string;
  /** Resolves to an uncompressed Mapbox Vector Tile, or to null where there is none. */
  readTile: (z: number, x: number, y: number) => Promise<Uint8Array | null>;
}
