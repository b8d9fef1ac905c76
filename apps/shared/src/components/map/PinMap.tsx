import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from '../../platform/map.types';
import { createCameraFor } from './camera';
import { FittedMap } from './FittedMap';
import { shrinkCoveredLabels } from './labelLayout';
import { useMapScale } from './useMapScale';

const MIN_RADIUS_METRES = 400;

interface PinMapProps {
  markers: MapMarker[];
  /** The screen that a pin opens with its id. */
  pinScreen: 'Hotel' | 'Place';
}

/** A map fitted to a fixed set of markers. */
export function PinMap({ markers, pinScreen }: PinMapProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [scale, updateScale] = useMapScale();
  const camera = useMemo(() => createCameraFor(markers, MIN_RADIUS_METRES), [markers]);
  const laidOutMarkers = useMemo(
    () => (scale === null ? [] : shrinkCoveredLabels(markers, scale)),
    [markers, scale],
  );
  return (
    <FittedMap
      accessibilityLabel={t('explore.map')}
      camera={camera}
      markers={laidOutMarkers}
      onViewportChange={updateScale}
      onMarkerPress={id => navigation.navigate(pinScreen, { id })}
    />
  );
}
