import { gzipSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

const HEADER_LENGTH = 127;

/** Encodes a version 3 PMTiles archive that holds one tile. */
export function encodePmtilesArchive({ z, x, y, content, tileType = TileType.Mvt }) {
  const tile = gzipSync(content);
  const directoryWriter = new PbfWriter();
  const entry = {
    count: 1,
    tileId: zxyToTileId(z, x, y),
    runLength: 1,
    length: tile.length,
    offsetPlusOne: 1,
  };
  for (const value of Object.values(entry)) directoryWriter.writeVarint(value);
  const directory = directoryWriter.finish();

  const header = Buffer.alloc(HEADER_LENGTH);
  header.write('PMTiles\x03');
  header.writeUInt32LE(HEADER_LENGTH, 8);
  header.writeUInt32LE(directory.length, 16);
  header.writeUInt32LE(HEADER_LENGTH + directory.length, 56);
  header.writeUInt32LE(tile.length, 64);
  header.set([Compression.None, Compression.Gzip, tileType, 0, z], 97);
  return Buffer.concat([header, directory, tile]);
}
