import { fstatSync, openSync, read } from 'node:fs';
import { promisify } from 'node:util';
import { PMTiles, TileType } from 'pmtiles';
import { OperatorError } from '../../operatorError';
import type { Basemap } from './basemap.types';

const ATTRIBUTION =
  '<a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">© OpenStreetMap</a>';

const readBytes = promisify(read);

async function openArchive(filePath: string): Promise<Basemap> {
  // Open for the life of the process, so that replacing the file cannot mix two archives.
  const descriptor = openSync(filePath, 'r');
  const archive = new PMTiles({
    getKey: () => filePath,
    async getBytes(offset, length) {
      const bytes = new Uint8Array(length);
      await readBytes(descriptor, bytes, 0, length, offset);
      return { data: bytes.buffer };
    },
  });
  const { tileType, maxZoom, tileDataOffset, tileDataLength = 0 } = await archive.getHeader();
  const { size, mtime } = fstatSync(descriptor);
  if (tileType !== TileType.Mvt) throw new Error('it holds no vector tiles');
  if (size < tileDataOffset + tileDataLength) throw new Error('it is truncated');

  return {
    maxZoom,
    attribution: ATTRIBUTION,
    version: `${size}-${mtime.getTime()}`,
    async readTile(z, x, y) {
      const tile = await archive.getZxy(z, x, y);
      return tile ? new Uint8Array(tile.data) : null;
    },
  };
}

export function openPmtilesBasemap(filePath: string): Promise<Basemap> {
  return openArchive(filePath).catch((cause: Error) => {
    const message = `BASEMAP_FILE is not a usable PMTiles archive: ${cause.message}`;
    throw new OperatorError(message, { cause });
  });
}
