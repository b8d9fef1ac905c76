import { normalizeIP } from '@fastify/rate-limit';
import {
  createSessionSchema,
  deleteSessionSchema,
  requestCodeSchema,
} from '@nightpin/core/schemas';
import { getBearerToken } from '../../plugins/authentication.plugin';
import type { AccountServices } from '../../services/account';
import type { App } from '../routes.types';

export function registerSignInRoutes(app: App, { signInCodes, sessions }: AccountServices): void {
  app.post('/auth/code', { schema: requestCodeSchema }, async (request, reply) => {
    await signInCodes.requestCode(request.body, normalizeIP(request.ip));
    reply.status(204);
  });

  app.post('/auth/session', { schema: createSessionSchema }, request =>
    sessions.createSession(request.body),
  );

  app.delete(
    '/auth/session',
    { schema: deleteSessionSchema, config: { access: 'member' } },
    async (request, reply) => {
      await sessions.endSession(getBearerToken(request));
      reply.status(204);
    },
  );
}
