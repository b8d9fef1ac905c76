// Sends the events of the native map to react-native-maps' own components.
import { jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import NativeMapView, { MapMarker } from 'react-native-maps';

export const MAP_SIZE = { width: 390, height: 760 };

export const animateToRegion = jest
  .spyOn(NativeMapView.prototype, 'animateToRegion')
  .mockImplementation(() => {});

export const renderMarker = jest.spyOn(MapMarker.prototype, 'render');

export function emitMapEvent(eventName: string, nativeEvent: object = {}) {
  fireEvent(screen.getByTestId('native-map'), eventName, { nativeEvent });
}

export async function layOutMap() {
  const layout = { x: 0, y: 0, ...MAP_SIZE };
  fireEvent(await screen.findByTestId('map'), 'layout', { nativeEvent: { layout } });
}

export async function startMap() {
  await layOutMap();
  emitMapEvent('mapReady');
}

/** Ends the last camera animation at its target. */
export function finishMapAnimation() {
  emitMapEvent('regionChangeComplete', { region: getMapRegion(), isGesture: false });
}

export function listMarkerIds(): string[] {
  return screen.queryAllByTestId('map-marker').map(marker => marker.props.identifier);
}

/** The id of the marker in each render since `renderMarker` was last cleared. */
export function listRenderedMarkerIds() {
  return renderMarker.mock.contexts.map(marker => (marker as MapMarker).props.identifier);
}

/** The last region that the app sent to the map. */
export function getMapRegion() {
  const region = animateToRegion.mock.lastCall?.[0];
  if (!region) throw new Error('The map has received no region.');
  return region;
}
