import { ApiError } from '@nightpin/core';
import type { Settings } from '../../config/settings';
import { createLocalValhallaEngine } from './localValhallaEngine';
import { createRemoteValhallaEngine } from './remoteValhallaEngine';
import { createRoadGraphStore } from './roadGraphStore';
import { createRouteError, type RouteErrorCode } from './routeErrors';
import type { Router } from './router.types';
import { createValhallaRequest } from './valhallaRequest';
import { readValhallaRoute } from './valhallaResponse';

const REFUSALS_BY_VALHALLA_CODE = new Map<unknown, RouteErrorCode>([
  [154, 'route_too_far'],
  [170, 'route_no_path'],
  [171, 'route_no_coverage'],
  [442, 'route_no_path'],
]);

function translateError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const valhallaCode = error instanceof Error && 'code' in error ? error.code : undefined;
  const refusal = REFUSALS_BY_VALHALLA_CODE.get(valhallaCode);
  return createRouteError(refusal ?? 'route_engine_failure', error);
}

/** Routes through the service at `ROUTER_URL`, or else on the roads imported into `DATA_DIR`. */
export function createValhallaRouter(settings: Pick<Settings, 'DATA_DIR' | 'ROUTER_URL'>): Router {
  const requestRoute = settings.ROUTER_URL
    ? createRemoteValhallaEngine(settings.ROUTER_URL)
    : createLocalValhallaEngine(createRoadGraphStore(settings.DATA_DIR));

  return {
    async findRoute(from, to, mode) {
      try {
        return readValhallaRoute(await requestRoute(createValhallaRequest(from, to, mode)));
      } catch (error) {
        throw translateError(error);
      }
    },
  };
}
