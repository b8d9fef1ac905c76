import { type Community, generateCommunity } from './community/generateCommunity';
import { listReviewTargets, type ReviewTarget } from './community/reviewTargets';
import { findGuide } from './guides';
import { generateHotels, type GenerationOptions } from './hotels/generateHotels';
import type { Destination, HotelRecord, PlaceRecord } from './world.types';

export interface FeaturedWorld extends Community {
  hotels: HotelRecord[];
  places: PlaceRecord[];
}

/** Generates the hotels, places and community of featured destinations, with ids from 1. */
export function generateFeaturedWorld(
  destinations: (Destination & { cityId: string })[],
  options: GenerationOptions,
): FeaturedWorld {
  const hotels: HotelRecord[] = [];
  const places: PlaceRecord[] = [];
  const targets: ReviewTarget[] = [];

  for (const destination of destinations) {
    const { cityId } = destination;
    const cityHotels = generateHotels(destination, options).map((hotel, index) => ({
      ...hotel,
      id: String(hotels.length + index + 1),
      cityId,
    }));
    const cityPlaces = (findGuide(destination)?.places ?? []).map((place, index) => ({
      ...place,
      id: String(places.length + index + 1),
      cityId,
    }));
    hotels.push(...cityHotels);
    places.push(...cityPlaces);
    targets.push(...listReviewTargets(destination, cityHotels, cityPlaces));
  }
  return { hotels, places, ...generateCommunity(targets, options.now) };
}
