/** The HTTP status of each `code` that an error reply can carry. */
export const ERROR_STATUSES = {
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  invalid_input: 422,
  route_no_coverage: 422,
  route_no_path: 422,
  route_too_far: 422,
  too_many_requests: 429,
  internal: 500,
  route_engine_failure: 503,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** Failures that a client detects without a reply from the server. */
type TransportErrorCode = 'offline' | 'timeout' | 'cancelled';

/** A refused or failed API call. For an `ErrorCode`, `message` is fit to show to the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode | TransportErrorCode;

  constructor(code: ErrorCode | TransportErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
