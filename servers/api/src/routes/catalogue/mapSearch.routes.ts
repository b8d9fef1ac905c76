import { ApiError, DEFAULT_FILTER, type HotelFilter } from '@nightpin/core';
import { searchHotelsSchema } from '@nightpin/core/schemas';
import type { MapSearchService } from '../../services/catalogue/mapSearch.service';
import { parseBBox, parsePosition } from '../queryParameters';
import type { App } from '../routes.types';

const ROUTE_OPTIONS = {
  schema: searchHotelsSchema,
  // For replies this large, JSON.stringify is faster than the serializer compiled from the schema.
  serializerCompiler: () => JSON.stringify,
};

function parseFilter(query: { priceMin?: number; priceMax?: number; stars?: string }): HotelFilter {
  const { priceMin = DEFAULT_FILTER.priceMin, priceMax = DEFAULT_FILTER.priceMax, stars } = query;
  if (priceMin > priceMax) {
    throw new ApiError('invalid_input', 'priceMin must be at most priceMax.');
  }
  return { priceMin, priceMax, stars: stars ? stars.split(',').map(Number) : [] };
}

export function registerMapSearchRoutes(app: App, mapSearch: MapSearchService): void {
  app.get('/hotels', ROUTE_OPTIONS, ({ query }) =>
    mapSearch.searchHotels({
      query: query.q?.trim(),
      around: query.around ? parsePosition('around', query.around) : undefined,
      aspect: query.aspect,
      bbox: query.bbox ? parseBBox(query.bbox) : undefined,
      near: query.near ? parsePosition('near', query.near) : undefined,
      currency: query.currency,
      filter: parseFilter(query),
    }),
  );
}
