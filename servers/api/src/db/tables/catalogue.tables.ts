import type { Interest, PlaceKind } from '@nightpin/core';
import type { ColumnType, Generated } from 'kysely';

interface ImportedColumns {
  id: Generated<string>;
  source: string;
  sourceId: string;
}

interface LocatedColumns extends ImportedColumns {
  name: string;
  lat: number;
  lng: number;
}

interface CitiesTable extends LocatedColumns {
  country: string;
  population: Generated<number>;
  featureCode: string | null;
  regionCode: string | null;
  countyCode: string | null;
  alternateNames: Generated<string[]>;
  description: string | null;
  tips: Generated<string[]>;
  guideSource: string | null;
}

export interface HotelsTable extends LocatedColumns {
  cityId: string | null;
  stars: number | null;
  currency: string | null;
  minRate: number | null;
  maxRate: number | null;
  facilities: Generated<string[]>;
  photoUrls: Generated<string[]>;
  tips: Generated<string[]>;
  externalPlaceId: string | null;
  externalRating: number | null;
  externalRatingScale: number | null;
  externalRatingCount: number | null;
  externalRatingSource: string | null;
  description: string | null;
  address: string | null;
  phone: string | null;
  website: string | null;
  checkIn: string | null;
  checkOut: string | null;
  retired: Generated<boolean>;
  updatedAt: Generated<Date>;
}

/** Written as `YYYY-MM-DD`. Select it cast to text: `pg` would read it in the local time zone. */
type DateColumn = ColumnType<string, string, string>;

interface RoomRatesTable extends ImportedColumns {
  hotelId: string;
  roomType: string;
  nightlyRate: number;
  currency: string;
  validFrom: DateColumn;
  validTo: DateColumn;
}

interface DealsTable extends ImportedColumns {
  hotelId: string;
  title: string;
  discountPct: number;
  dealRate: number;
  currency: string | null;
  interests: Generated<Interest[]>;
  startsAt: Date;
  endsAt: Date;
  active: Generated<boolean>;
}

interface PlacesTable extends LocatedColumns {
  cityId: string | null;
  kind: PlaceKind;
  description: string | null;
  retired: Generated<boolean>;
}

export interface CatalogueTables {
  catalogueVersion: { version: number };
  sources: { name: string; credit: string | null };
  exchangeRates: { currency: string; perUsd: number };
  cities: CitiesTable;
  hotels: HotelsTable;
  roomRates: RoomRatesTable;
  deals: DealsTable;
  places: PlacesTable;
}
