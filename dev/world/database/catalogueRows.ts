import type { CopyRow } from '@nightpin/api/db/repositories/import/copy.repository';
import type { HotelRecord, PlaceRecord } from '../world.types';

export const SAMPLE_SOURCE = 'sample';

// prettier-ignore
export const HOTEL_COLUMNS = [
  'id', 'source', 'sourceId', 'cityId', 'name', 'lat', 'lng', 'stars', 'currency', 'minRate',
  'maxRate', 'facilities', 'photoUrls', 'tips', 'externalRating', 'externalRatingScale',
  'externalRatingCount', 'externalRatingSource', 'description', 'address', 'phone', 'website',
  'checkIn', 'checkOut',
] as const;

export function toHotelRow(hotel: HotelRecord): Pick<CopyRow, (typeof HOTEL_COLUMNS)[number]> {
  return {
    id: hotel.id,
    source: SAMPLE_SOURCE,
    sourceId: hotel.id,
    cityId: hotel.cityId,
    name: hotel.name,
    lat: hotel.lat,
    lng: hotel.lng,
    stars: hotel.stars,
    currency: hotel.currency,
    minRate: hotel.minRate,
    maxRate: hotel.maxRate,
    facilities: hotel.facilities,
    photoUrls: hotel.photoUrls,
    tips: hotel.tips,
    externalRating: hotel.externalRating?.score,
    externalRatingScale: hotel.externalRating?.scale,
    externalRatingCount: hotel.externalRating?.count,
    externalRatingSource: hotel.externalRating?.source,
    description: hotel.description,
    address: hotel.address,
    phone: hotel.phone,
    website: hotel.website,
    checkIn: hotel.checkIn,
    checkOut: hotel.checkOut,
  };
}

export function toRoomRateRows({ id: hotelId, roomRates, currency }: HotelRecord): CopyRow[] {
  return roomRates.map(({ roomType, nightlyRate }, index) => ({
    source: SAMPLE_SOURCE,
    sourceId: `${hotelId}-${index}`,
    hotelId,
    roomType,
    nightlyRate,
    currency,
    validFrom: '2000-01-01',
    validTo: '2099-12-31',
  }));
}

export function toDealRows({ id: hotelId, deal, currency }: HotelRecord): CopyRow[] {
  return deal === null
    ? []
    : [{ source: SAMPLE_SOURCE, sourceId: hotelId, hotelId, currency, ...deal }];
}

export function toPlaceRow(place: PlaceRecord): CopyRow {
  return { source: SAMPLE_SOURCE, sourceId: place.id, ...place };
}
