import { createRequire } from 'node:module';
import type { Database } from '@nightpin/api/db/database';
import { loadCityLocator } from '@nightpin/api/services/import/cityLocator';
import { getDistanceMetres } from '@nightpin/core';
import { type FeaturedWorld, generateFeaturedWorld } from '../featuredWorld';
import { createLandTest } from '../geography/landTest';
import { planDestinations } from '../geography/planDestinations';
import { findGuide } from '../guides';
import type { Guide } from '../guides/guide';
import { generateHotels } from '../hotels/generateHotels';
import type { HotelRecord, Town } from '../world.types';
import { listTowns, type StoredTown } from './sampleWorld.repository';

interface World {
  featured: FeaturedWorld;
  guides: { cityId: string; guide: Guide }[];
  /** Every hotel, the featured ones first. The others are generated during iteration. */
  hotels: Iterable<HotelRecord>;
}

const MAX_CENTRE_OFFSET_METRES = 30_000;

function findTownId(towns: StoredTown[], featured: Town): string {
  const match = towns.find(
    town =>
      town.name === featured.name && getDistanceMetres(town, featured) < MAX_CENTRE_OFFSET_METRES,
  );
  if (!match) {
    throw new Error(`No city named ${featured.name} near ${featured.lat},${featured.lng}`);
  }
  return match.id;
}

/** Generates `hotelCount` hotels, with guides and a community, around the cities in `db`. */
export async function generateWorld(db: Database, hotelCount: number, now: Date): Promise<World> {
  const towns = await listTowns(db);
  const cityLocator = await loadCityLocator(db);
  const land = createRequire(import.meta.url)('world-atlas/land-10m.json');
  const options = { isOnLand: createLandTest(land), now };
  const plan = planDestinations(towns, hotelCount, options.isOnLand);
  const destinations = plan.featured.map(town => ({ ...town, cityId: findTownId(towns, town) }));
  const featured = generateFeaturedWorld(destinations, options);

  function* generateAllHotels(): Generator<HotelRecord> {
    yield* featured.hotels;
    let lastId = featured.hotels.length;
    for (const destination of plan.others) {
      const cityId = cityLocator.findCityId(destination);
      for (const hotel of generateHotels(destination, options)) {
        yield Object.assign(hotel, { id: String(++lastId), cityId });
      }
    }
  }

  const guides = destinations.flatMap(destination => {
    const guide = findGuide(destination);
    return guide ? [{ cityId: destination.cityId, guide }] : [];
  });
  return { featured, guides, hotels: generateAllHotels() };
}
