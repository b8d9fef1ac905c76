import { ApiError, type Role } from '@nightpin/core';
import type { FastifyRequest } from 'fastify';
import type { App } from '../routes/routes.types';
import type { AccountServices } from '../services/account';
import { createUnauthorizedError, type Viewer } from '../services/account/viewer';

declare module 'fastify' {
  interface FastifyRequest {
    /** Null for a guest, which includes a caller whose token is invalid. */
    viewer: Viewer | null;
  }
  interface FastifyContextConfig {
    /** Who may call the route; anyone if unset. */
    access?: Role;
  }
}

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Returns an empty string if the request carries no bearer token. */
export function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.match(BEARER_PATTERN)?.[1] ?? '';
}

export function requireViewer(request: FastifyRequest): Viewer {
  if (request.viewer === null) throw createUnauthorizedError();
  return request.viewer;
}

export function registerAuthentication(
  app: App,
  { sessions }: Pick<AccountServices, 'sessions'>,
): void {
  app.decorateRequest('viewer', null);

  // `onRequest` refuses a caller before the body is read.
  app.addHook('onRequest', async request => {
    const token = getBearerToken(request);
    if (token !== '') request.viewer = await sessions.authenticateToken(token);

    const { access } = request.routeOptions.config;
    if (access === undefined) return;
    const { role } = requireViewer(request);
    if (access === 'moderator' && role !== 'moderator') {
      throw new ApiError('forbidden', 'Only moderators can do this.');
    }
  });
}
