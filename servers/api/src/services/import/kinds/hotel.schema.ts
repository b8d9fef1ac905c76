import { Field, type FieldValues } from '../fieldSchema';
import { parseTimeOfDay } from '../values/dates';
import { parseFacilities } from '../values/facilities';
import { parseList } from '../values/lists';
import { parseCurrency, parsePrice } from '../values/money';
import { parseCount, parseScore, parseStars } from '../values/numbers';
import { parseAddress, parseId, parseLabel, parsePhone, parseText } from '../values/text';
import { parsePhotoUrls, parseWebsite } from '../values/urls';
import { CITY_REFERENCE_FIELDS, LOCATED_FIELDS } from './locatedRows';

export const HOTEL_SCHEMA = {
  ...LOCATED_FIELDS,
  ...CITY_REFERENCE_FIELDS,
  stars: Field.Optional(parseStars),
  currency: Field.Optional(parseCurrency),
  minRate: Field.Optional(parsePrice),
  maxRate: Field.Optional(parsePrice),
  facilities: Field.List(parseFacilities),
  photoUrls: Field.List(parsePhotoUrls),
  tips: Field.List(parseList),
  externalPlaceId: Field.Optional(parseId),
  avgRating: Field.Optional(parseScore),
  ratingCount: Field.Optional(parseCount),
  ratingScale: Field.Optional(parseScore),
  ratingSource: Field.Optional(parseLabel),
  description: Field.Optional(parseText),
  address: Field.Optional(parseAddress),
  phone: Field.Optional(parsePhone),
  website: Field.Optional(parseWebsite),
  checkIn: Field.Optional(parseTimeOfDay),
  checkOut: Field.Optional(parseTimeOfDay),
};

export type HotelValues = FieldValues<typeof HOTEL_SCHEMA>;
