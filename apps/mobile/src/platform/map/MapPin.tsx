import { isPressableMarker } from '@nightpin/shared/constants/marker.constants';
import type { MapMarker } from '@nightpin/shared/platform/map.types';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { DestinationShape } from './DestinationShape';
import { PillShape } from './PillShape';

/** Apple Maps centres a marker on its position by default; Google Maps needs an `anchor`. */
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
/** A larger transparent margin would take the presses meant for adjacent markers. */
const MIN_MARKER_TOUCH_SIZE = 32;
const SELECTED_Z_INDEX = 5;
const Z_INDEX_BY_KIND: Record<MapMarker['kind'], number> = {
  // Lowest, because a native marker takes the presses on its whole frame, transparent or not.
  destination: 1,
  dot: 2,
  origin: 3,
  price: 4,
  cluster: 4,
  user: 6,
};

/** Takes a marker's fields as props, so it renders again only when one of them changes. */
export const MapPin = memo(function MapPin(marker: MapMarker): ReactElement {
  const { id, lat, lng, kind, tone, label, caption, accessibilityLabel } = marker;
  return (
    <Marker
      testID="map-marker"
      identifier={id}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTRE_ANCHOR}
      zIndex={tone === 'selected' ? SELECTED_Z_INDEX : Z_INDEX_BY_KIND[kind]}
    >
      {/* Android redraws a marker's bitmap when its child is replaced, not when text changes. */}
      <View
        key={`${label}:${caption}`}
        collapsable={false}
        accessible
        accessibilityRole={isPressableMarker(marker) ? 'button' : 'image'}
        accessibilityLabel={accessibilityLabel}
        style={styles.touchArea}
      >
        {kind === 'destination' ? (
          <DestinationShape marker={marker} />
        ) : (
          <PillShape marker={marker} />
        )}
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  touchArea: {
    minWidth: MIN_MARKER_TOUCH_SIZE,
    minHeight: MIN_MARKER_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
