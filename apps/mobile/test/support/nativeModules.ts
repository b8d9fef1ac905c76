import { jest } from '@jest/globals';
import type { ImagePickerResponse } from 'react-native-image-picker';
import type { PermissionStatus } from 'react-native-permissions';

type LaunchPicker = (options: object, respond: (response: ImagePickerResponse) => void) => void;

/** Doubles of the native side only; each library's own JavaScript runs on top of them. */
export const nativeModules = {
  ImagePicker: {
    launchCamera: jest.fn<LaunchPicker>(),
    launchImageLibrary: jest.fn<LaunchPicker>(),
  },
  RNHapticFeedback: { trigger: jest.fn() },
  RNMapsAirModule: {},
  RNPermissions: { request: jest.fn(async (): Promise<PermissionStatus> => 'granted') },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({ success: true, message: 'com.apple.UIKit.activity.Message' })),
  },
  RNSentry: {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn<(base64Envelope: string) => Promise<boolean>>(async () => true),
    addBreadcrumb: jest.fn(),
    setUser: jest.fn(),
    disableNativeFramesTracking: jest.fn(),
    setTag: jest.fn(),
    setContext: jest.fn(),
    fetchNativeDeviceContexts: jest.fn(async (): Promise<object> => ({})),
    fetchNativeRelease: async () => ({ id: 'app.nightpin', version: '1.0.0', build: '1' }),
    fetchNativeSdkInfo: async () => null,
    fetchNativePackageName: () => 'app.nightpin',
    fetchModules: async () => null,
  },
};

/** Makes the next launch of the camera or the library answer with `response`. */
export function setPickerResponse(source: 'camera' | 'library', response: ImagePickerResponse) {
  const { launchCamera, launchImageLibrary } = nativeModules.ImagePicker;
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  launchPicker.mockImplementationOnce((_options, respond) => respond(response));
}
