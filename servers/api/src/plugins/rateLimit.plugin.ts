import rateLimit, {
  type FastifyRateLimitStore,
  type FastifyRateLimitStoreCtor,
  normalizeIP,
} from '@fastify/rate-limit';
import { ApiError } from '@nightpin/core';
import type { FastifyRequest } from 'fastify';
import type { Clock, Dependencies } from '../dependencies';
import { ASSET_RATE_LIMIT_MULTIPLIER } from '../limits';
import type { App } from '../routes/routes.types';
import type { RateLimitService } from '../services/rateLimit.service';

function createStoreClass(service: RateLimitService, clock: Clock): FastifyRateLimitStoreCtor {
  return class implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (key, callback, _timeWindow, limit) => {
      service.countRequest(key, limit).then(({ requestCount, expiresAt }) => {
        const ttl = expiresAt.getTime() - clock.getNow().getTime();
        callback(null, { current: requestCount, ttl });
      }, callback);
    };

    child(): FastifyRateLimitStore {
      return this;
    }
  };
}

function isAssetRequest(request: FastifyRequest): boolean {
  return request.routeOptions.config.isAsset === true;
}

export async function registerRateLimit(
  app: App,
  service: RateLimitService,
  { settings, clock }: Pick<Dependencies, 'settings' | 'clock'>,
): Promise<void> {
  const apiLimit = settings.RATE_LIMIT_PER_MINUTE;
  await app.register(rateLimit, {
    global: false,
    store: createStoreClass(service, clock),
    allowList: request => request.routeOptions.config.isProbe === true,
    keyGenerator: request =>
      `${isAssetRequest(request) ? 'asset' : 'api'} ${normalizeIP(request.ip)}`,
    max: request => (isAssetRequest(request) ? apiLimit * ASSET_RATE_LIMIT_MULTIPLIER : apiLimit),
    errorResponseBuilder: () =>
      new ApiError('too_many_requests', 'Too many requests. Please wait a minute and try again.'),
  });
  // Unlike the plugin's per-route hooks, this runs before authentication and covers unknown paths.
  app.addHook('onRequest', app.rateLimit());
}
