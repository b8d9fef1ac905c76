import { listCityActivitySchema, listMyContentSchema } from '@nightpin/core/schemas';
import { requireViewer } from '../../plugins/authentication.plugin';
import type { CommunityServices } from '../../services/community';
import type { App } from '../routes.types';

export function registerActivityRoutes(app: App, { lists }: CommunityServices): void {
  app.get('/cities/:id/activity', { schema: listCityActivitySchema }, async request =>
    lists.listCityActivity(await request.findViewer(), request.params.id, request.query.cursor),
  );

  app.get('/me/content', { schema: listMyContentSchema, config: { access: 'member' } }, request =>
    lists.listOwnContent(requireViewer(request), request.query.cursor),
  );
}
