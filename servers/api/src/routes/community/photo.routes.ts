import {
  deletePhotoSchema,
  getPhotoImageSchema,
  listPhotosSchema,
  updatePhotoSchema,
  uploadPhotoSchema,
} from '@nightpin/core/schemas';
import { requireViewer } from '../../plugins/authentication.plugin';
import { parseUploadBody } from '../../plugins/multipart.plugin';
import type { CommunityServices } from '../../services/community';
import { sendUploadedImage } from '../imageReply';
import type { App } from '../routes.types';

const config = { access: 'member' } as const;

export function registerPhotoRoutes(
  app: App,
  { lists, photos, photoUploads }: CommunityServices,
): void {
  app.get('/photos', { schema: listPhotosSchema }, async request =>
    lists.listPhotos(await request.findViewer(), request.query, request.query.cursor),
  );

  app.post(
    '/photos',
    { schema: uploadPhotoSchema, config, preValidation: parseUploadBody },
    (request, reply) => {
      const { file, ...fields } = request.body;
      reply.status(201);
      return photoUploads.uploadPhoto(requireViewer(request), fields, file);
    },
  );

  app.patch('/photos/:id', { schema: updatePhotoSchema, config }, request =>
    photos.updateCaption(requireViewer(request), request.params.id, request.body.caption ?? ''),
  );

  app.delete('/photos/:id', { schema: deletePhotoSchema, config }, async (request, reply) => {
    await photos.deletePhoto(requireViewer(request), request.params.id);
    reply.status(204);
  });

  app.get(
    '/media/photos/:fileId',
    { schema: getPhotoImageSchema, config: { isAsset: true } },
    async (request, reply) => {
      const viewer = await request.findViewer();
      const image = await photos.readPhoto(viewer, request.params.fileId, request.query.width);
      return sendUploadedImage(reply, image);
    },
  );
}
