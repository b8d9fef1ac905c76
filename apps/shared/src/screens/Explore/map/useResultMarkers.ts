import {
  type Cluster,
  type HotelSearchResult,
  type HotelSummary,
  matchesFilter,
  sortHotels,
} from '@nightpin/core';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { movePinsOffUser, shrinkCoveredLabels } from '../../../components/map/labelLayout';
import {
  createDestinationMarker,
  createHotelMarker,
  createUserMarker,
  sortPricedFirst,
} from '../../../components/map/markers';
import { useIsDealCurrent } from '../../../hooks/useIsDealCurrent';
import type { MapMarker } from '../../../platform/map.types';
import { selectHotelFilter, selectSortOrder } from '../../../store/explore/filter.slice';
import { selectDestination, selectResult } from '../../../store/explore/results.slice';
import { selectHighlightedHotelId } from '../../../store/explore/selection.slice';
import { selectFavouriteIds } from '../../../store/favourites/favourites.slice';
import { useAppSelector } from '../../../store/hooks';
import { selectUserPosition } from '../../../store/location.slice';
import { createClusterMarker } from './clusterMarkers';

interface Pin {
  hotel: HotelSummary;
  marker: MapMarker;
}

/** Pins in the order in which they keep their labels: favourites, then prices, then the List's order. */
function usePins(result: HotelSearchResult | null): Pin[] {
  const order = useAppSelector(selectSortOrder);
  const favouriteIds = useAppSelector(selectFavouriteIds);
  const isDealCurrent = useIsDealCurrent();
  return useMemo(() => {
    const hotels = result
      ? sortPricedFirst(sortHotels(result.hotels, order, result.distanceOrigin))
      : [];
    const createPin = (hotel: HotelSummary, tone: MapMarker['tone']): Pin => ({
      hotel,
      marker: { ...createHotelMarker(hotel), tone },
    });
    return [
      ...hotels
        .filter(hotel => favouriteIds.has(hotel.id))
        .map(hotel => createPin(hotel, 'favourite')),
      ...hotels
        .filter(hotel => !favouriteIds.has(hotel.id))
        .map(hotel => createPin(hotel, isDealCurrent(hotel.deal) ? 'deal' : 'default')),
    ];
  }, [favouriteIds, isDealCurrent, order, result]);
}

/** Everything that the results map draws under the current filter. */
export function useResultMarkers(clusters: Cluster[], scale: number | null): MapMarker[] {
  const { t } = useTranslation();
  const result = useAppSelector(selectResult);
  const filter = useAppSelector(selectHotelFilter);
  const destination = useAppSelector(selectDestination);
  const userPosition = useAppSelector(selectUserPosition);
  // Deferred, because each row that scrolls under the pointer changes it twice.
  const highlightedId = useDeferredValue(useAppSelector(selectHighlightedHotelId));
  const pins = usePins(result);

  const markers = useMemo(() => {
    if (result === null || scale === null) return [];
    // Beside clusters, only a hotel that is alone in its cell has a pin; the other rows are for the List.
    const loneHotelIds = new Set(clusters.map(cluster => cluster.hotelId));
    const shownPins = pins.filter(
      ({ hotel }) =>
        (clusters.length === 0 || loneHotelIds.has(hotel.id)) && matchesFilter(hotel, filter),
    );
    const clusterMarkers = clusters
      .filter(cluster => cluster.hotelId === null)
      .flatMap(cluster => createClusterMarker(cluster, filter, result.currency, t) ?? []);
    const laidOutMarkers = shrinkCoveredLabels(
      [
        ...(userPosition ? [createUserMarker(userPosition, t)] : []),
        ...(destination?.kind === 'place' ? [createDestinationMarker(destination)] : []),
        ...clusterMarkers,
        ...shownPins.map(pin => pin.marker),
      ],
      scale,
    );
    return movePinsOffUser(laidOutMarkers, scale);
  }, [clusters, destination, filter, pins, result, scale, t, userPosition]);

  // Applied after the layout, so that highlighting one pin changes no other.
  return useMemo(() => {
    const pin = pins.find(
      ({ hotel }) => hotel.id === highlightedId && matchesFilter(hotel, filter),
    );
    if (pin === undefined) return markers;
    const marker = markers.find(({ id }) => id === highlightedId) ?? pin.marker;
    return [
      ...markers.filter(other => other !== marker),
      { ...marker, kind: 'price', tone: 'selected' },
    ];
  }, [filter, highlightedId, markers, pins]);
}
