import type {
  ExternalRating,
  Facility,
  Interest,
  PlaceKind,
  Position,
  STAR_LEVELS,
} from '@nightpin/core';

export type StarLevel = (typeof STAR_LEVELS)[number];

export const LANDSCAPES = ['city', 'countryside', 'mountain', 'beach', 'lagoon', 'jungle'] as const;
export type Landscape = (typeof LANDSCAPES)[number];

export interface Town extends Position {
  name: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
}

/** A town and the parameters from which its hotels are generated. */
export interface Destination extends Town {
  landscape: Landscape;
  hotelCount: number;
  /** Multiplies the country's price level. */
  priceFactor: number;
  /** A resort has a large share of four- and five-star hotels. */
  isResort: boolean;
  /** Secondary centres of hotel density. */
  hotspots: Position[];
}

export interface SampleRoomRate {
  roomType: string;
  nightlyRate: number;
}

export interface SampleDeal {
  title: string;
  discountPct: number;
  dealRate: number;
  interests: Interest[];
  startsAt: Date;
  endsAt: Date;
}

export interface SampleHotel extends Position {
  name: string;
  stars: StarLevel | null;
  currency: string;
  minRate: number | null;
  maxRate: number | null;
  roomRates: SampleRoomRate[];
  deal: SampleDeal | null;
  facilities: Facility[];
  photoUrls: string[];
  tips: string[];
  externalRating: ExternalRating | null;
  description: string;
  address: string;
  phone: string | null;
  website: string | null;
  checkIn: string;
  checkOut: string;
}

export interface SamplePlace extends Position {
  kind: PlaceKind;
  name: string;
  description: string;
}

export type LandTest = (position: Position) => boolean;

interface RecordIds {
  id: string;
  cityId: string | null;
}

export type HotelRecord = SampleHotel & RecordIds;
export type PlaceRecord = SamplePlace & RecordIds;
