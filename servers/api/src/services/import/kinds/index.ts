import { CITY_KIND } from './city.kind';
import { DEAL_KIND } from './deal.kind';
import { EXCHANGE_RATE_KIND } from './exchangeRate.kind';
import { GUIDE_KIND } from './guide.kind';
import { HOTEL_KIND } from './hotel.kind';
import type { ImportKind } from './kind.types';
import { PLACE_KIND } from './place.kind';
import { RATE_KIND } from './rate.kind';

export const IMPORT_KIND_NAMES = [
  'hotels',
  'rates',
  'deals',
  'cities',
  'guides',
  'places',
  'exchange-rates',
] as const;
export type ImportKindName = (typeof IMPORT_KIND_NAMES)[number];

export const IMPORT_KINDS: Record<ImportKindName, ImportKind> = {
  hotels: HOTEL_KIND,
  rates: RATE_KIND,
  deals: DEAL_KIND,
  cities: CITY_KIND,
  guides: GUIDE_KIND,
  places: PLACE_KIND,
  'exchange-rates': EXCHANGE_RATE_KIND,
};
