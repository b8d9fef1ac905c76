import { DISPLAY_CURRENCIES, PRICE_STOPS, SORT_ORDERS } from '@nightpin/core';
import {
  BBoxSchema,
  HotelSearchResultSchema,
  HotelSummarySchema,
  IdSchema,
  SuggestionSchema,
  TimestampSchema,
  UserSchema,
} from '@nightpin/core/schemas';
import { type Static, Type } from 'typebox';
import { THEME_PREFERENCES } from '../constants/theme.constants';

const PriceStopSchema = Type.Number({ enum: PRICE_STOPS });

const HotelFilterSchema = Type.Object({
  priceMin: PriceStopSchema,
  priceMax: PriceStopSchema,
  stars: Type.Array(Type.Integer({ minimum: 1, maximum: 5 })),
});

const FavouriteEntrySchema = Type.Object({ hotelId: IdSchema, addedAt: TimestampSchema });
export type FavouriteEntry = Static<typeof FavouriteEntrySchema>;

/** The state that a favourite should have on the server. */
const FavouriteChangeSchema = Type.Object({
  ...FavouriteEntrySchema.properties,
  isSaved: Type.Boolean(),
});
export type FavouriteChange = Static<typeof FavouriteChangeSchema>;

const ReviewDraftSchema = Type.Object({
  /** 0 until a rating is chosen. */
  rating: Type.Integer({ minimum: 0, maximum: 5 }),
  title: Type.String(),
  body: Type.String(),
});
export type ReviewDraft = Static<typeof ReviewDraftSchema>;

/** The Redux slices that survive a restart. Each has its own key, so a damaged one does not affect the others. */
export const STORED_SLICE_SCHEMAS = {
  settings: Type.Object({
    theme: Type.Enum(THEME_PREFERENCES),
    currency: Type.Enum(DISPLAY_CURRENCIES),
  }),
  session: Type.Object({ user: Type.Union([UserSchema, Type.Null()]) }),
  filter: Type.Object({
    ...HotelFilterSchema.properties,
    /** The last viewed area. */
    bbox: Type.Union([BBoxSchema, Type.Null()]),
    sort: Type.Enum(SORT_ORDERS),
  }),
  results: Type.Object({
    result: Type.Union([HotelSearchResultSchema, Type.Null()]),
    /** The filter that was sent with the query. */
    searchedFilter: HotelFilterSchema,
    /** The suggestion that was searched, if any. */
    destination: Type.Union([SuggestionSchema, Type.Null()]),
  }),
  recentSearches: Type.Array(SuggestionSchema),
  favourites: Type.Object({
    guest: Type.Array(FavouriteEntrySchema),
    /** The signed-in account's favourites as the server last confirmed them. */
    account: Type.Array(FavouriteEntrySchema),
    /** Unsent changes by user id. */
    queues: Type.Record(Type.String(), Type.Array(FavouriteChangeSchema)),
  }),
  /** Summaries of favourite hotels by id. */
  favouriteHotels: Type.Record(Type.String(), HotelSummarySchema),
  /** By `getDraftKey`. */
  reviewDrafts: Type.Record(Type.String(), ReviewDraftSchema),
};

export type StoredSliceName = keyof typeof STORED_SLICE_SCHEMAS;
export type StoredState = {
  [Name in StoredSliceName]: Static<(typeof STORED_SLICE_SCHEMAS)[Name]>;
};
