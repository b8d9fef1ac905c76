import { isPressableMarker } from '@nightpin/shared/constants/marker.constants';
import type { MapMarker, MapViewProps } from '@nightpin/shared/platform/map.types';
import { useRef } from 'react';
import type { MapViewProps as NativeMapViewProps } from 'react-native-maps';

/** On iOS a marker press can also reach the map, once its double-tap recogniser has failed. */
const MARKER_PRESS_WINDOW_MS = 500;
/** Drag events closer together than this belong to one gesture. */
const GESTURE_GAP_MS = 250;

type GestureCallbacks = Pick<MapViewProps, 'onUserMove' | 'onMarkerPress' | 'onBackgroundPress'>;

type GestureProps = Pick<
  NativeMapViewProps,
  | 'onRegionChangeStart'
  | 'onPanDrag'
  | 'onDoublePress'
  | 'onTouchStart'
  | 'onMarkerPress'
  | 'onPress'
>;

/** Returns the native map's props that turn its touch events into `callbacks`. */
export function useMapGestures(markers: MapMarker[], callbacks: GestureCallbacks): GestureProps {
  const lastMarkerPressTimeRef = useRef(0);
  const lastMoveTimeRef = useRef(0);

  function reportUserMove(): void {
    if (Date.now() - lastMoveTimeRef.current > GESTURE_GAP_MS) callbacks.onUserMove?.();
    lastMoveTimeRef.current = Date.now();
  }

  return {
    onRegionChangeStart: (_region, { isGesture }) => {
      if (isGesture) reportUserMove();
    },
    // Apple Maps never sets `isGesture`.
    onPanDrag: reportUserMove,
    onDoublePress: reportUserMove,
    // A two-finger tap, or a pinch around a fixed point, zooms without a drag.
    onTouchStart: ({ nativeEvent }) => {
      if (nativeEvent.touches.length > 1) reportUserMove();
    },
    onMarkerPress: ({ nativeEvent }) => {
      lastMarkerPressTimeRef.current = Date.now();
      const marker = markers.find(({ id }) => id === nativeEvent.id);
      if (marker && isPressableMarker(marker)) callbacks.onMarkerPress?.(marker.id);
    },
    onPress: ({ nativeEvent }) => {
      if (nativeEvent.action === 'marker-press') return;
      if (Date.now() - lastMarkerPressTimeRef.current < MARKER_PRESS_WINDOW_MS) return;
      callbacks.onBackgroundPress?.();
    },
  };
}
