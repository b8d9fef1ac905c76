import { expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { photoPicker } from '../../src/platform/photoPicker';
import { nativeModules, setPickerResponse } from '../support/nativeModules';

const { ImagePicker, RNPermissions } = nativeModules;
const ASSET = {
  uri: 'file:///cache/a.png',
  type: 'image/png',
  fileSize: 2048,
  width: 40,
  height: 30,
};

test.each(['library', 'camera'] as const)('returns a photo from the %s', async source => {
  setPickerResponse(source, { assets: [ASSET] });

  expect(await photoPicker.pickPhoto(source)).toEqual({
    status: 'picked',
    photo: { uri: ASSET.uri, mimeType: 'image/png', byteSize: 2048 },
  });
});

test('corrects the image/jpg type that iOS reports', async () => {
  setPickerResponse('library', { assets: [{ ...ASSET, type: 'image/jpg' }] });

  expect(await photoPicker.pickPhoto('library')).toMatchObject({
    photo: { mimeType: 'image/jpeg' },
  });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others', errorMessage: 'Activity error' }, 'unavailable'],
] as const)('maps the response %j to %s', async (response, status) => {
  setPickerResponse('camera', response);

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status });
});

test.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)(
  'does not open the iOS camera when its permission is %s',
  async (permission, status) => {
    RNPermissions.request.mockResolvedValueOnce(permission);

    expect(await photoPicker.pickPhoto('camera')).toEqual({ status });
    expect(ImagePicker.launchCamera).not.toHaveBeenCalled();
  },
);

test('opens the Android camera without requesting a permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setPickerResponse('camera', { assets: [ASSET] });

  expect(await photoPicker.pickPhoto('camera')).toMatchObject({ status: 'picked' });
  expect(RNPermissions.request).not.toHaveBeenCalled();
});

test('is unavailable when a native call rejects', async () => {
  RNPermissions.request.mockRejectedValueOnce(new Error('Native module failure'));

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'unavailable' });
});

test('gives an upload part the name and type that Android requires', async () => {
  expect(await photoPicker.createUploadFile('file:///cache/b.jpg')).toEqual({
    uri: 'file:///cache/b.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
