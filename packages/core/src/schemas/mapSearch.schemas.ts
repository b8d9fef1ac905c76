import { type Static, Type } from 'typebox';
import { DISPLAY_CURRENCIES, MAX_SEARCH_QUERY_LENGTH } from '../constants';
import { PRICE_LIMIT } from '../rules/filter';
import { Nullable, StringEnum } from './builders';
import {
  BBoxSchema,
  DisplayCurrencySchema,
  IdSchema,
  LatitudeSchema,
  LongitudeSchema,
  PositionTextSchema,
} from './common.schemas';
import { HotelSummarySchema } from './hotel.schemas';

const HistogramSchema = Type.Array(Type.Integer(), {
  description: 'Hotel counts by price stop; trailing zeros are left out',
});

/** The hotels of one star level in a cluster. */
const ClusterGroupSchema = Type.Object({
  stars: Nullable(Type.Integer()),
  count: Type.Integer({ description: 'Includes hotels without a comparable price' }),
  lowestPrice: Nullable(Type.Number()),
  minHistogram: HistogramSchema,
  maxHistogram: HistogramSchema,
});
export type ClusterGroup = Static<typeof ClusterGroupSchema>;

const ClusterSchema = Type.Object({
  lat: LatitudeSchema,
  lng: LongitudeSchema,
  count: Type.Integer(),
  bbox: BBoxSchema,
  hotelId: Nullable(
    Type.String({ ...IdSchema, description: 'Set when `count` is 1; that hotel is in `hotels`' }),
  ),
  groups: Type.Array(ClusterGroupSchema),
});
export type Cluster = Static<typeof ClusterSchema>;

const DistanceOriginSchema = Type.Object({
  kind: StringEnum(['user', 'centre']),
  lat: LatitudeSchema,
  lng: LongitudeSchema,
});
export type DistanceOrigin = Static<typeof DistanceOriginSchema>;

export const HotelSearchResultSchema = Type.Object({
  bbox: BBoxSchema,
  total: Type.Integer({ description: 'Hotels in the box, whatever the filter' }),
  currency: StringEnum(DISPLAY_CURRENCIES),
  distanceOrigin: DistanceOriginSchema,
  hotels: Type.Array(HotelSummarySchema),
  clusters: Type.Array(ClusterSchema),
});
export type HotelSearchResult = Static<typeof HotelSearchResultSchema>;

export const searchHotelsSchema = {
  tags: ['Hotels'],
  summary: 'Search the map',
  description:
    'Give `q`, `around` or `bbox`. Up to 500 hotels come back whole. Above that, clusters account ' +
    'for every hotel, and `hotels` holds the cheapest, best rated and nearest 100 under the filter.',
  querystring: Type.Object({
    bbox: Type.Optional(Type.String({ maxLength: 128, description: '`west,south,east,north`' })),
    q: Type.Optional(Type.String({ maxLength: MAX_SEARCH_QUERY_LENGTH })),
    around: Type.Optional(
      Type.String({
        maxLength: 64,
        description: '`lat,lng`; the box is sized to hold at most 500 hotels',
      }),
    ),
    aspect: Type.Optional(
      Type.Number({
        minimum: 0.1,
        maximum: 10,
        description: 'Width over height of the box for `around`',
      }),
    ),
    currency: DisplayCurrencySchema,
    priceMin: Type.Optional(Type.Number({ minimum: 0, maximum: PRICE_LIMIT })),
    priceMax: Type.Optional(
      Type.Number({
        minimum: 0,
        maximum: PRICE_LIMIT,
        description: `${PRICE_LIMIT} means no limit`,
      }),
    ),
    stars: Type.Optional(Type.String({ pattern: '^([1-5](,[1-5]){0,4})?$' })),
    near: Type.Optional(PositionTextSchema),
  }),
  response: { 200: HotelSearchResultSchema },
};
