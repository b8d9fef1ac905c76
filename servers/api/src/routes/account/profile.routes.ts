import { deleteMeSchema, getMeSchema, updateMeSchema } from '@nightpin/core/schemas';
import { requireViewer } from '../../plugins/authentication.plugin';
import type { AccountServices } from '../../services/account';
import type { App } from '../routes.types';

const config = { access: 'member' } as const;

export function registerProfileRoutes(app: App, { profiles }: AccountServices): void {
  app.get('/me', { schema: getMeSchema, config }, request =>
    profiles.getProfile(requireViewer(request)),
  );

  app.patch('/me', { schema: updateMeSchema, config }, request =>
    profiles.updateProfile(requireViewer(request), request.body),
  );

  app.delete('/me', { schema: deleteMeSchema, config }, async (request, reply) => {
    await profiles.deleteAccount(requireViewer(request));
    reply.status(204);
  });
}
