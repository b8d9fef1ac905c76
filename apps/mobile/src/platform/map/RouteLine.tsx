import type { LngLat } from '@nightpin/core';
import { ROUTE_LINE_WIDTH } from '@nightpin/shared/constants/marker.constants';
import { memo, type ReactElement } from 'react';
import { Polyline } from 'react-native-maps';

interface RouteLineProps {
  line: LngLat[];
  color: string;
  zIndex: number;
}

export const RouteLine = memo(function RouteLine({
  line,
  color,
  zIndex,
}: RouteLineProps): ReactElement {
  return (
    <Polyline
      testID="route-line"
      coordinates={line.map(([longitude, latitude]) => ({ latitude, longitude }))}
      strokeColor={color}
      strokeWidth={ROUTE_LINE_WIDTH}
      zIndex={zIndex}
    />
  );
});
