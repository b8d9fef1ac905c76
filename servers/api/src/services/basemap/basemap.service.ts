import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { ApiError, type TileAddress, type TileSet } from '@nightpin/core';
import { LRUCache } from 'lru-cache';
import type { Basemap } from '../../adapters/basemap/basemap.types';

/** A tile in each content encoding that the server offers. */
interface EncodedTile {
  identity: Uint8Array;
  gzip: Uint8Array;
}

interface BasemapService {
  getTileSet: () => TileSet | null;
  findTile: (address: TileAddress) => Promise<EncodedTile | undefined>;
}

const TILE_CACHE_BYTES = 64 * 1024 * 1024;

const compress = promisify(gzip);

export function createBasemapService(basemap: Basemap | null): BasemapService {
  const tileCache = new LRUCache<string, EncodedTile, TileAddress>({
    maxSize: TILE_CACHE_BYTES,
    sizeCalculation: tile => tile.identity.length + tile.gzip.length,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleTile, { context: { z, x, y } }) {
      const tile = await basemap?.readTile(z, x, y);
      return tile ? { identity: tile, gzip: await compress(tile) } : undefined;
    },
  });

  return {
    getTileSet: () =>
      basemap && {
        tilejson: '2.2.0',
        tiles: [`/basemap/{z}/{x}/{y}.mvt?version=${basemap.version}`],
        maxzoom: basemap.maxZoom,
        attribution: basemap.attribution,
      },
    async findTile({ z, x, y }) {
      if (Math.max(x, y) >= 2 ** z) throw new ApiError('not_found', 'There is no such tile.');
      return tileCache.fetch(`${z}/${x}/${y}`, { context: { z, x, y } });
    },
  };
}
