import {
  createCommentSchema,
  deleteCommentSchema,
  listCommentsSchema,
  updateCommentSchema,
} from '@nightpin/core/schemas';
import { requireViewer } from '../../plugins/authentication.plugin';
import type { CommunityServices } from '../../services/community';
import type { App } from '../routes.types';

const config = { access: 'member' } as const;

export function registerCommentRoutes(app: App, { lists, comments }: CommunityServices): void {
  app.get('/comments', { schema: listCommentsSchema }, async request =>
    lists.listComments(await request.findViewer(), request.query.reviewId, request.query.cursor),
  );

  app.post('/comments', { schema: createCommentSchema, config }, (request, reply) => {
    reply.status(201);
    return comments.createComment(requireViewer(request), request.body);
  });

  app.patch('/comments/:id', { schema: updateCommentSchema, config }, request =>
    comments.updateComment(requireViewer(request), request.params.id, request.body.body),
  );

  app.delete('/comments/:id', { schema: deleteCommentSchema, config }, async (request, reply) => {
    await comments.deleteComment(requireViewer(request), request.params.id);
    reply.status(204);
  });
}
