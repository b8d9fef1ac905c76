import { getRouteSchema } from '@nightpin/core/schemas';
import type { Router } from '../adapters/router/router.types';
import { parsePosition } from './queryParameters';
import type { App } from './routes.types';

/** A route within a city compresses in less time than a round trip to the thread pool takes. */
const SYNC_COMPRESSION_BYTES = 64 * 1024;

export function registerDirectionsRoutes(app: App, router: Router): void {
  const compress = { syncThreshold: SYNC_COMPRESSION_BYTES };
  app.get('/route', { schema: getRouteSchema, compress }, ({ query }) =>
    router.findRoute(parsePosition('from', query.from), parsePosition('to', query.to), query.mode),
  );
}
