import type { LocationProvider } from '@nightpin/shared';

const POSITION_OPTIONS: PositionOptions = { timeout: 10_000, maximumAge: 60_000 };

export const location: LocationProvider = {
  requestPosition: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ status: 'granted', position: { lat: coords.latitude, lng: coords.longitude } }),
        error =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        POSITION_OPTIONS,
      );
    }),
  async hasPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'granted';
  },
};
