import { type Cluster, createBBoxAround, getBBoxCentre, getDistanceMetres } from '@nightpin/core';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useMapScale } from '../../../components/map/useMapScale';
import { useEnvironment } from '../../../contexts/EnvironmentContext';
import { useMapFrame } from '../../../hooks/useMapFrame';
import type { MapViewport } from '../../../platform/map.types';
import { searchArea } from '../../../store/explore/explore.thunks';
import { filterChanged } from '../../../store/explore/filter.slice';
import { userMovedMap } from '../../../store/explore/map.slice';
import { selectResult } from '../../../store/explore/results.slice';
import { selectionChanged } from '../../../store/explore/selection.slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { AppState } from '../../../store/store.types';
import { getUncoveredBBox } from '../../../utils/mercator.utils';
import { getClusterId, getCorners, mergeOverlappingClusters } from './clusterMarkers';
import { useResultMarkers } from './useResultMarkers';

/** Zooming cannot separate the hotels of a cluster smaller than this. */
const MIN_CLUSTER_SIZE_METRES = 20;

export const ResultsMap = memo(function ResultsMap() {
  const { t } = useTranslation();
  const { MapView } = useEnvironment().platform;
  const navigation = useNavigation();
  const store = useStore<AppState>();
  const dispatch = useAppDispatch();
  const { insets } = useMapFrame();
  const result = useAppSelector(selectResult);
  const cameraTarget = useAppSelector(state => state.map.cameraTarget);
  const [scale, updateScale] = useMapScale();

  // A new layout, as after turning the phone, fits the last viewed area rather than the last target.
  const camera = useMemo(
    () => cameraTarget && { bbox: store.getState().filter.bbox ?? cameraTarget.bbox, insets },
    [cameraTarget, insets, store],
  );
  const clusters = useMemo(
    () => (result && scale ? mergeOverlappingClusters(result.clusters, scale) : []),
    [result, scale],
  );
  const markers = useResultMarkers(clusters, scale);

  function updateViewport(viewport: MapViewport): void {
    updateScale(viewport);
    dispatch(filterChanged({ bbox: getUncoveredBBox(viewport, insets) }));
  }

  function openCluster({ bbox }: Cluster): void {
    if (getDistanceMetres(...getCorners(bbox)) > MIN_CLUSTER_SIZE_METRES) {
      void dispatch(searchArea(bbox));
    } else {
      void dispatch(searchArea(createBBoxAround(getBBoxCentre(bbox), MIN_CLUSTER_SIZE_METRES / 2)));
      navigation.navigate('Tabs', { screen: 'Explore', params: { screen: 'List' } }, { pop: true });
    }
  }

  function openMarker(markerId: string): void {
    const cluster = clusters.find(candidate => getClusterId(candidate) === markerId);
    if (cluster) openCluster(cluster);
    else dispatch(selectionChanged({ previewedHotelId: markerId }));
  }

  // Until the first area is chosen, a map would report the world as the last viewed area.
  if (camera === null) return null;
  return (
    <MapView
      accessibilityLabel={t('explore.mapOfHotels')}
      camera={camera}
      markers={markers}
      onViewportChange={updateViewport}
      onUserMove={() => dispatch(userMovedMap())}
      onMarkerPress={openMarker}
      onBackgroundPress={() => dispatch(selectionChanged({ previewedHotelId: null }))}
    />
  );
});
