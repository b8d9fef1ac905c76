import {
  listSuspendedMembersSchema,
  reinstateMemberSchema,
  suspendMemberSchema,
} from '@nightpin/core/schemas';
import { requireViewer } from '../../plugins/authentication.plugin';
import type { CommunityServices } from '../../services/community';
import type { App } from '../routes.types';

const config = { access: 'moderator' } as const;

export function registerSuspensionRoutes(app: App, { suspensions }: CommunityServices): void {
  app.get('/moderation/suspensions', { schema: listSuspendedMembersSchema, config }, request =>
    suspensions.listSuspendedMembers(request.query.cursor),
  );

  app.put(
    '/moderation/suspensions/:userId',
    { schema: suspendMemberSchema, config },
    async (request, reply) => {
      await suspensions.suspendMember(requireViewer(request), request.params.userId);
      reply.status(204);
    },
  );

  app.delete(
    '/moderation/suspensions/:userId',
    { schema: reinstateMemberSchema, config },
    async (request, reply) => {
      await suspensions.reinstateMember(requireViewer(request), request.params.userId);
      reply.status(204);
    },
  );
}
