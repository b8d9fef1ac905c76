import type { HotelSummary, Position } from '@nightpin/core';
import type { TFunction } from 'i18next';
import type { MapMarker } from '../../platform/map.types';
import { getPinPrice } from '../../utils/price.utils';

const MAX_NAME_LENGTH = 14;

type MarkerFields = Pick<MapMarker, 'id' | 'kind' | 'accessibilityLabel'> & Partial<MapMarker>;

export function createMarker({ lat, lng }: Position, fields: MarkerFields): MapMarker {
  return { lat, lng, label: '', caption: '', tone: 'default', ...fields };
}

export function shortenName(name: string): string {
  const characters = Array.from(name);
  return characters.length > MAX_NAME_LENGTH
    ? `${characters
        .slice(0, MAX_NAME_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : name;
}

/** A hotel without a rate shows its name. */
export function createHotelMarker(hotel: HotelSummary): MapMarker {
  const price = getPinPrice(hotel);
  return createMarker(hotel, {
    id: hotel.id,
    kind: 'price',
    label: price ?? shortenName(hotel.name),
    accessibilityLabel: price ? `${hotel.name}, ${price}` : hotel.name,
  });
}

/** A hotel without a rate is labelled with its name, which must not displace a price. */
export function sortPricedFirst(hotels: HotelSummary[]): HotelSummary[] {
  return [
    ...hotels.filter(hotel => hotel.minRate !== null),
    ...hotels.filter(hotel => hotel.minRate === null),
  ];
}

export function createDestinationMarker(destination: Position & { name: string }): MapMarker {
  const { name } = destination;
  return createMarker(destination, {
    id: 'destination',
    kind: 'destination',
    label: name,
    accessibilityLabel: name,
  });
}

export function createUserMarker(position: Position, t: TFunction): MapMarker {
  return createMarker(position, {
    id: 'user',
    kind: 'user',
    accessibilityLabel: t('location.yours'),
  });
}
