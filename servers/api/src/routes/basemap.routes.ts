import { getTileSchema, getTileSetSchema } from '@nightpin/core/schemas';
import type { Basemap } from '../adapters/basemap/basemap.types';
import { createBasemapService } from '../services/basemap/basemap.service';
import type { App } from './routes.types';

/** A week. Tile URLs carry the basemap's version, so a new archive shows at once. */
const TILE_CACHE_CONTROL = 'public, max-age=604800';

export function registerBasemapRoutes(app: App, basemap: Basemap | null): void {
  const service = createBasemapService(basemap);
  const config = { isAsset: true };

  // Absence is 204 rather than 404, which browsers would log as an error.
  app.get('/basemap/tiles.json', { schema: getTileSetSchema, config }, (_request, reply) => {
    const tileSet = service.getTileSet();
    reply.status(tileSet ? 200 : 204).header('cache-control', 'no-cache');
    return tileSet;
  });

  app.get('/basemap/:z/:x/:y.mvt', { schema: getTileSchema, config }, async (request, reply) => {
    const tile = await service.findTile(request.params);
    reply.header('cache-control', TILE_CACHE_CONTROL);
    if (!tile) return reply.status(204).send();
    reply.type('application/vnd.mapbox-vector-tile').header('vary', 'accept-encoding');
    return request.headers['accept-encoding']?.includes('gzip')
      ? reply.header('content-encoding', 'gzip').send(tile.gzip)
      : reply.send(tile.identity);
  });
}
