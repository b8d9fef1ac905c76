import { type Static, Type } from 'typebox';
import { DEFAULT_CURRENCY, DISPLAY_CURRENCIES, IMAGE_WIDTHS, type ImageWidth } from '../constants';
import { Nullable, StringEnum } from './builders';

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export interface Position {
  lat: number;
  lng: number;
}

/** `west` exceeds `east` when the box crosses the antimeridian. */
export type BBox = [west: number, south: number, east: number, north: number];

export const IdSchema = Type.String({ pattern: '^[1-9][0-9]{0,14}$' });
export const IdParamsSchema = Type.Object({ id: IdSchema });
export const TimestampSchema = Type.String({ description: 'ISO 8601, in UTC' });
export const LatitudeSchema = Type.Number({ minimum: -90, maximum: 90 });
export const LongitudeSchema = Type.Number({ minimum: -180, maximum: 180 });
export const PositionTextSchema = Type.String({ maxLength: 64, description: '`lat,lng`' });
export const CursorSchema = Type.Optional(Type.String({ maxLength: 200 }));
export const DisplayCurrencySchema = StringEnum(DISPLAY_CURRENCIES, { default: DEFAULT_CURRENCY });
export const CurrencyQuerySchema = Type.Object({ currency: DisplayCurrencySchema });
export const PageQuerySchema = Type.Object({ cursor: CursorSchema });
export const NoContentSchema = Type.Null({ description: 'Done' });
export const CreditSchema = Nullable(
  Type.String({ description: 'Attribution of the data source' }),
);

export const MediaPathSchema = Type.String({
  description: 'Path of an image on this server; `width` selects a smaller size',
});

export const ImageWidthQuerySchema = Type.Object({
  width: Type.Optional(Type.Unsafe<ImageWidth>({ type: 'integer', enum: IMAGE_WIDTHS })),
});

export const BBoxSchema = Type.Unsafe<BBox>(
  Type.Array(Type.Number(), { minItems: 4, maxItems: 4, description: 'West, south, east, north' }),
);

export const MoneySchema = Type.Object({ amount: Type.Number(), currency: Type.String() });
export type Money = Static<typeof MoneySchema>;

export const ErrorReplySchema = Type.Object({ code: Type.String(), message: Type.String() });
export type ErrorReply = Static<typeof ErrorReplySchema>;
