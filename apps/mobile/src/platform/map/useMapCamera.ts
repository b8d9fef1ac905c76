import type { MapCamera, MapViewProps } from '@nightpin/shared/platform/map.types';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type NativeMapView from 'react-native-maps';
import type { MapViewProps as NativeMapViewProps, Region } from 'react-native-maps';
import {
  convertCameraToRegion,
  convertRegionToBBox,
  isPlaceholderRegion,
  type MapSize,
} from './region';

const ANIMATION_DURATION_MS = 350;

type CameraProps = Pick<
  NativeMapViewProps,
  'initialRegion' | 'onMapReady' | 'onRegionChangeComplete'
> & { ref: RefObject<NativeMapView | null> };

/** Returns the native map's props that follow `camera` and report the viewport. */
export function useMapCamera(
  camera: MapCamera,
  size: MapSize,
  onViewportChange: MapViewProps['onViewportChange'],
): CameraProps {
  const [initialRegion] = useState(() => convertCameraToRegion(camera, size));
  const mapRef = useRef<NativeMapView>(null);
  const regionRef = useRef(initialRegion);
  const isReadyRef = useRef(false);

  const moveCamera = useEffectEvent((target: MapCamera) => {
    regionRef.current = convertCameraToRegion(target, size);
    if (isReadyRef.current) {
      mapRef.current?.animateToRegion(regionRef.current, ANIMATION_DURATION_MS);
    }
  });
  useEffect(() => moveCamera(camera), [camera]);

  function reportViewport(): void {
    onViewportChange?.({ bbox: convertRegionToBBox(regionRef.current, size), ...size });
  }

  function onMapReady(): void {
    isReadyRef.current = true;
    // The map ignores commands until it is ready, and a recreated map starts at `initialRegion`.
    mapRef.current?.animateToRegion(regionRef.current, 0);
    // iOS sends no region event for the first position.
    reportViewport();
  }

  function onRegionChangeComplete(region: Region): void {
    if (!isReadyRef.current || isPlaceholderRegion(region)) return;
    regionRef.current = region;
    reportViewport();
  }

  return { ref: mapRef, initialRegion, onMapReady, onRegionChangeComplete };
}
