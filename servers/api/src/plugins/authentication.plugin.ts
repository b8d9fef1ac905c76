import { ApiError, type Role } from '@nightpin/core';
import type { FastifyRequest } from 'fastify';
import type { App } from '../routes/routes.types';
import type { AccountServices } from '../services/account';
import { createUnauthorizedError, type Viewer } from '../services/account/viewer';

declare module 'fastify' {
  interface FastifyRequest {
    /** Looks the token up. Resolves to null for a guest, which includes an invalid token. */
    findViewer: () => Promise<Viewer | null>;
    /** Set only on routes that have `access`. */
    authorizedViewer: Viewer | null;
  }
  interface FastifyContextConfig {
    /** Who may call the route; anyone if unset. */
    access?: Role;
  }
}

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Returns an empty string if the request carries no bearer token. */
export function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.match(BEARER_PATTERN)?.[1] ?? '';
}

export function requireViewer(request: FastifyRequest): Viewer {
  if (request.authorizedViewer === null) throw createUnauthorizedError();
  return request.authorizedViewer;
}

export function registerAuthentication(
  app: App,
  { sessions }: Pick<AccountServices, 'sessions'>,
): void {
  app.decorateRequest('authorizedViewer', null);
  // On demand, so that routes that answer from memory need no database for members either.
  app.decorateRequest('findViewer', async function (this: FastifyRequest) {
    const token = getBearerToken(this);
    return token === '' ? null : sessions.authenticateToken(token);
  });

  // `onRequest` refuses a caller before the body is read.
  app.addHook('onRequest', async request => {
    const { access } = request.routeOptions.config;
    if (access === undefined) return;

    request.authorizedViewer = await request.findViewer();
    const { role } = requireViewer(request);
    if (access === 'moderator' && role !== 'moderator') {
      throw new ApiError('forbidden', 'Only moderators can do this.');
    }
  });
}
