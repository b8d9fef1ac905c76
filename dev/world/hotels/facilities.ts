import { FACILITIES, type Facility } from '@nightpin/core';
import type { Random } from '../random';
import type { HotelProfile } from './hotelProfile';

/** Interpolated linearly between the two; a value outside 0 to 1 means never or always. */
const PROBABILITIES: Record<Facility, [atOneStar: number, atFiveStars: number]> = {
  wifi: [0.85, 1.1],
  breakfast: [0.3, 1.1],
  parking: [0.3, 0.8],
  pool: [-0.3, 0.7],
  spa: [-0.7, 0.95],
  gym: [-0.3, 1],
  restaurant: [-0.1, 1.1],
  bar: [0.1, 1],
  'air-conditioning': [0.2, 1.1],
  'airport-shuttle': [0, 0.5],
  pets: [0.2, 0.3],
  accessible: [0.1, 0.95],
  'family-rooms': [0.25, 0.6],
  'business-centre': [-0.3, 0.6],
  beach: [-1, -1],
  'room-service': [-0.4, 1.1],
  laundry: [0.25, 0.9],
  kitchen: [0.5, -0.1],
};

const SEASIDE_PROBABILITIES: typeof PROBABILITIES = {
  ...PROBABILITIES,
  pool: [0.05, 1.3],
  beach: [0.2, 1.1],
  'business-centre': [-0.3, 0.15],
};

export function generateFacilities(random: Random, { stars, isSeaside }: HotelProfile): Facility[] {
  const probabilities = isSeaside ? SEASIDE_PROBABILITIES : PROBABILITIES;
  return FACILITIES.filter(facility => {
    const [atOneStar, atFiveStars] = probabilities[facility];
    return random.nextBoolean(atOneStar + ((atFiveStars - atOneStar) * (stars - 1)) / 4);
  });
}
