import type { BBox, SuggestionKind } from '@nightpin/core';

export type VenueKind = Extract<SuggestionKind, 'hotel' | 'place'>;
export type DestinationKind = Exclude<SuggestionKind, VenueKind>;
export type VenueTable = 'hotels' | 'places';

export interface SearchDestinationsTable {
  id: string;
  kind: DestinationKind;
  name: string;
  country: string;
  context: string;
  lat: number;
  lng: number;
  population: number;
  prominence: number;
  areaIds: string[];
  bbox: BBox | null;
  qualifierWords: string | null;
}

export interface SearchTables {
  searchDestinations: SearchDestinationsTable;
}
