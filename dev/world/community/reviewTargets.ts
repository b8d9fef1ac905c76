import type { Target } from '@nightpin/core';
import { Random } from '../random';
import type { Destination, HotelRecord, PlaceRecord } from '../world.types';
import type { Topic } from './phrases';

/** A hotel, city or place, and how much the community has posted about it. */
export interface ReviewTarget extends Target {
  destination: Destination & { cityId: string };
  topic: Topic;
  meanRating: number;
  reviewCount: number;
  photoCount: number;
}

const POPULAR_HOTELS_PER_DESTINATION = 4;
const REVIEWED_HOTEL_SHARE = 0.3;

function getExternalScore(hotel: HotelRecord): number {
  return hotel.externalRating?.score ?? 7.5;
}

export function listReviewTargets(
  destination: ReviewTarget['destination'],
  hotels: HotelRecord[],
  places: PlaceRecord[],
): ReviewTarget[] {
  const random = new Random(`targets/${destination.name}`);
  const hotelTargets = [...hotels]
    .sort((first, second) => getExternalScore(second) - getExternalScore(first))
    .filter(
      (_, rank) =>
        rank < POPULAR_HOTELS_PER_DESTINATION || random.nextBoolean(REVIEWED_HOTEL_SHARE),
    )
    .map((hotel, rank): ReviewTarget => {
      const isPopular = rank < POPULAR_HOTELS_PER_DESTINATION;
      return {
        targetType: 'hotel',
        targetId: hotel.id,
        destination,
        topic: destination.isResort ? 'resort' : 'hotel',
        meanRating: getExternalScore(hotel) / 2,
        reviewCount: isPopular ? random.nextInteger(9, 26) : random.nextInteger(1, 4),
        photoCount: isPopular ? random.nextInteger(3, 6) : random.nextInteger(0, 1),
      };
    });
  const placeTargets = places.map((place): ReviewTarget => ({
    targetType: 'place',
    targetId: place.id,
    destination,
    topic: place.kind === 'restaurant' ? 'restaurant' : 'sight',
    meanRating: random.nextFloat(4, 4.9),
    reviewCount: random.nextInteger(4, 12),
    photoCount: random.nextInteger(1, 3),
  }));
  const cityTarget: ReviewTarget = {
    targetType: 'city',
    targetId: destination.cityId,
    destination,
    topic: 'city',
    meanRating: 4.6,
    reviewCount: random.nextInteger(5, 10),
    photoCount: 4,
  };
  return [cityTarget, ...placeTargets, ...hotelTargets];
}
