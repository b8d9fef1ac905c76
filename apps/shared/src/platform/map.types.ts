import type { BBox, LngLat, Position } from '@nightpin/core';

/** A marker as plain data; `constants/marker.constants.ts` gives each kind's size and colours. */
export interface MapMarker extends Position {
  id: string;
  /** `dot` is a price pin whose label would cover another. */
  kind: 'price' | 'dot' | 'cluster' | 'destination' | 'origin' | 'user';
  label: string;
  /** The second line of a cluster. */
  caption: string;
  accessibilityLabel: string;
  tone: 'default' | 'selected' | 'deal' | 'favourite';
}

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The map moves whenever it receives a new object. */
export interface MapCamera {
  bbox: BBox;
  /** Points to keep clear between `bbox` and each edge of the map. */
  insets: MapInsets;
}

/** What the map shows from edge to edge, and its size in points. */
export interface MapViewport {
  bbox: BBox;
  width: number;
  height: number;
}

export interface MapViewProps {
  accessibilityLabel: string;
  camera: MapCamera;
  /** In any order. A map redraws only the markers whose fields have changed. */
  markers: MapMarker[];
  routeLine?: LngLat[];
  /** The part of `routeLine` to emphasise. */
  highlightedLine?: LngLat[];
  /** A picture of the area: it takes no gestures and no focus. */
  isStatic?: boolean;
  /** Called when the map is ready, and whenever it comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** Called when the user starts to pan or zoom. */
  onUserMove?: () => void;
  /** Called for price pins, dots and clusters. */
  onMarkerPress?: (markerId: string) => void;
  onBackgroundPress?: () => void;
}
