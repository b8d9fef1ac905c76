import type { HotelSummary, LngLat, Position, Route, RouteStep } from '@nightpin/core';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createCameraFor } from '../../components/map/camera';
import { FittedMap } from '../../components/map/FittedMap';
import { createDestinationMarker, createMarker } from '../../components/map/markers';

const MIN_RADIUS_METRES = 60;

interface RouteMapProps {
  start: Position;
  startName: string;
  hotel: HotelSummary;
  /** Without a route only the two ends are drawn, never a straight line. */
  route: Route | undefined;
  selectedStep: RouteStep | undefined;
}

function toPositions(line: LngLat[] = []): Position[] {
  return line.map(([lng, lat]) => ({ lat, lng }));
}

export function RouteMap({
  start,
  startName,
  hotel,
  route,
  selectedStep,
}: RouteMapProps): ReactNode {
  const { t } = useTranslation();
  const stepLine = useMemo(
    () => selectedStep && route?.line.slice(selectedStep.startIndex, selectedStep.endIndex + 1),
    [route, selectedStep],
  );
  const camera = useMemo(
    () =>
      createCameraFor(
        stepLine ? toPositions(stepLine) : [hotel, start, ...toPositions(route?.line)],
        MIN_RADIUS_METRES,
      ),
    [hotel, route, start, stepLine],
  );
  const markers = useMemo(
    () => [
      createMarker(start, { id: 'origin', kind: 'origin', accessibilityLabel: startName }),
      createDestinationMarker(hotel),
    ],
    [hotel, start, startName],
  );
  return (
    <FittedMap
      accessibilityLabel={t('directions.map')}
      camera={camera}
      markers={markers}
      routeLine={route?.line}
      highlightedLine={stepLine}
    />
  );
}
