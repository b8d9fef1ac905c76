import type { HotelSummary, Position } from '@nightpin/core';
import { useMemo } from 'react';
import { useSidePane } from '../../contexts/SidePaneContext';
import { createDestinationMarker, createHotelMarker, sortPricedFirst } from './markers';
import { PinMap } from './PinMap';

/** In the wide layout, shows the calling screen's own hotels and destination on the map beside it. */
export function useSideMap(
  hotels: HotelSummary[] | undefined,
  destination?: (Position & { name: string }) | null,
): void {
  useSidePane(
    useMemo(() => {
      const markers = sortPricedFirst(hotels ?? []).map(createHotelMarker);
      if (destination) markers.unshift(createDestinationMarker(destination));
      return markers.length > 0 ? <PinMap markers={markers} pinScreen="Hotel" /> : null;
    }, [destination, hotels]),
  );
}
