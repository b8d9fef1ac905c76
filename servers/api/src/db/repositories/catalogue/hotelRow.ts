import type { StoredRates } from '@nightpin/core';

/** The stored columns behind a pin, a list row or a preview. */
export interface HotelRow extends StoredRates {
  id: string;
  name: string;
  lat: number;
  lng: number;
  cityId: string | null;
  cityName: string | null;
  stars: number | null;
  firstPhotoUrl: string | null;
  externalScore: number | null;
  externalScale: number | null;
  externalCount: number | null;
  externalSource: string;
}

/** Selects a `HotelRow` from `hotels` joined to `cities`. One known rate serves as both ends. */
export const HOTEL_ROW_COLUMNS = `
  hotels.id, hotels.name, hotels.lat, hotels.lng, hotels.stars, hotels.currency,
  cities.id as "cityId",
  cities.name as "cityName",
  coalesce(hotels.min_rate, hotels.max_rate) as "minRate",
  coalesce(hotels.max_rate, hotels.min_rate) as "maxRate",
  hotels.photo_urls[1] as "firstPhotoUrl",
  hotels.external_rating as "externalScore",
  hotels.external_rating_scale as "externalScale",
  hotels.external_rating_count as "externalCount",
  coalesce(hotels.external_rating_source, hotels.source) as "externalSource"`;
