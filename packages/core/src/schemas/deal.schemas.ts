import { type Static, Type } from 'typebox';
import { Nullable, PageOf } from './builders';
import {
  CursorSchema,
  DisplayCurrencySchema,
  LatitudeSchema,
  LongitudeSchema,
} from './common.schemas';
import { DealSchema, HotelSummarySchema } from './hotel.schemas';

export const DealListingSchema = Type.Object({
  ...DealSchema.properties,
  hotel: HotelSummarySchema,
  distance: Nullable(Type.Number({ description: 'Metres from `lat` and `lng`' })),
});
export type DealListing = Static<typeof DealListingSchema>;

export const listDealsSchema = {
  tags: ['Deals'],
  summary: 'List current deals within 50 km or by interest, biggest discount first',
  querystring: Type.Object({
    lat: Type.Optional(LatitudeSchema),
    lng: Type.Optional(LongitudeSchema),
    interests: Type.Optional(
      Type.String({ maxLength: 100, description: 'Comma-separated; budget and luxury when empty' }),
    ),
    currency: DisplayCurrencySchema,
    cursor: CursorSchema,
  }),
  response: { 200: PageOf(DealListingSchema) },
};
