import type { LngLat, Position, Route, RouteStep } from '@nightpin/core';
import { useMemo } from 'react';
import { createCameraFor } from '../../components/map/camera';
import type { MapViewProps } from '../../platform/map.types';

const MIN_RADIUS_METRES = 60;

export type RouteView = Pick<MapViewProps, 'camera' | 'routeLine' | 'highlightedLine'>;

function toPositions(line: LngLat[] = []): Position[] {
  return line.map(([lng, lat]) => ({ lat, lng }));
}

/** Fits `selectedStep`, else the whole route. Without `route` there is no line, not even a straight one. */
export function useRouteView(
  start: Position,
  hotel: Position,
  route: Route | undefined,
  selectedStep: RouteStep | undefined,
): RouteView {
  return useMemo(() => {
    const stepLine =
      selectedStep && route?.line.slice(selectedStep.startIndex, selectedStep.endIndex + 1);
    const positions = stepLine
      ? toPositions(stepLine)
      : [hotel, start, ...toPositions(route?.line)];
    return {
      camera: createCameraFor(positions, MIN_RADIUS_METRES),
      routeLine: route?.line,
      highlightedLine: stepLine,
    };
  }, [hotel, route, selectedStep, start]);
}
