import { type Static, Type } from 'typebox';

const MAX_TILE_ZOOM = 22;

const TileSetSchema = Type.Object({
  tilejson: Type.Literal('2.2.0'),
  tiles: Type.Array(Type.String(), { description: 'URL templates of the tiles' }),
  maxzoom: Type.Integer(),
  attribution: Type.String({ description: 'Credit to show on the map, as HTML' }),
});
export type TileSet = Static<typeof TileSetSchema>;

const TileAddressSchema = Type.Object({
  z: Type.Integer({ minimum: 0, maximum: MAX_TILE_ZOOM }),
  x: Type.Integer({ minimum: 0 }),
  y: Type.Integer({ minimum: 0 }),
});
export type TileAddress = Static<typeof TileAddressSchema>;

const tags = ['Basemap'];

export const getTileSetSchema = {
  tags,
  summary: 'Describe the street basemap in TileJSON',
  response: { 200: TileSetSchema, 204: Type.Null({ description: 'The server has no basemap' }) },
};

export const getTileSchema = {
  tags,
  summary: 'Get a vector tile in the Protomaps schema, or 204 where the basemap has none',
  params: TileAddressSchema,
};
