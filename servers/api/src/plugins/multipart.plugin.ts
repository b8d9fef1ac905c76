import multipart from '@fastify/multipart';
import { ApiError, MAX_PHOTO_BYTES } from '@nightpin/core';
import type { FastifyRequest } from 'fastify';
import { MAX_INCOMING_UPLOAD_BYTES } from '../limits';
import type { App } from '../routes/routes.types';
import { createUploadReceiver, type ReceiveFile } from './uploadReceiver';

declare module 'fastify' {
  interface FastifyInstance {
    receiveFile: ReceiveFile;
  }
}

const LIMITS = { files: 1, fileSize: MAX_PHOTO_BYTES, fields: 10, fieldSize: 4096 };
const MAX_PHOTO_MEGABYTES = MAX_PHOTO_BYTES / 1024 ** 2;

export async function registerMultipart(app: App): Promise<void> {
  await app.register(multipart, { limits: LIMITS });
  app.decorate('receiveFile', createUploadReceiver(MAX_INCOMING_UPLOAD_BYTES));
}

async function readParts(request: FastifyRequest): Promise<Record<string, unknown>> {
  const { receiveFile, multipartErrors } = request.server;
  const parts: Record<string, unknown> = {};
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field' && part.valueTruncated) {
        throw new ApiError('invalid_input', `${part.fieldname} is too long.`);
      }
      parts[part.fieldname] = part.type === 'file' ? await receiveFile(part.file) : part.value;
    }
  } catch (cause) {
    if (cause instanceof ApiError) throw cause;
    if (cause instanceof multipartErrors.RequestFileTooLargeError) {
      throw new ApiError('too_large', `Photos can be up to ${MAX_PHOTO_MEGABYTES} MB.`, { cause });
    }
    throw new ApiError('invalid_input', 'The upload could not be read. Please try again.', {
      cause,
    });
  }
  return parts;
}

/** A `preValidation` hook that makes the parts of an upload its body, for the schema to validate. */
export async function parseUploadBody(request: FastifyRequest): Promise<void> {
  const parts = await readParts(request);
  if (!Buffer.isBuffer(parts.file)) {
    throw new ApiError('invalid_input', 'Choose a photo to upload.');
  }
  request.body = parts;
}
