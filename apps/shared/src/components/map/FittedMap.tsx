import { type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEnvironment } from '../../contexts/EnvironmentContext';
import type { MapCamera, MapViewProps } from '../../platform/map.types';

/** A map that fits `camera` again after each resize, unless the user has moved away from it. */
export function FittedMap({ camera, ...mapProps }: Omit<MapViewProps, 'onUserMove'>): ReactNode {
  const { MapView } = useEnvironment().platform;
  const cameraAtUserMove = useRef<MapCamera | null>(null);
  const [fitCount, setFitCount] = useState(0);
  // `MapView` moves whenever it receives a new camera object.
  const fittedCamera = useMemo(() => ({ ...camera, fitCount }), [camera, fitCount]);

  function refitCamera(): void {
    if (cameraAtUserMove.current !== camera) setFitCount(count => count + 1);
  }

  return (
    <View testID="fitted-map" style={StyleSheet.absoluteFill} onLayout={refitCamera}>
      <MapView
        {...mapProps}
        camera={fittedCamera}
        onUserMove={() => (cameraAtUserMove.current = camera)}
      />
    </View>
  );
}
