import { ApiError } from '@nightpin/core';

const ROUTE_ERROR_MESSAGES = {
  route_no_coverage: 'We have no street data near the start or the destination.',
  route_no_path: 'We found no way between the start and the destination.',
  route_too_far: 'The destination is too far from the start for this way of travelling.',
  route_engine_failure: 'The routing service is not responding. Please try again.',
};

export type RouteErrorCode = keyof typeof ROUTE_ERROR_MESSAGES;

export function createRouteError(code: RouteErrorCode, cause?: unknown): ApiError {
  return new ApiError(code, ROUTE_ERROR_MESSAGES[code], { cause });
}
