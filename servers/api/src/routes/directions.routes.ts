import { constants } from 'node:zlib';
import { getRouteSchema } from '@nightpin/core/schemas';
import type { Router } from '../adapters/router/router.types';
import { parsePosition } from './queryParameters';
import type { App } from './routes.types';

const ROUTE_OPTIONS = {
  schema: getRouteSchema,
  // For a line's numbers, JSON.stringify is faster than the serializer compiled from the schema.
  serializerCompiler: () => JSON.stringify,
  compress: {
    // A route within a city compresses in less time than a round trip to the thread pool takes.
    syncThreshold: 64 * 1024,
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  },
};

export function registerDirectionsRoutes(app: App, router: Router): void {
  app.get('/route', ROUTE_OPTIONS, ({ query }) =>
    router.findRoute(parsePosition('from', query.from), parsePosition('to', query.to), query.mode),
  );
}
