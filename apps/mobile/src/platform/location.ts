import type { LocationProvider, LocationResult } from '@nightpin/shared/platform/platform.types';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  type LocationObject,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const FIX_TIMEOUT_MS = 7_000;

/** Resolves to null on timeout: `getCurrentPositionAsync` has none of its own and can hang. */
function requestFix(accuracy: Accuracy, mayPrompt: boolean): Promise<LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: mayPrompt })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function requestPosition({ mayPrompt }: { mayPrompt: boolean }): Promise<LocationResult> {
  try {
    const permission = mayPrompt
      ? await requestForegroundPermissionsAsync()
      : await getForegroundPermissionsAsync();
    if (permission.status === PermissionStatus.DENIED) return { status: 'denied' };

    const fix =
      (await requestFix(Accuracy.Balanced, mayPrompt)) ??
      (await requestFix(Accuracy.Low, mayPrompt));
    if (!fix) return { status: 'unavailable' };
    return { status: 'granted', position: { lat: fix.coords.latitude, lng: fix.coords.longitude } };
  } catch {
    // expo-location rejects when location services are switched off, or a one-time permission has expired.
    return { status: 'unavailable' };
  }
}

async function hasPermission(): Promise<boolean> {
  const permission = await getForegroundPermissionsAsync();
  return permission.granted;
}

export const location: LocationProvider = { requestPosition, hasPermission };
