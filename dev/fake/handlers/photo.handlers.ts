import { PHOTOS_PER_MEMBER } from '@nightpin/api/services/account/accountLimits';
import { mapPhoto } from '@nightpin/api/services/community/content.mapper';
import { parseUserText } from '@nightpin/api/services/community/userText';
import type { CallContext, Handlers } from '../call.types';
import { buildPhoto } from '../factories';
import { consumeQuota, requireAuthor, requireOwnItem } from '../guards';
import { storeUpload } from '../media';
import { selectPhotos } from '../queries/community';
import { toContentRow } from '../queries/content';
import { deleteItems, listItems } from '../store';
import { createItemFields } from './itemFields';

export function createPhotoHandlers(
  context: CallContext,
): Handlers<'listPhotos' | 'uploadPhoto' | 'updatePhoto' | 'deletePhoto'> {
  const { store } = context;
  return {
    listPhotos: (target, cursor) => selectPhotos(context, target, cursor),

    uploadPhoto({ caption = '', uploadId, ...target }, file) {
      const fields = createItemFields(context, target);
      const body = parseUserText('caption', caption);
      const uploadKey = `${fields.authorId}/${uploadId ?? fields.id}`;
      const firstAttemptId = store.uploadedPhotoIds.get(uploadKey);
      const firstAttempt = listItems(store, 'photo').find(photo => photo.id === firstAttemptId);
      if (firstAttempt) return mapPhoto(toContentRow(context, firstAttempt));

      const photo = buildPhoto({ ...fields, body, fileId: storeUpload(store, file) });
      consumeQuota(context, `photos/${fields.authorId}`, PHOTOS_PER_MEMBER);
      store.items.push(photo);
      store.uploadedPhotoIds.set(uploadKey, photo.id);
      return mapPhoto(toContentRow(context, photo));
    },

    updatePhoto(id, caption) {
      requireAuthor(context);
      const photo = requireOwnItem(context, 'photo', id);
      photo.body = parseUserText('caption', caption);
      return mapPhoto(toContentRow(context, photo));
    },

    deletePhoto(id) {
      const photo = requireOwnItem(context, 'photo', id);
      deleteItems(store, item => item === photo);
    },
  };
}
