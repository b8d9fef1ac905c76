import { deleteReviewSchema, listReviewsSchema, saveReviewSchema } from '@nightpin/core/schemas';
import { requireViewer } from '../../plugins/authentication.plugin';
import type { CommunityServices } from '../../services/community';
import type { App } from '../routes.types';

const config = { access: 'member' } as const;

export function registerReviewRoutes(app: App, { lists, reviews }: CommunityServices): void {
  app.get('/reviews', { schema: listReviewsSchema }, async request =>
    lists.listReviews(await request.findViewer(), request.query, request.query.cursor),
  );

  app.post('/reviews', { schema: saveReviewSchema, config }, request =>
    reviews.saveReview(requireViewer(request), request.body),
  );

  app.delete('/reviews/:id', { schema: deleteReviewSchema, config }, async (request, reply) => {
    await reviews.deleteReview(requireViewer(request), request.params.id);
    reply.status(204);
  });
}
