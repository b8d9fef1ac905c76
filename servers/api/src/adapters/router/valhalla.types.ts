// The parts of Valhalla's turn-by-turn API that the router reads.

export interface ValhallaSummary {
  /** Kilometres. */
  length: number;
  /** Seconds. */
  time: number;
}

export interface ValhallaManeuver extends ValhallaSummary {
  type: number;
  instruction: string;
  begin_shape_index: number;
  end_shape_index: number;
}

export interface ValhallaResponse {
  trip: {
    summary: ValhallaSummary;
    /** `shape` is an encoded polyline with six digits of precision. */
    legs: [{ shape: string; maneuvers: ValhallaManeuver[] }];
  };
}

/** Runs a `route` request. A refusal rejects with an error whose `code` is Valhalla's own. */
export type ValhallaEngine = (request: object) => Promise<ValhallaResponse>;
