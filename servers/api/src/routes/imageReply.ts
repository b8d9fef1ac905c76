import { ApiError } from '@nightpin/core';
import type { FastifyReply } from 'fastify';
import { IMAGE_CONTENT_TYPE } from '../services/images/imageProcessing';

/** `private`, because a shared cache would go on serving an image that is hidden or deleted. */
const CACHE_CONTROL = 'private, max-age=86400';

export function sendUploadedImage(reply: FastifyReply, image: Buffer | null): FastifyReply {
  if (image === null) throw new ApiError('not_found', 'This photo is no longer available.');
  return reply.type(IMAGE_CONTENT_TYPE).header('cache-control', CACHE_CONTROL).send(image);
}
