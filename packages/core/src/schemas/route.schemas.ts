import { type Static, Type } from 'typebox';
import { TRAVEL_MODES } from '../constants';
import { StringEnum } from './builders';
import { PositionTextSchema } from './common.schemas';

export type LngLat = [lng: number, lat: number];

const ManeuverSchema = StringEnum([
  'depart',
  'arrive',
  'straight',
  'slight-left',
  'left',
  'slight-right',
  'right',
  'u-turn',
  'roundabout',
  'ferry',
  'stairs',
]);
export type Maneuver = Static<typeof ManeuverSchema>;

const distanceAndDuration = {
  distance: Type.Number({ description: 'Metres' }),
  duration: Type.Number({ description: 'Seconds' }),
};

const RouteStepSchema = Type.Object({
  instruction: Type.String(),
  ...distanceAndDuration,
  maneuver: ManeuverSchema,
  startIndex: Type.Integer({ description: 'Index in `line` where the step starts' }),
  endIndex: Type.Integer({ description: 'Index in `line` where the step ends' }),
});
export type RouteStep = Static<typeof RouteStepSchema>;

const RouteSchema = Type.Object({
  ...distanceAndDuration,
  line: Type.Array(Type.Unsafe<LngLat>(Type.Array(Type.Number(), { description: '`[lng, lat]`' }))),
  steps: Type.Array(RouteStepSchema),
  credit: Type.String({ description: 'Attribution of the road data' }),
});
export type Route = Static<typeof RouteSchema>;

export const getRouteSchema = {
  tags: ['Directions'],
  summary: 'Get driving or walking directions',
  querystring: Type.Object({
    from: PositionTextSchema,
    to: PositionTextSchema,
    mode: StringEnum(TRAVEL_MODES),
  }),
  response: { 200: RouteSchema },
};
