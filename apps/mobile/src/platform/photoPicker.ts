import type {
  PhotoPicker,
  PhotoSource,
  PickPhotoResult,
} from '@nightpin/shared/platform/platform.types';
import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
  // At the default of 1, the picker's re-encoding can inflate a photo past the upload limit.
  quality: 0.8,
};

async function takePhoto(): Promise<ImagePickerResponse> {
  // On iOS the picker never checks the permission; it opens a black viewfinder instead.
  if (Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.CAMERA);
    if (status === RESULTS.UNAVAILABLE) return { errorCode: 'camera_unavailable' };
    if (status !== RESULTS.GRANTED) return { errorCode: 'permission' };
  }
  return launchCamera(PICKER_OPTIONS);
}

function parseResponse({ didCancel, errorCode, assets }: ImagePickerResponse): PickPhotoResult {
  if (didCancel) return { status: 'cancelled' };
  if (errorCode === 'permission') return { status: 'denied' };

  const asset = assets?.[0];
  if (!asset?.uri) return { status: 'unavailable' };
  const mimeType = asset.type === 'image/jpg' ? 'image/jpeg' : (asset.type ?? null);
  return {
    status: 'picked',
    photo: { uri: asset.uri, mimeType, byteSize: asset.fileSize ?? null },
  };
}

async function pickPhoto(source: PhotoSource): Promise<PickPhotoResult> {
  try {
    const response = source === 'camera' ? takePhoto() : launchImageLibrary(PICKER_OPTIONS);
    return parseResponse(await response);
  } catch {
    return { status: 'unavailable' };
  }
}

export const photoPicker: PhotoPicker = {
  pickPhoto,
  // Android fails an upload with "Network Error" unless the part has a valid `type`.
  createUploadFile: async jpegUri => ({ uri: jpegUri, name: 'photo.jpg', type: 'image/jpeg' }),
};
