import type { CountryProfile } from '../geography/countries';
import type { Destination, StarLevel } from '../world.types';

export type Tier = 'budget' | 'midrange' | 'luxury';

/** What every generated attribute of one hotel has to agree with. */
export interface HotelProfile {
  destination: Destination;
  country: CountryProfile;
  stars: StarLevel;
  tier: Tier;
  isSeaside: boolean;
}

export const TIER_BY_STARS: Record<StarLevel, Tier> = {
  1: 'budget',
  2: 'budget',
  3: 'midrange',
  4: 'midrange',
  5: 'luxury',
};
