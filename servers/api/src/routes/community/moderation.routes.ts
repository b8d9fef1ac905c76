import {
  createReportSchema,
  dismissReportsSchema,
  hideReportedItemSchema,
  listModerationQueueSchema,
  reopenReportsSchema,
} from '@nightpin/core/schemas';
import { requireViewer } from '../../plugins/authentication.plugin';
import type { CommunityServices } from '../../services/community';
import type { App } from '../routes.types';

const config = { access: 'moderator' } as const;

export function registerModerationRoutes(
  app: App,
  { reports, moderation }: CommunityServices,
): void {
  app.post(
    '/reports',
    { schema: createReportSchema, config: { access: 'member' } },
    async (request, reply) => {
      await reports.createReport(requireViewer(request), request.body);
      reply.status(204);
    },
  );

  app.get('/moderation', { schema: listModerationQueueSchema, config }, request =>
    moderation.listQueue(request.query.cursor),
  );

  app.post(
    '/moderation/:id/hide',
    { schema: hideReportedItemSchema, config },
    async (request, reply) => {
      await moderation.hideItem(requireViewer(request), request.params.id);
      reply.status(204);
    },
  );

  app.post(
    '/moderation/:id/dismiss',
    { schema: dismissReportsSchema, config },
    async (request, reply) => {
      await moderation.dismissReports(requireViewer(request), request.params.id);
      reply.status(204);
    },
  );

  app.post(
    '/moderation/:id/reopen',
    { schema: reopenReportsSchema, config },
    async (request, reply) => {
      await moderation.reopenReports(requireViewer(request), request.params.id, request.body);
      reply.status(204);
    },
  );
}
