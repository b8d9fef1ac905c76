import type { LngLat } from '@nightpin/core';
import type { MapCamera, MapViewProps } from '@nightpin/shared';
import type { ColorScheme, ThemeColors } from '@nightpin/shared/constants/theme.constants';
import Collection from 'ol/Collection';
import type { Options as ZoomOptions } from 'ol/control/Zoom';
import LayerGroup from 'ol/layer/Group';
import OlMap from 'ol/Map';
import View from 'ol/View';
import { createBaseMap } from './baseMap';
import { createMapInputs } from './mapInputs';
import { fitCamera, getViewport } from './mapViewport';
import { findMarkerId } from './markerElement';
import { createMarkerLayer, type MarkerLayer } from './markerLayer';

const MAX_ZOOM = 20;

export interface MapController extends Pick<MarkerLayer, 'setMarkers'> {
  setRoute: (
    line: LngLat[] | undefined,
    highlightedLine: LngLat[] | undefined,
    colors: ThemeColors,
  ) => Promise<void>;
  setCamera: (camera: MapCamera) => void;
  loadBaseMap: (colorScheme: ColorScheme) => Promise<void>;
  dispose: () => void;
}

type MapCallbacks = Pick<
  MapViewProps,
  'onViewportChange' | 'onUserMove' | 'onMarkerPress' | 'onBackgroundPress'
>;

function listenForPresses(
  map: OlMap,
  { findNearestId }: MarkerLayer,
  getCallbacks: () => MapCallbacks,
): void {
  // OpenLayers reports a click only if the pointer did not drag.
  map.on('click', ({ originalEvent, pixel }) => {
    const markerId = findMarkerId(originalEvent.target) ?? findNearestId(pixel);
    if (markerId === undefined) getCallbacks().onBackgroundPress?.();
    else getCallbacks().onMarkerPress?.(markerId);
  });
  map.on('pointermove', ({ dragging, pixel }) => {
    const isOverMarker = !dragging && findNearestId(pixel) !== undefined;
    map.getTargetElement()?.style.setProperty('cursor', isOverMarker ? 'pointer' : null);
  });
  // The browser's own click follows a touch later, and would land on whatever the tap has opened.
  map.getViewport()?.addEventListener('touchend', event => {
    const isOnControl =
      event.target instanceof Element && event.target.closest('.ol-control') !== null;
    if (event.cancelable && !isOnControl) event.preventDefault();
  });
  // A keyboard or a screen reader clicks a marker without a pointer.
  map.getViewport()?.addEventListener('click', event => {
    const markerId = findMarkerId(event.target);
    if (event.detail === 0 && markerId !== undefined) getCallbacks().onMarkerPress?.(markerId);
  });
}

export function createMapController(
  target: HTMLElement,
  zoomLabels: ZoomOptions,
  getCallbacks: () => MapCallbacks,
): MapController {
  const baseMap = createBaseMap(target);
  const markerLayer = createMarkerLayer();
  const routeLayers = new LayerGroup();
  const view = new View({ enableRotation: false, maxZoom: MAX_ZOOM, multiWorld: true });
  const map = new OlMap({
    target,
    view,
    layers: [baseMap.layers, routeLayers, markerLayer.layer],
    ...createMapInputs(zoomLabels),
  });
  const describeView = (): string => `${view.getCenter()}/${view.getResolution()}`;
  let reportedView = describeView();
  let pendingCamera: MapCamera | null = null;

  function reportViewport(): void {
    reportedView = describeView();
    const viewport = getViewport(map);
    if (viewport) getCallbacks().onViewportChange?.(viewport);
  }

  // A covered screen has no size, so its camera waits until it is shown.
  function applyPendingCamera(): void {
    if (pendingCamera === null || !map.getSize()?.every(length => length > 0)) return;
    fitCamera(view, pendingCamera);
    pendingCamera = null;
    reportViewport();
  }

  // Otherwise "Search this area", pressed while the map still glides, would search the previous area.
  function stopGliding(): void {
    if (!view.getAnimating()) return;
    view.cancelAnimations();
    reportViewport();
  }
  document.addEventListener('pointerdown', stopGliding);

  map.on('change:size', () => queueMicrotask(applyPendingCamera));
  map.on('moveend', reportViewport);
  // A new camera is reported at once and a resize keeps the view, so any other change is the user's.
  map.on('movestart', () => {
    if (describeView() !== reportedView) getCallbacks().onUserMove?.();
  });
  listenForPresses(map, markerLayer, getCallbacks);

  return {
    setMarkers: markerLayer.setMarkers,
    setCamera(camera) {
      pendingCamera = camera;
      map.updateSize();
      applyPendingCamera();
    },
    loadBaseMap: baseMap.loadLayers,
    async setRoute(line, highlightedLine, colors) {
      // An empty layer would still add a full-size canvas to every frame.
      routeLayers.setVisible(line !== undefined);
      if (line === undefined) return;
      const { createRouteLayer } = await import('./routeLayer');
      routeLayers.setLayers(new Collection([createRouteLayer(line, highlightedLine, colors)]));
    },
    dispose() {
      document.removeEventListener('pointerdown', stopGliding);
      baseMap.dispose();
      map.dispose();
    },
  };
}
