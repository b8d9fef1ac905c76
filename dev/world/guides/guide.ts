import type { PlaceKind } from '@nightpin/core';
import type { Destination, SamplePlace, Town } from '../world.types';

export interface Guide extends Pick<Destination, 'hotelCount' | 'priceFactor'> {
  /** `name` is the one in GeoNames; the position is where the hotels are densest. */
  city: Town;
  description: string;
  tips: string[];
  places: SamplePlace[];
}

type PlaceRow = [kind: PlaceKind, name: string, lat: number, lng: number, description: string];

export function createPlaces(rows: PlaceRow[]): SamplePlace[] {
  return rows.map(([kind, name, lat, lng, description]) => ({ kind, name, lat, lng, description }));
}
