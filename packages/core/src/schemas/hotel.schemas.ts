import { type Static, Type } from 'typebox';
import { INTERESTS } from '../constants';
import { Nullable, StringEnum } from './builders';
import {
  CreditSchema,
  CurrencyQuerySchema,
  IdParamsSchema,
  IdSchema,
  LatitudeSchema,
  LongitudeSchema,
  MediaPathSchema,
  MoneySchema,
  TimestampSchema,
} from './common.schemas';
import { CommunityOverviewSchema, CommunityRatingSchema } from './community.schemas';

const PriceRangeSchema = Type.Object(
  { currency: Type.String(), min: Type.Number(), max: Type.Number() },
  { description: 'Rates in the requested currency; null without a rate or an exchange rate' },
);
export type PriceRange = Static<typeof PriceRangeSchema>;

const ExternalRatingSchema = Type.Object({
  score: Type.Number(),
  scale: Type.Number(),
  count: Nullable(Type.Integer()),
  source: Type.String(),
});
export type ExternalRating = Static<typeof ExternalRatingSchema>;

export const DealSchema = Type.Object({
  id: IdSchema,
  hotelId: IdSchema,
  title: Type.String(),
  discountPct: Type.Integer({ minimum: 1, maximum: 90 }),
  dealRate: Type.Number({ description: "In the hotel's currency" }),
  displayRate: Nullable(MoneySchema),
  interests: Type.Array(StringEnum(INTERESTS)),
  startsAt: TimestampSchema,
  endsAt: TimestampSchema,
  active: Type.Boolean(),
});
export type Deal = Static<typeof DealSchema>;

/** A hotel as a pin, a row or a preview. */
export const HotelSummarySchema = Type.Object({
  id: IdSchema,
  name: Type.String(),
  lat: LatitudeSchema,
  lng: LongitudeSchema,
  cityId: Nullable(IdSchema),
  cityName: Nullable(Type.String()),
  stars: Nullable(Type.Integer({ minimum: 1, maximum: 5 })),
  currency: Nullable(Type.String()),
  minRate: Nullable(Type.Number()),
  maxRate: Nullable(Type.Number()),
  displayPrice: Nullable(PriceRangeSchema),
  photoUrls: Type.Array(MediaPathSchema, { description: 'Lists carry only the first photo' }),
  ...CommunityRatingSchema.properties,
  externalRating: Nullable(ExternalRatingSchema),
  deal: Nullable(DealSchema),
});
export type HotelSummary = Static<typeof HotelSummarySchema>;

const RoomRateRangeSchema = Type.Object({
  roomType: Type.String(),
  currency: Type.String(),
  minRate: Type.Number(),
  maxRate: Type.Number(),
  displayPrice: Nullable(PriceRangeSchema),
});
export type RoomRateRange = Static<typeof RoomRateRangeSchema>;

/** The median lowest rate of one star class in a city, in the requested currency. */
export const TypicalPriceSchema = Type.Object({
  stars: Type.Integer(),
  median: MoneySchema,
  hotelCount: Type.Integer(),
});
export type TypicalPrice = Static<typeof TypicalPriceSchema>;

export const HotelDetailSchema = Type.Object({
  ...HotelSummarySchema.properties,
  ...CommunityOverviewSchema.properties,
  facilities: Type.Array(Type.String()),
  tips: Type.Array(Type.String()),
  rooms: Type.Array(RoomRateRangeSchema),
  typicalPrice: Nullable(TypicalPriceSchema),
  description: Nullable(Type.String()),
  address: Nullable(Type.String()),
  phone: Nullable(Type.String()),
  website: Nullable(Type.String()),
  checkIn: Nullable(Type.String()),
  checkOut: Nullable(Type.String()),
  externalPlaceId: Nullable(Type.String()),
  credit: CreditSchema,
  retired: Type.Boolean({ description: 'The hotel has left the catalogue and is not in search' }),
  updatedAt: TimestampSchema,
});
export type HotelDetail = Static<typeof HotelDetailSchema>;

export const getHotelSchema = {
  tags: ['Hotels'],
  summary: 'Get a hotel',
  params: IdParamsSchema,
  querystring: CurrencyQuerySchema,
  response: { 200: HotelDetailSchema },
};
