import { getRouteSchema } from '@nightpin/core/schemas';
import type { Router } from '../adapters/router/router.types';
import { parsePosition } from './queryParameters';
import type { App } from './routes.types';

export function registerDirectionsRoutes(app: App, router: Router): void {
  app.get('/route', { schema: getRouteSchema }, ({ query }) =>
    router.findRoute(parsePosition('from', query.from), parsePosition('to', query.to), query.mode),
  );
}
