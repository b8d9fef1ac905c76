import { clampNumber, type ExternalRating, STAR_LEVELS } from '@nightpin/core';
import { getCountryProfile } from '../geography/countries';
import { pickHotelPosition } from '../geography/positions';
import { Random } from '../random';
import type { Destination, LandTest, SampleHotel } from '../world.types';
import { generateContact } from './contact';
import { generateDeal } from './deals';
import { generateDescription, generateTips } from './descriptions';
import { generateFacilities } from './facilities';
import { type HotelProfile, TIER_BY_STARS } from './hotelProfile';
import { generateHotelName } from './names';
import { generatePhotoUrls } from './photos';
import { generateRoomRates } from './rates';

export interface GenerationOptions {
  isOnLand: LandTest;
  /** Every deal is current at this time. */
  now: Date;
}

const CITY_STAR_WEIGHTS = [8, 21, 39, 25, 7];
const RURAL_STAR_WEIGHTS = [12, 31, 41, 14, 2];
const RESORT_STAR_WEIGHTS = [4, 11, 24, 29, 32];

const DEAL_SHARE = 0.1;
const EXTERNAL_RATING_SHARE = 0.92;
/** As in real feeds, some modest hotels lack stars, rates or photos, each with this probability. */
const GAP_PROBABILITY = 0.03;

function generateExternalRating(random: Random, { stars }: HotelProfile): ExternalRating {
  const score = clampNumber(6.9 + 0.36 * stars + 0.5 * random.nextNormal(), 1, 9.8);
  return {
    score: Math.round(score * 10) / 10,
    scale: 10,
    count: Math.ceil(70 * stars * Math.exp(random.nextNormal())),
    source: 'Roamwise',
  };
}

function generateHotel(
  random: Random,
  profile: HotelProfile,
  name: string,
  { isOnLand, now }: GenerationOptions,
): SampleHotel {
  const { lat, lng } = pickHotelPosition(random, profile.destination, isOnLand);
  const { address, phone, website } = generateContact(random, profile, name);
  const facilities = generateFacilities(random, profile);
  const hasGap = (): boolean => profile.stars <= 3 && random.nextBoolean(GAP_PROBABILITY);
  const roomRates = hasGap() ? [] : generateRoomRates(random, profile);
  const minRate = roomRates.at(0)?.nightlyRate ?? null;
  const hasDeal = minRate !== null && random.nextBoolean(DEAL_SHARE);
  const hasExternalRating = random.nextBoolean(EXTERNAL_RATING_SHARE);
  return {
    name,
    lat,
    lng,
    stars: hasGap() ? null : profile.stars,
    currency: profile.country.currency,
    minRate,
    maxRate: roomRates.at(-1)?.nightlyRate ?? null,
    roomRates,
    deal: hasDeal ? generateDeal(random, profile, { minRate, facilities }, now) : null,
    facilities,
    photoUrls: hasGap() ? [] : generatePhotoUrls(random, profile, facilities),
    tips: generateTips(random, profile, facilities),
    externalRating: hasExternalRating ? generateExternalRating(random, profile) : null,
    description: generateDescription(random, profile),
    address,
    phone,
    website,
    checkIn: random.pickOne(['14:00', '15:00', '16:00']),
    checkOut: random.pickOne(['10:00', '11:00', '12:00']),
  };
}

/** Generates the hotels of `destination`. Equal arguments give equal hotels. */
export function generateHotels(
  destination: Destination,
  options: GenerationOptions,
): SampleHotel[] {
  const { landscape, isResort } = destination;
  const random = new Random(`${destination.name},${destination.lat},${destination.lng}`);
  const country = getCountryProfile(destination.country);
  const isSeaside = landscape === 'beach' || landscape === 'lagoon';
  const townStarWeights = landscape === 'city' ? CITY_STAR_WEIGHTS : RURAL_STAR_WEIGHTS;

  const usedNames = new Set<string>();
  const hotels: SampleHotel[] = [];
  while (hotels.length < destination.hotelCount) {
    const stars = random.pickWeighted(
      STAR_LEVELS,
      isResort ? RESORT_STAR_WEIGHTS : townStarWeights,
    );
    const profile = { destination, country, stars, tier: TIER_BY_STARS[stars], isSeaside };
    const name = generateHotelName(random, profile, usedNames);
    usedNames.add(name);
    hotels.push(generateHotel(random, profile, name, options));
  }
  return hotels;
}
