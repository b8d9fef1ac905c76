import {
  ApiError,
  type CityGuide,
  DEFAULT_FILTER,
  type DisplayCurrency,
  getDistanceMetres,
  type HotelSummary,
  type PlaceDetail,
  type PlaceSummary,
  type Position,
  sortPlaces,
  summarizeRatings,
  WORLD_BBOX,
} from '@nightpin/core';
import {
  createGuideRepository,
  type RatedPlaceRow,
} from '../../db/repositories/catalogue/guide.repository';
import type { Dependencies } from '../../dependencies';
import type { Viewer } from '../account/viewer';
import type { CommunityServices } from '../community';
import type { SearchService } from '../search/search.service';
import { listTopRows } from './hotelIndex/topRowsQuery';
import { type CreateReplyContext, readHotelSummary, type ReplyContext } from './hotelSummary';

const TOP_PLACE_COUNT = 10;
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

function toPlaceSummary({ ratingBreakdown, ...place }: RatedPlaceRow): PlaceSummary {
  return { ...place, ...summarizeRatings(ratingBreakdown ?? []) };
}

function isRestaurant(place: PlaceSummary): boolean {
  return place.kind === 'restaurant';
}

function listNearbyHotels({ lat, lng }: Position, context: ReplyContext): HotelSummary[] {
  const origin = { lat, lng };
  const query = { bbox: WORLD_BBOX, currency: context.currency, filter: DEFAULT_FILTER, origin };
  return listTopRows(context.snapshot, query, 'distance', NEARBY_HOTEL_COUNT)
    .map(row => readHotelSummary(row, context))
    .filter(hotel => getDistanceMetres(origin, hotel) <= NEARBY_HOTEL_RADIUS_METRES);
}

export function createGuideService({
  pool,
  createReplyContext,
  search,
  community,
}: GuideDependencies): GuideService {
  const repository = createGuideRepository(pool);
  return {
    async getCity(id, currency, viewer) {
      const [row, suggestion, overview] = await Promise.all([
        repository.findCity(id, TOP_PLACE_COUNT),
        search.describeCity(id),
        community.overview.getOverview({ targetType: 'city', targetId: id }, viewer),
      ]);
      if (!row || !suggestion) throw new ApiError('not_found', 'We could not find that city.');
      const { places: placeRows, ...city } = row;
      const places = sortPlaces(placeRows.map(toPlaceSummary));
      return {
        ...city,
        ...overview,
        ...createReplyContext(currency).snapshot.cities.getStatistics(id, currency),
        context: suggestion.context,
        bbox: suggestion.bbox,
        wholeArea: suggestion.wholeArea,
        topPlaces: places.filter(place => !isRestaurant(place)).slice(0, TOP_PLACE_COUNT),
        topRestaurants: places.filter(isRestaurant).slice(0, TOP_PLACE_COUNT),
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
