import { type Static, Type } from 'typebox';
import { MAX_SEARCH_QUERY_LENGTH, SUGGESTION_KINDS } from '../constants';
import { Nullable, StringEnum } from './builders';
import { BBoxSchema, LatitudeSchema, LongitudeSchema, PositionTextSchema } from './common.schemas';

export const SuggestionSchema = Type.Object({
  kind: StringEnum(SUGGESTION_KINDS),
  id: Type.String(),
  name: Type.String(),
  country: Nullable(Type.String({ description: 'ISO 3166-1 alpha-2' })),
  context: Type.String({ description: 'Where it is, such as "Texas, United States"' }),
  lat: LatitudeSchema,
  lng: LongitudeSchema,
  bbox: BBoxSchema,
  wholeArea: Nullable(
    Type.Object(
      { bbox: BBoxSchema, hotelCount: Type.Integer() },
      { description: 'Set for a city when `bbox` was narrowed to hold at most 500 hotels' },
    ),
  ),
});
export type Suggestion = Static<typeof SuggestionSchema>;

export const listSuggestionsSchema = {
  tags: ['Search'],
  summary: 'Suggest cities, regions, countries, places and hotels for typed text',
  querystring: Type.Object({
    q: Type.String({ maxLength: MAX_SEARCH_QUERY_LENGTH }),
    kind: Type.Optional(StringEnum(SUGGESTION_KINDS)),
    near: Type.Optional(PositionTextSchema),
  }),
  response: { 200: Type.Object({ items: Type.Array(SuggestionSchema) }) },
};
