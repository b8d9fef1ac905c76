import type { Position, TravelMode } from '@nightpin/core';

const APPLE_DIRECTION_FLAGS: Record<TravelMode, string> = { driving: 'd', walking: 'w' };

/** A link that the system opens in its maps app, or in the browser where there is none. */
export function getDirectionsUrl(
  mapsApp: 'apple' | 'google',
  { lat, lng }: Position,
  mode: TravelMode,
): string {
  return mapsApp === 'apple'
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=${APPLE_DIRECTION_FLAGS[mode]}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=${mode}`;
}
