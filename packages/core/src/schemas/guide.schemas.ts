import { type Static, Type } from 'typebox';
import { PLACE_KINDS } from '../constants';
import { Nullable, PageOf, StringEnum } from './builders';
import {
  CreditSchema,
  CurrencyQuerySchema,
  IdParamsSchema,
  IdSchema,
  LatitudeSchema,
  LongitudeSchema,
  PageQuerySchema,
} from './common.schemas';
import {
  CommunityOverviewSchema,
  CommunityRatingSchema,
  ContentItemSchema,
} from './community.schemas';
import { HotelSummarySchema, TypicalPriceSchema } from './hotel.schemas';
import { SuggestionSchema } from './search.schemas';

const PlaceSummarySchema = Type.Object({
  id: IdSchema,
  cityId: Nullable(IdSchema),
  kind: StringEnum(PLACE_KINDS),
  name: Type.String(),
  lat: LatitudeSchema,
  lng: LongitudeSchema,
  description: Nullable(Type.String()),
  ...CommunityRatingSchema.properties,
});
export type PlaceSummary = Static<typeof PlaceSummarySchema>;

export const PlaceDetailSchema = Type.Object({
  ...PlaceSummarySchema.properties,
  ...CommunityOverviewSchema.properties,
  cityName: Nullable(Type.String()),
  credit: CreditSchema,
  nearbyHotels: Type.Array(HotelSummarySchema, { description: 'Nearest first' }),
});
export type PlaceDetail = Static<typeof PlaceDetailSchema>;

export const CityGuideSchema = Type.Object({
  id: IdSchema,
  name: Type.String(),
  country: Type.String({ description: 'ISO 3166-1 alpha-2' }),
  context: SuggestionSchema.properties.context,
  lat: LatitudeSchema,
  lng: LongitudeSchema,
  bbox: SuggestionSchema.properties.bbox,
  wholeArea: SuggestionSchema.properties.wholeArea,
  description: Nullable(Type.String()),
  tips: Type.Array(Type.String()),
  credit: CreditSchema,
  hotelCount: Type.Integer(),
  typicalPrices: Type.Array(TypicalPriceSchema),
  topPlaces: Type.Array(PlaceSummarySchema),
  topRestaurants: Type.Array(PlaceSummarySchema),
  ...CommunityOverviewSchema.properties,
});
export type CityGuide = Static<typeof CityGuideSchema>;

const tags = ['Guides'];

export const getCitySchema = {
  tags,
  summary: 'Get a city guide',
  params: IdParamsSchema,
  querystring: CurrencyQuerySchema,
  response: { 200: CityGuideSchema },
};

export const listCityActivitySchema = {
  tags,
  summary: 'List the latest reviews, photos and comments from across a city',
  params: IdParamsSchema,
  querystring: PageQuerySchema,
  response: { 200: PageOf(ContentItemSchema) },
};

export const getPlaceSchema = {
  ...getCitySchema,
  summary: 'Get a sight or a restaurant',
  response: { 200: PlaceDetailSchema },
};
