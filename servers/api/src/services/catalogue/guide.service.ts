import {
  ApiError,
  type CityGuide,
  DEFAULT_FILTER,
  type DisplayCurrency,
  getDistanceMetres,
  type HotelSummary,
  type PlaceDetail,
  type Position,
  sortHotels,
  WORLD_BBOX,
} from '@nightpin/core';
import { createGuideRepository } from '../../db/repositories/catalogue/guide.repository';
import type { Dependencies } from '../../dependencies';
import type { Viewer } from '../account/viewer';
import type { CommunityServices } from '../community';
import type { SearchService } from '../search/search.service';
import { createCityReader } from './cityReader';
import { listTopRows } from './hotelIndex/topRowsQuery';
import { type CreateReplyContext, readHotelSummary, type ReplyContext } from './hotelSummary';

const NEARBY_HOTEL_COUNT = 6;
const NEARBY_HOTEL_RADIUS_METRES = 25_000;

export interface GuideService {
  getCity: (id: string, currency: DisplayCurrency, viewer: Viewer | null) => Promise<CityGuide>;
  getPlace: (id: string, currency: DisplayCurrency, viewer: Viewer | null) => Promise<PlaceDetail>;
}

interface GuideDependencies extends Pick<Dependencies, 'pool'> {
  createReplyContext: CreateReplyContext;
  search: Pick<SearchService, 'describeCity'>;
  community: Pick<CommunityServices, 'overview'>;
}

function listNearbyHotels({ lat, lng }: Position, context: ReplyContext): HotelSummary[] {
  const origin = { lat, lng };
  const query = { bbox: WORLD_BBOX, currency: context.currency, filter: DEFAULT_FILTER, origin };
  const hotels = listTopRows(context.snapshot, query, 'distance', NEARBY_HOTEL_COUNT)
    .map(row => readHotelSummary(row, context))
    .filter(hotel => getDistanceMetres(origin, hotel) <= NEARBY_HOTEL_RADIUS_METRES);
  return sortHotels(hotels, 'distance', origin);
}

export function createGuideService({
  pool,
  createReplyContext,
  search,
  community,
}: GuideDependencies): GuideService {
  const repository = createGuideRepository(pool);
  const findCity = createCityReader(repository);
  return {
    async getCity(id, currency, viewer) {
      const [city, suggestion, overview] = await Promise.all([
        findCity(id),
        search.describeCity(id),
        community.overview.getOverview({ targetType: 'city', targetId: id }, viewer),
      ]);
      if (!city || !suggestion) throw new ApiError('not_found', 'We could not find that city.');
      return {
        ...city,
        ...overview,
        ...createReplyContext(currency).snapshot.cities.getStatistics(id, currency),
        context: suggestion.context,
        bbox: suggestion.bbox,
        wholeArea: suggestion.wholeArea,
      };
    },

    async getPlace(id, currency, viewer) {
      const [place, overview] = await Promise.all([
        repository.findPlace(id),
        community.overview.getOverview({ targetType: 'place', targetId: id }, viewer),
      ]);
      if (!place) throw new ApiError('not_found', 'We could not find that place.');
      const nearbyHotels = listNearbyHotels(place, createReplyContext(currency));
      return { ...place, ...overview, nearbyHotels };
    },
  };
}
