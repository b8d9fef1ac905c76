export interface Basemap {
  readTile: (z: number, x: number, y: number) => Promise<Uint8Array | null>;
}
