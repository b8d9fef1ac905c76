import type { ExchangeRates } from '@nightpin/core';
import type { Community } from '../world/community/generateCommunity';
import type { HotelRecord, PlaceRecord, SampleDeal, Town } from '../world/world.types';

export interface FakeCity extends Town {
  id: string;
  countryName: string;
  regionName: string | null;
  description: string | null;
  tips: string[];
}

export type FakeHotel = Omit<HotelRecord, 'deal'>;

export interface FakeDeal extends SampleDeal {
  id: string;
  hotelId: string;
  active: boolean;
}

/** The records that a fake backend starts with. */
export interface FakeWorld extends Community {
  cities: FakeCity[];
  hotels: FakeHotel[];
  deals: FakeDeal[];
  places: PlaceRecord[];
  exchangeRates: ExchangeRates;
}
