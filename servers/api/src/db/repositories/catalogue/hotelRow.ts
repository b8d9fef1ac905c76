import type { StoredRates } from '@nightpin/core';
import type { FieldReader } from '../../binaryCopy';

/** The stored columns behind a pin, a list row or a preview. */
export interface HotelRow extends StoredRates {
  id: string;
  name: string;
  lat: number;
  lng: number;
  cityId: string | null;
  cityName: string | null;
  stars: number | null;
  /** The first photo on an allowed host. */
  photoUrl: string | null;
  externalScore: number | null;
  externalScale: number | null;
  externalCount: number | null;
  externalSource: string;
}

export interface StoredHotelRow extends Omit<HotelRow, 'photoUrl'> {
  photoUrls: string[];
}

export interface CityNameRow {
  id: number;
  name: string;
}

// One known rate serves as both ends.
const OWN_COLUMNS = `
  hotels.id, hotels.name, hotels.lat, hotels.lng, hotels.stars, hotels.currency,
  coalesce(hotels.min_rate, hotels.max_rate) as "minRate",
  coalesce(hotels.max_rate, hotels.min_rate) as "maxRate",
  hotels.photo_urls as "photoUrls",
  hotels.external_rating as "externalScore",
  hotels.external_rating_scale as "externalScale",
  hotels.external_rating_count as "externalCount",
  coalesce(hotels.external_rating_source, hotels.source) as "externalSource"`;

/** Selects a `StoredHotelRow` from `hotels` joined to `cities`. */
export const HOTEL_ROW_COLUMNS = `${OWN_COLUMNS}, cities.id as "cityId", cities.name as "cityName"`;

export const SELECT_HOTELS = `select ${OWN_COLUMNS}, city_id from hotels where not retired order by id`;

/** Reads a row of `SELECT_HOTELS`, which leaves `cityName` to `SELECT_CITY_NAMES`. */
export function readHotelRow(
  fields: FieldReader,
  isPhotoAllowed: (url: string) => boolean,
): HotelRow {
  return {
    id: String(fields.readBigint()),
    name: fields.readText(),
    lat: fields.readDouble(),
    lng: fields.readDouble(),
    stars: fields.skipNull() ? null : fields.readSmallint(),
    currency: fields.skipNull() ? null : fields.readText(),
    minRate: fields.skipNull() ? null : fields.readDouble(),
    maxRate: fields.skipNull() ? null : fields.readDouble(),
    photoUrl: fields.findText(isPhotoAllowed),
    externalScore: fields.skipNull() ? null : fields.readDouble(),
    externalScale: fields.skipNull() ? null : fields.readDouble(),
    externalCount: fields.skipNull() ? null : fields.readInteger(),
    externalSource: fields.readText(),
    cityId: fields.skipNull() ? null : String(fields.readBigint()),
    cityName: null,
  };
}

export const SELECT_CITY_NAMES = 'select id, name from cities order by id';

export function readCityNameRow(fields: FieldReader): CityNameRow {
  return { id: fields.readBigint(), name: fields.readText() };
}
