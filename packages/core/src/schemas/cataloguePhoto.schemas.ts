import { Type } from 'typebox';
import { IdSchema, ImageWidthQuerySchema } from './common.schemas';

export const getCataloguePhotoSchema = {
  tags: ['Hotels'],
  summary: "Get one of a hotel's catalogue photos as a JPEG",
  params: Type.Object({ hotelId: IdSchema, photoKey: Type.String() }),
  querystring: ImageWidthQuerySchema,
};
