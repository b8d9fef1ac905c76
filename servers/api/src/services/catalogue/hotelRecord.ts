import type { CommunityRating, HotelSummary } from '@nightpin/core';
import type { HotelRow } from '../../db/repositories/catalogue/hotelRow';
import { getCataloguePhotoKey } from '../cataloguePhotos/cataloguePhotoPath';

/** The part of a hotel's summary that depends on neither the display currency nor the time. */
export interface HotelRecord extends Omit<HotelSummary, 'displayPrice' | 'photoUrls' | 'deal'> {
  photoKey: string | null;
}

export function toHotelRecord(row: HotelRow, rating: CommunityRating): HotelRecord {
  const { photoUrl, externalScore: score, externalScale: scale } = row;
  return {
    id: row.id,
    name: row.name,
    lat: row.lat,
    lng: row.lng,
    cityId: row.cityId,
    cityName: row.cityName,
    stars: row.stars,
    currency: row.currency,
    minRate: row.minRate,
    maxRate: row.maxRate,
    photoKey: photoUrl === null ? null : getCataloguePhotoKey(photoUrl),
    avgRating: rating.avgRating,
    ratingCount: rating.ratingCount,
    externalRating:
      score === null || scale === null
        ? null
        : { score, scale, count: row.externalCount, source: row.externalSource },
  };
}
