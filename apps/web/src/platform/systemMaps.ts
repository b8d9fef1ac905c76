import type { Position, TravelMode } from '@nightpin/core';
import { getDirectionsUrl } from '@nightpin/shared/platform/directionsUrl';

export async function openSystemMaps(destination: Position, mode: TravelMode): Promise<void> {
  const mapsApp = /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? 'apple' : 'google';
  window.open(getDirectionsUrl(mapsApp, destination, mode), '_blank', 'noreferrer');
}
