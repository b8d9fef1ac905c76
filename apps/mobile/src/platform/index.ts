import { getDirectionsUrl } from '@nightpin/shared/platform/directionsUrl';
import type { Platform } from '@nightpin/shared/platform/platform.types';
import { Appearance, Linking, Platform as NativePlatform } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import { createCrashReporter } from './crashReporter';
import { location } from './location';
import { MapView } from './map/MapView';
import { photoPicker } from './photoPicker';
import { shareContent } from './share';
import { tokenStorage } from './tokenStorage';

export function createPlatform(sentryDsn: string | undefined): Platform {
  return {
    MapView,
    location,
    photoPicker,
    tokenStorage,
    crashReporter: createCrashReporter(sentryDsn),
    shareContent,
    triggerHapticTap: () => HapticFeedback.trigger('impactLight'),
    applyThemePreference: preference =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
    openSystemMaps: (destination, mode) => {
      const mapsApp = NativePlatform.OS === 'ios' ? 'apple' : 'google';
      return Linking.openURL(getDirectionsUrl(mapsApp, destination, mode));
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
