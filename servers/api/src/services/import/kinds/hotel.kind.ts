import { createRetiringTarget } from '../../../db/repositories/import/mergeTarget';
import { keepStoredRate } from '../../../db/repositories/import/stagedHotels.repository';
import { loadCityLocator } from '../cityLocator';
import { type ColumnMapping, filterMappedFields, requireFields } from '../columnMapping';
import { OSM_HOTEL_LAYOUT } from '../layouts/openStreetMap.layouts';
import { AGODA_LAYOUT, BOOKING_LAYOUT, EXPEDIA_LAYOUT } from '../layouts/vendor.layouts';
import { HOTEL_SCHEMA } from './hotel.schema';
import { listCurrencyAdvice, listPhotoHostAdvice } from './hotelAdvice';
import { buildHotelRow } from './hotelRow';
import type { ImportKind } from './kind.types';
import { listCityAdvice, resolveLocatedRows } from './locatedRows';

const RATE_FIELDS = ['minRate', 'maxRate'];

/** The columns that a field writes, where they are not just the one with its name. */
const FIELD_COLUMNS: Record<string, string[]> = {
  id: [],
  city: [],
  cityId: [],
  currency: [],
  minRate: ['currency', ...RATE_FIELDS],
  maxRate: ['currency', ...RATE_FIELDS],
  avgRating: ['externalRating', 'externalRatingScale', 'externalRatingSource'],
  ratingCount: [],
  ratingScale: [],
  ratingSource: [],
};

function listWrittenColumns({ sources }: ColumnMapping): string[] {
  const columns = [...sources.keys()].flatMap(field => FIELD_COLUMNS[field] ?? field);
  // `--currency` describes the file's own rates. It must not relabel the stored ones.
  if (sources.get('currency')?.columns.length) columns.push('currency');
  if (sources.has('avgRating') && sources.has('ratingCount')) columns.push('externalRatingCount');
  return [...new Set(columns), 'cityId'];
}

export const HOTEL_KIND: ImportKind<typeof HOTEL_SCHEMA> = {
  schema: HOTEL_SCHEMA,
  layouts: [EXPEDIA_LAYOUT, BOOKING_LAYOUT, AGODA_LAYOUT, OSM_HOTEL_LAYOUT],
  osmSelector: OSM_HOTEL_LAYOUT.selector,
  columnAliases: {
    id: ['hotelId'],
    name: ['hotelName'],
    stars: ['starRating'],
    facilities: ['amenities'],
    avgRating: ['externalRating'],
    ratingCount: ['externalRatingCount'],
    ratingScale: ['externalRatingScale'],
    ratingSource: ['externalRatingSource'],
  },

  async createPlan(context) {
    const { db, source, mapping } = context;
    const rateFields = filterMappedFields(mapping, RATE_FIELDS);
    if (rateFields.length > 0) requireFields(mapping, ['currency']);
    const columns = listWrittenColumns(mapping);
    const cityLocator = await loadCityLocator(db);

    return {
      target: createRetiringTarget('hotels', source, columns),
      buildRow: (hotel, warn) => buildHotelRow(hotel, { source, cityLocator, warn }),
      async resolveReferences() {
        await resolveLocatedRows(context, 'hotels');
        if (rateFields.length === 1) {
          await keepStoredRate(db, rateFields.includes('minRate') ? 'maxRate' : 'minRate');
        }
      },
      listAdvice: async () => [
        ...(await listCityAdvice(context)),
        ...(columns.includes('currency') ? await listCurrencyAdvice(context) : []),
        ...(columns.includes('photoUrls') ? await listPhotoHostAdvice(context) : []),
      ],
    };
  },
};
