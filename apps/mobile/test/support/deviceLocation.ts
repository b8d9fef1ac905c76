import { jest } from '@jest/globals';
import type { Position } from '@nightpin/core';
import * as Location from 'expo-location';

export const locationModule = jest.mocked(Location);

function setPermission(permission: Location.LocationPermissionResponse) {
  locationModule.getForegroundPermissionsAsync.mockResolvedValue(permission);
  locationModule.requestForegroundPermissionsAsync.mockResolvedValue(permission);
}

export function createFix({ lat, lng }: Position): Location.LocationObject {
  const unknownValues = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  return {
    coords: { latitude: lat, longitude: lng, accuracy: 20, ...unknownValues },
    timestamp: Date.now(),
  };
}

export function allowLocation(position: Position, accuracy: 'fine' | 'coarse' = 'fine') {
  const status = Location.PermissionStatus.GRANTED;
  setPermission({
    status,
    granted: true,
    canAskAgain: true,
    expires: 'never',
    android: { accuracy },
  });
  locationModule.getCurrentPositionAsync.mockResolvedValue(createFix(position));
}

export function denyLocation({ canAskAgain = false } = {}) {
  const status = Location.PermissionStatus.DENIED;
  setPermission({ status, granted: false, canAskAgain, expires: 'never' });
}
