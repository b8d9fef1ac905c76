import type { Position, TravelMode } from '@nightpin/core';
import type { ComponentType, ReactNode, RefObject } from 'react';
import type { ScrollViewProps, View, ViewProps } from 'react-native';
import type { ThemePreference } from '../constants/theme.constants';
import type { UploadFile } from '../services/api.types';
import type { MapViewProps } from './map.types';

export type LocationResult =
  | { status: 'granted'; position: Position }
  | { status: 'denied' }
  /** Permission is granted, but location services are off or no fix arrived in time. */
  | { status: 'unavailable' };

export interface LocationProvider {
  /** Never rejects, and settles within a timeout. A phone opens a system dialog only with `mayPrompt`. */
  requestPosition: (options: { mayPrompt: boolean }) => Promise<LocationResult>;
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
}

export type PhotoSource = 'library' | 'camera';

export interface PickedPhoto {
  uri: string;
  /** As the picker reports it, with `image/jpg` corrected to `image/jpeg`. */
  mimeType: string | null;
  byteSize: number | null;
}

export type PickPhotoResult =
  | { status: 'picked'; photo: PickedPhoto }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface PhotoPicker {
  /** Never rejects. */
  pickPhoto: (source: PhotoSource) => Promise<PickPhotoResult>;
  /** Wraps a local JPEG in the form that this platform's FormData accepts. */
  createUploadFile: (jpegUri: string) => Promise<UploadFile>;
}

export interface ShareContent {
  title: string;
  message: string;
  url: string;
}

export type ShareOutcome = 'shared' | 'copied' | 'cancelled';

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface CrashReporter {
  setUserId: (userId: string | null) => void;
  reportError: (error: unknown) => void;
}

export interface FocusScopeProps {
  /** Identifies the current content, such as a screen or a dialog's step. */
  contentKey?: string;
  /** Handlers by `KeyboardEvent.key`, which apply while the focus is inside. */
  shortcuts?: Record<string, () => void>;
  children: ReactNode;
}

export interface ListCellProps extends ViewProps {
  ref: RefObject<View | null>;
  index: number;
}

/** Everything that differs between the phone and the browser. Each entry point hands in its own. */
export interface Platform {
  MapView: ComponentType<MapViewProps>;
  /** These two serve a browser's keyboard. A phone's system manages the focus and its order. */
  FocusScope?: ComponentType<FocusScopeProps>;
  ListCell?: ComponentType<ListCellProps>;
  /** A browser renders a list's rows on the thread that also paints and handles input. */
  ListScrollView?: ComponentType<ScrollViewProps>;
  /** The browser's text size over the default. react-native-web always reports a `fontScale` of 1. */
  fontScale?: number;
  location: LocationProvider;
  photoPicker: PhotoPicker;
  tokenStorage: TokenStorage;
  crashReporter: CrashReporter;
  shareContent: (content: ShareContent) => Promise<ShareOutcome>;
  /** Makes what the system draws, such as scroll bars and the share sheet, follow the app's theme. */
  applyThemePreference: (preference: ThemePreference) => void;
  triggerHapticTap: () => void;
  openSystemMaps: (destination: Position, mode: TravelMode) => Promise<void>;
  /** Reports each storage key that another browser tab changes. A phone runs the app only once. */
  subscribeToStorage?: (listener: (key: string) => void) => void;
  /** Reports a downloaded release, which `reload` starts. Returns the unsubscribe function. */
  subscribeToUpdates?: (listener: (reload: () => void) => void) => () => void;
  /** Null where an app cannot open the settings, as in a browser. */
  openSystemSettings: (() => Promise<void>) | null;
}
