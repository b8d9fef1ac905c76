import type { Platform } from '@nightpin/shared';
import { crashReporter } from './crashReporter';
import { FocusScope } from './FocusScope';
import { ListCell } from './ListCell';
import { ListScrollView } from './ListScrollView';
import { location } from './location';
import { MapView } from './map/MapView';
import { photoPicker } from './photoPicker';
import { subscribeToUpdates } from './serviceWorker';
import { shareContent } from './share';
import { openSystemMaps } from './systemMaps';
import { tokenStorage } from './tokenStorage';

const HAPTIC_TAP_MS = 10;
const DEFAULT_FONT_SIZE = 16;

export const webPlatform: Platform = {
  MapView,
  FocusScope,
  ListCell,
  ListScrollView,
  fontScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE,
  location,
  photoPicker,
  tokenStorage,
  crashReporter,
  shareContent,
  openSystemMaps,
  openSystemSettings: null,
  subscribeToUpdates,
  subscribeToStorage(listener) {
    window.addEventListener('storage', ({ key }) => key !== null && listener(key));
  },
  triggerHapticTap() {
    if ('vibrate' in navigator) navigator.vibrate(HAPTIC_TAP_MS);
  },
  applyThemePreference(preference) {
    document.documentElement.style.colorScheme = preference === 'system' ? '' : preference;
  },
};
