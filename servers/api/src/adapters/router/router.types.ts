import type { Position, Route, TravelMode } from '@nightpin/core';

export interface Router {
  /** Rejects with an `ApiError` whose code starts with `route_`. */
  findRoute: (from: Position, to: Position, mode: TravelMode) => Promise<Route>;
}
