import type { CityGuide, DealListing, PlaceDetail } from '@nightpin/core';
import { CityGuideSchema, DealListingSchema, PlaceDetailSchema } from '@nightpin/core/schemas';
import { Type } from 'typebox';
import { createRecentCache, type RecentCache } from './recentCache';
import type { KeyValueStorage } from './versionedStorage';

export interface TripCaches {
  cities: RecentCache<CityGuide>;
  places: RecentCache<PlaceDetail>;
  /** First pages only. */
  deals: RecentCache<DealListing[]>;
}

export function createTripCaches(storage: KeyValueStorage): TripCaches {
  return {
    cities: createRecentCache(storage, 'nightpin/cities', CityGuideSchema),
    places: createRecentCache(storage, 'nightpin/places', PlaceDetailSchema),
    deals: createRecentCache(storage, 'nightpin/deals', Type.Array(DealListingSchema)),
  };
}
