import { ApiError, ERROR_STATUSES, type ErrorCode } from '@nightpin/core';
import type { FastifyError } from 'fastify';
import type { App } from '../routes/routes.types';

function describeError(error: FastifyError | ApiError): { code: ErrorCode; message: string } {
  if (error instanceof ApiError) return { code: error.code as ErrorCode, message: error.message };
  if (error.validationContext === 'params') return { code: 'not_found', message: 'Not found.' };
  if (error.statusCode === 413) return { code: 'too_large', message: 'The request is too large.' };
  if (error.statusCode !== undefined && error.statusCode < 500)
    return { code: 'invalid_input', message: error.message };
  return { code: 'internal', message: 'Something went wrong on our side. Please try again.' };
}

export function registerErrorHandler(app: App): void {
  app.setErrorHandler<FastifyError | ApiError>((error, request, reply) => {
    const { code, message } = describeError(error);
    if (ERROR_STATUSES[code] >= 500) request.log.error({ err: error }, 'request failed');
    return reply.status(ERROR_STATUSES[code]).send({ code, message });
  });
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'Not found.');
  });
}
