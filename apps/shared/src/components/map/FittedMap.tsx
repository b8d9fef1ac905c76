import type { BBox } from '@nightpin/core';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEnvironment } from '../../contexts/EnvironmentContext';
import type { MapCamera, MapViewport, MapViewProps } from '../../platform/map.types';
import { getUncoveredBBox } from '../../utils/mercator.utils';

/** The area that the user has moved to from each camera. It outlives a map that changes panes. */
const movedAreas = new WeakMap<MapCamera, BBox>();

/** A map that fits `camera` again after each resize, unless the user has moved away from it. */
export function FittedMap({
  camera,
  onViewportChange,
  ...mapProps
}: Omit<MapViewProps, 'onUserMove'>): ReactNode {
  const { MapView } = useEnvironment().platform;
  const [fitCount, setFitCount] = useState(0);
  // `MapView` moves whenever it receives a new camera object.
  const fittedCamera = useMemo(
    () => ({ ...camera, bbox: movedAreas.get(camera) ?? camera.bbox, fitCount }),
    [camera, fitCount],
  );

  function refitCamera(): void {
    if (!movedAreas.has(camera)) setFitCount(count => count + 1);
  }

  function recordViewport(viewport: MapViewport): void {
    if (movedAreas.has(camera)) movedAreas.set(camera, getUncoveredBBox(viewport, camera.insets));
    onViewportChange?.(viewport);
  }

  return (
    <View testID="fitted-map" style={StyleSheet.absoluteFill} onLayout={refitCamera}>
      <MapView
        {...mapProps}
        camera={fittedCamera}
        onViewportChange={recordViewport}
        onUserMove={() => movedAreas.set(camera, fittedCamera.bbox)}
      />
    </View>
  );
}
