import type { Facility, Interest } from '@nightpin/core';
import { roundPrice } from '../geography/exchangeRates';
import type { Random } from '../random';
import { addDays, getUtcMidnight } from '../time';
import type { SampleDeal } from '../world.types';
import type { HotelProfile } from './hotelProfile';

const TITLES: Record<Interest, string[]> = {
  beach: ['Sun and sand escape', 'Sea-view special', 'Barefoot week'],
  city: ['City break', 'Long weekend in town', 'Museum weekend'],
  romantic: ['Honeymoon offer', 'Getaway for two', 'Anniversary escape'],
  business: ['Midweek business rate', 'Work and stay'],
  family: ['Children stay free', 'Family holiday saver'],
  budget: ['Last-minute saver', 'Early-bird rate', 'Flash sale'],
  luxury: ['Suite upgrade offer', 'Five stars for less', 'Signature stay'],
};

function listInterests(profile: HotelProfile, facilities: Facility[]): Interest[] {
  const { destination, stars, tier, isSeaside } = profile;
  const isInCity = destination.landscape === 'city';
  const interests: Interest[] = [];
  if (isSeaside) interests.push('beach');
  if (isInCity) interests.push('city');
  if (stars >= 3 && (!isInCity || facilities.includes('spa'))) interests.push('romantic');
  if (facilities.includes('business-centre')) interests.push('business');
  if (facilities.includes('family-rooms')) interests.push('family');
  if (tier !== 'midrange') interests.push(tier);
  return interests;
}

/** Generates a deal that is current at `now`. */
export function generateDeal(
  random: Random,
  profile: HotelProfile,
  { minRate, facilities }: { minRate: number; facilities: Facility[] },
  now: Date,
): SampleDeal {
  const interests = listInterests(profile, facilities);
  // Log-normal, so that a list sorted by discount does not open with a long run of equal values.
  const discountPct = Math.round(21 * Math.exp(0.38 * random.nextNormal()));
  const today = getUtcMidnight(now);
  return {
    title: random.pickOne(TITLES[random.pickOne(interests)]),
    discountPct,
    dealRate: roundPrice(minRate * (1 - discountPct / 100)),
    interests,
    startsAt: addDays(today, -random.nextInteger(1, 10)),
    endsAt: addDays(today, random.nextInteger(2, 30)),
  };
}
