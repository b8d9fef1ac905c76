import {
  blockMemberSchema,
  listBlockedMembersSchema,
  unblockMemberSchema,
} from '@nightpin/core/schemas';
import { requireViewer } from '../../plugins/authentication.plugin';
import type { AccountServices } from '../../services/account';
import type { App } from '../routes.types';

const config = { access: 'member' } as const;

export function registerBlockRoutes(app: App, { blocks }: AccountServices): void {
  app.get('/me/blocks', { schema: listBlockedMembersSchema, config }, request =>
    blocks.listBlockedMembers(requireViewer(request), request.query.cursor),
  );

  app.put('/me/blocks/:userId', { schema: blockMemberSchema, config }, async (request, reply) => {
    await blocks.blockMember(requireViewer(request), request.params.userId);
    reply.status(204);
  });

  app.delete(
    '/me/blocks/:userId',
    { schema: unblockMemberSchema, config },
    async (request, reply) => {
      await blocks.unblockMember(requireViewer(request), request.params.userId);
      reply.status(204);
    },
  );
}
