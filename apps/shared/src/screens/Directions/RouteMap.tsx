import type { HotelSummary, Position } from '@nightpin/core';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FittedMap } from '../../components/map/FittedMap';
import { createDestinationMarker, createMarker } from '../../components/map/markers';
import type { RouteView } from './useRouteView';

interface RouteMapProps {
  start: Position;
  startName: string;
  hotel: HotelSummary;
  view: RouteView;
}

export function RouteMap({ start, startName, hotel, view }: RouteMapProps): ReactNode {
  const { t } = useTranslation();
  const markers = useMemo(
    () => [
      createMarker(start, { id: 'origin', kind: 'origin', accessibilityLabel: startName }),
      createDestinationMarker(hotel),
    ],
    [hotel, start, startName],
  );
  return <FittedMap accessibilityLabel={t('directions.map')} markers={markers} {...view} />;
}
