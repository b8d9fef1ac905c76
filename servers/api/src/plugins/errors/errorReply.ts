import { ApiError, type ErrorCode } from '@nightpin/core';
import type { FastifyError } from 'fastify';
import { isDatabaseUnavailable } from '../../db/connectionErrors';
import { formatValidationMessage } from './validationMessage';

interface ErrorBody {
  code: ErrorCode;
  message: string;
}

export const NOT_FOUND: ErrorBody = {
  code: 'not_found',
  message: 'There is nothing at this address.',
};
export const TOO_LARGE: ErrorBody = { code: 'too_large', message: 'The request is too large.' };
export const MALFORMED: ErrorBody = {
  code: 'invalid_input',
  message: 'The request could not be read. Check its address, content type and body.',
};
export const OVERLOADED: ErrorBody = {
  code: 'unavailable',
  message: 'Nightpin is very busy. Please try again in a moment.',
};
const UNAVAILABLE: ErrorBody = {
  code: 'unavailable',
  message: 'Nightpin is unavailable right now. Please try again in a moment.',
};
const INTERNAL: ErrorBody = {
  code: 'internal',
  message: 'Something went wrong on our side. Please try again.',
};

/** Only the message of an `ApiError` reaches the client; any other may contain internals. */
export function createErrorReply(error: FastifyError | ApiError): ErrorBody {
  if (error instanceof ApiError) return { code: error.code as ErrorCode, message: error.message };
  if (error.validationContext === 'params' || error.code === 'FST_ERR_MAX_PARAM_LENGTH') {
    return NOT_FOUND;
  }
  const [violation] = error.validation ?? [];
  if (violation) return { code: 'invalid_input', message: formatValidationMessage(violation) };
  const { statusCode = 500 } = error;
  if (statusCode === 413) return TOO_LARGE;
  if (statusCode < 500) return MALFORMED;
  return isDatabaseUnavailable(error) ? UNAVAILABLE : INTERNAL;
}
