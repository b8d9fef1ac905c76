import type { Role } from '@nightpin/core';

/** The signed-in member who makes a request. */
export interface Viewer {
  id: string;
  role: Role;
  suspended: boolean;
}
