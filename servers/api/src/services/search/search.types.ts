import type { Position, SuggestionKind } from '@nightpin/core';
import type {
  Destination,
  DestinationMatch,
} from '../../db/repositories/search/destinations.repository';
import type { Venue } from '../../db/repositories/search/venues.repository';

export interface SearchOptions {
  kind?: SuggestionKind;
  near?: Position;
}

export interface Query extends SearchOptions {
  /** In the form in which names are indexed. */
  words: string[];
}

export type Target = Destination | Venue;

export interface Candidate {
  target: DestinationMatch | Venue;
  /** Logarithmic: one point is worth ten times the population. */
  score: number;
}
