import { useTheme } from '@nightpin/shared/contexts/ThemeContext';
import type { MapMarker, MapViewProps } from '@nightpin/shared/platform/map.types';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView from 'react-native-maps';
import { MapPin } from './MapPin';
import { getBottomPadding, type MapSize } from './region';
import { RouteLine } from './RouteLine';
import { useMapCamera } from './useMapCamera';
import { useMapGestures } from './useMapGestures';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Reordering native markers re-inserts them, which makes them blink. */
function sortById(markers: MapMarker[]): MapMarker[] {
  return [...markers].sort((first, second) => (first.id < second.id ? -1 : 1));
}

export function SizedMap({
  accessibilityLabel,
  camera,
  size,
  markers,
  routeLine,
  highlightedLine,
  onViewportChange,
  ...gestureCallbacks
}: MapViewProps & { size: MapSize }): ReactElement {
  const { colorScheme, colors } = useTheme();
  const cameraProps = useMapCamera(camera, size, onViewportChange);
  const gestureProps = useMapGestures(markers, gestureCallbacks);
  const attributionInsets = { ...NO_INSETS, bottom: camera.insets.bottom };

  return (
    <NativeMapView
      // Google Maps reads `userInterfaceStyle` only when it is created.
      key={colorScheme}
      {...cameraProps}
      {...gestureProps}
      testID="native-map"
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={colorScheme}
      // Both providers' terms require their attribution to stay clear of the controls.
      appleLogoInsets={attributionInsets}
      legalLabelInsets={attributionInsets}
      mapPadding={{ ...NO_INSETS, bottom: getBottomPadding(camera.insets, size) }}
      // A rotated or tilted viewport is not a bounding box.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
    >
      {routeLine && <RouteLine line={routeLine} color={colors.accentFill} zIndex={0} />}
      {highlightedLine && <RouteLine line={highlightedLine} color={colors.star} zIndex={1} />}
      {sortById(markers).map(marker => (
        // Kind and tone decide the zIndex, which must not change on a mounted marker.
        <MapPin key={`${marker.id}:${marker.kind}:${marker.tone}`} {...marker} />
      ))}
    </NativeMapView>
  );
}
