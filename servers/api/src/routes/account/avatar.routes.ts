import {
  deleteAvatarSchema,
  getAvatarImageSchema,
  uploadAvatarSchema,
} from '@nightpin/core/schemas';
import { requireViewer } from '../../plugins/authentication.plugin';
import { parseUploadBody } from '../../plugins/multipart.plugin';
import type { AccountServices } from '../../services/account';
import { sendUploadedImage } from '../imageReply';
import type { App } from '../routes.types';

const config = { access: 'member' } as const;

export function registerAvatarRoutes(app: App, { avatars }: AccountServices): void {
  app.put(
    '/me/avatar',
    { schema: uploadAvatarSchema, config, preValidation: parseUploadBody },
    request => avatars.uploadAvatar(requireViewer(request), request.body.file),
  );

  app.delete('/me/avatar', { schema: deleteAvatarSchema, config }, request =>
    avatars.deleteAvatar(requireViewer(request)),
  );

  app.get(
    '/media/avatars/:fileId',
    { schema: getAvatarImageSchema, config: { isAsset: true } },
    async ({ params, query }, reply) =>
      sendUploadedImage(reply, await avatars.readAvatar(params.fileId, query.width)),
  );
}
