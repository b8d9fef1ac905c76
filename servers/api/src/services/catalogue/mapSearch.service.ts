import {
  ApiError,
  type BBox,
  chooseAreaAround,
  chooseDistanceOrigin,
  type Cluster,
  type DisplayCurrency,
  getBBoxCentre,
  type HotelFilter,
  type HotelSearchResult,
  MAX_PINS,
  type Position,
  SORT_ORDERS,
  TOP_ROWS_PER_ORDER,
} from '@nightpin/core';
import type { SearchService } from '../search/search.service';
import { countRows, listRows } from './hotelIndex/boxQuery';
import { listClusters } from './hotelIndex/clusterQuery';
import type { CatalogueSnapshot } from './hotelIndex/snapshot';
import { listTopRows, type TopRowsQuery } from './hotelIndex/topRowsQuery';
import { type CreateReplyContext, readHotelSummary } from './hotelSummary';

/** The area is that of `query` if it is given, else of `around`, else `bbox`. */
export interface MapSearchRequest {
  query?: string;
  around?: Position;
  aspect?: number;
  bbox?: BBox;
  near?: Position;
  currency: DisplayCurrency;
  filter: HotelFilter;
}

export interface MapSearchService {
  searchHotels: (request: MapSearchRequest) => Promise<HotelSearchResult>;
}

interface MapSearchDependencies {
  createReplyContext: CreateReplyContext;
  search: Pick<SearchService, 'listSuggestions'>;
}

/** The top rows of each order, and the hotels that are alone in their cells. */
function listRowsBesideClusters(
  snapshot: CatalogueSnapshot,
  query: TopRowsQuery,
  clusters: Cluster[],
): number[] {
  const rows: number[] = [];
  for (const order of SORT_ORDERS) {
    rows.push(...listTopRows(snapshot, query, order, TOP_ROWS_PER_ORDER));
  }
  for (const { hotelId } of clusters) {
    const loneRow = hotelId === null ? undefined : snapshot.table.findRow(Number(hotelId));
    if (loneRow !== undefined) rows.push(loneRow);
  }
  // In the table's order neighbours are adjacent, which compresses better.
  const sortedRows = [...new Uint32Array(rows).sort()];
  return sortedRows.filter((row, index) => row !== sortedRows[index + 1]);
}

export function createMapSearchService({
  createReplyContext,
  search,
}: MapSearchDependencies): MapSearchService {
  async function resolveArea(
    { query, around, aspect, bbox, near }: MapSearchRequest,
    snapshot: CatalogueSnapshot,
  ): Promise<BBox> {
    if (query) {
      const [match] = await search.listSuggestions({
        query,
        near: bbox ? getBBoxCentre(bbox) : near,
      });
      if (!match) throw new ApiError('invalid_input', 'No place or hotel matches that search.');
      return match.bbox;
    }
    if (around) return chooseAreaAround(box => countRows(snapshot, box), around, aspect);
    if (bbox) return bbox;
    throw new ApiError('invalid_input', 'Give one of bbox, q and around.');
  }

  return {
    async searchHotels(request) {
      const { currency, filter } = request;
      const context = createReplyContext(currency);
      const { snapshot } = context;
      const bbox = await resolveArea(request, snapshot);
      const origin = chooseDistanceOrigin(bbox, request.near ?? null);
      const allRows = listRows(snapshot, bbox, MAX_PINS);
      const clusters = allRows ? [] : listClusters(snapshot, bbox, currency);
      const total = allRows?.length ?? clusters.reduce((sum, { count }) => sum + count, 0);
      const rows =
        allRows ?? listRowsBesideClusters(snapshot, { bbox, currency, filter, origin }, clusters);
      const hotels = rows.map(row => readHotelSummary(row, context));
      return { bbox, total, currency, distanceOrigin: origin, hotels, clusters };
    },
  };
}
