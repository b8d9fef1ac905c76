import { PHOTO_MIME_TYPES } from '@nightpin/core';
import type { PhotoPicker, PickPhotoResult } from '@nightpin/shared';

function toPickResult(file: File | undefined): PickPhotoResult {
  if (file === undefined) return { status: 'cancelled' };
  return {
    status: 'picked',
    photo: { uri: URL.createObjectURL(file), mimeType: file.type, byteSize: file.size },
  };
}

export const photoPicker: PhotoPicker = {
  pickPhoto: source =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = PHOTO_MIME_TYPES.join(',');
      if (source === 'camera') input.setAttribute('capture', 'environment');
      input.onchange = input.oncancel = () => resolve(toPickResult(input.files?.[0]));
      input.click();
    }),
  async createUploadFile(jpegUri) {
    const response = await fetch(jpegUri);
    return response.blob();
  },
};
