import { type BBox, clampNumber, containsPosition, createBBoxAround } from '@nightpin/core';
import type { Destination, Landscape, LandTest, Town } from '../world.types';
import { getCountryProfile } from './countries';
import { FEATURED_DESTINATIONS } from './featuredDestinations';
import { offsetPosition } from './positions';
import { isTouristTown } from './touristTowns';

export const FULL_HOTEL_COUNT = 860_000;

export interface PopulatedTown extends Town {
  population: number;
}

interface DestinationPlan {
  featured: Destination[];
  others: Destination[];
}

const ALPS: BBox = [6, 45.8, 15, 47.6];
const ROCKIES: BBox = [-117, 37, -105.2, 52];
const HIMALAYAS: BBox = [77, 27.8, 92, 34];
const MOUNTAIN_RANGES = [ALPS, ROCKIES, HIMALAYAS];
const COMPASS_BEARINGS = [0, Math.PI / 2, Math.PI, -Math.PI / 2];
const COAST_DISTANCE_METRES = 3_000;
const MIN_POPULATION = 500;

// A town inside one of these boxes already gets its hotels from the featured destination.
const FEATURED_AREAS = FEATURED_DESTINATIONS.map(destination =>
  createBBoxAround(destination, destination.isResort ? 1_000 : 8_000),
);

function classifyLandscape(town: PopulatedTown, isOnLand: LandTest): Landscape {
  if (town.population > 300_000) return 'city';
  const isWarmCoast =
    Math.abs(town.lat) < 45 &&
    COMPASS_BEARINGS.some(
      bearing => !isOnLand(offsetPosition(town, COAST_DISTANCE_METRES, bearing)),
    );
  if (isWarmCoast) return 'beach';
  if (town.population > 30_000) return 'city';
  if (MOUNTAIN_RANGES.some(range => containsPosition(range, town))) return 'mountain';
  return Math.abs(town.lat) < 12 ? 'jungle' : 'countryside';
}

function getTownWeight(town: PopulatedTown): number {
  const density = getCountryProfile(town.country).hotelDensity * (isTouristTown(town) ? 5 : 1);
  return density * Math.max(town.population, MIN_POPULATION) ** 0.75;
}

function getTownPriceFactor(town: PopulatedTown): number {
  if (isTouristTown(town)) return 1.4;
  return clampNumber(0.4 + 0.125 * Math.log10(town.population + 1), 0.85, 1.25);
}

/** Splits `total` into integers in proportion to the weights, and leaves out items that get 0. */
function apportionTotal<Item>(
  total: number,
  items: Item[],
  getWeight: (item: Item) => number,
): [Item, number][] {
  const totalWeight = items.reduce((sum, item) => sum + getWeight(item), 0);
  const shares: [Item, number][] = [];
  let cumulativeWeight = 0;
  let allocated = 0;
  for (const item of items) {
    cumulativeWeight += getWeight(item);
    const share = Math.round((total * cumulativeWeight) / totalWeight) - allocated;
    if (share > 0) shares.push([item, share]);
    allocated += share;
  }
  return shares;
}

/** Distributes exactly `totalCount` hotels over the featured destinations and `towns`. */
export function planDestinations(
  towns: PopulatedTown[],
  totalCount: number,
  isOnLand: LandTest,
): DestinationPlan {
  const fullFeaturedCount = FEATURED_DESTINATIONS.reduce((sum, item) => sum + item.hotelCount, 0);
  // The square root gives featured destinations a larger share of a small `totalCount`.
  const scale = Math.sqrt(totalCount / FULL_HOTEL_COUNT);
  const featuredCount = Math.min(totalCount, Math.round(fullFeaturedCount * scale));
  const otherTowns = towns.filter(
    town => !FEATURED_AREAS.some(area => containsPosition(area, town)),
  );

  return {
    featured: apportionTotal(featuredCount, FEATURED_DESTINATIONS, item => item.hotelCount).map(
      ([destination, hotelCount]) => ({ ...destination, hotelCount }),
    ),
    others: apportionTotal(totalCount - featuredCount, otherTowns, getTownWeight).map(
      ([town, hotelCount]) => ({
        name: town.name,
        country: town.country,
        lat: town.lat,
        lng: town.lng,
        landscape: classifyLandscape(town, isOnLand),
        hotelCount,
        priceFactor: getTownPriceFactor(town),
        isResort: false,
        hotspots: [],
      }),
    ),
  };
}
