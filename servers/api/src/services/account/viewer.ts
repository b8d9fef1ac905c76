import { ApiError, type Role } from '@nightpin/core';

/** The signed-in member who makes a request. */
export interface Viewer {
  id: string;
  role: Role;
}

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'Please sign in to continue.');
}
