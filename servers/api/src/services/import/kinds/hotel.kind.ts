import { hasSourceRows } from '../../../db/repositories/import/directCopy.repository';
import { createRetiringTarget } from '../../../db/repositories/import/mergeTarget';
import { keepStoredRate } from '../../../db/repositories/import/stagedHotels.repository';
import { loadCityLocator } from '../cityLocator';
import { type ColumnMapping, requireFields } from '../columnMapping';
import { OSM_HOTEL_LAYOUT } from '../layouts/openStreetMap.layouts';
import { AGODA_LAYOUT, BOOKING_LAYOUT, EXPEDIA_LAYOUT } from '../layouts/vendor.layouts';
import { HOTEL_SCHEMA } from './hotel.schema';
import { listCurrencyAdvice, listPhotoHostAdvice } from './hotelAdvice';
import { buildHotelRow } from './hotelRow';
import type { ImportKind } from './kind.types';
import { listCityAdvice, resolveLocatedRows } from './locatedRows';

const RATE_FIELDS = ['minRate', 'maxRate'] as const;
/** Written together, so that a rate is never stored under another rate's currency. */
const PRICE_COLUMNS = ['currency', ...RATE_FIELDS];

/** The columns that a field writes, where they are not just the one with its name. */
const FIELD_COLUMNS: Record<string, string[]> = {
  id: [],
  city: [],
  cityId: [],
  currency: [],
  minRate: PRICE_COLUMNS,
  maxRate: PRICE_COLUMNS,
  avgRating: ['externalRating', 'externalRatingScale', 'externalRatingSource'],
  ratingCount: [],
  ratingScale: [],
  ratingSource: [],
};

function listWrittenColumns({ sources }: ColumnMapping): string[] {
  const columns = [...sources.keys()].flatMap(field => FIELD_COLUMNS[field] ?? field);
  // `--currency` describes the file's own rates. Alone, it leaves the stored ones as they are.
  if (sources.get('currency')?.columns.length) columns.push(...PRICE_COLUMNS);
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
    if (RATE_FIELDS.some(field => mapping.sources.has(field))) requireFields(mapping, ['currency']);
    const columns = listWrittenColumns(mapping);
    const cityLocator = await loadCityLocator(db);
    const isKnownSource =
      (await hasSourceRows(db, 'hotels', source)) || (await hasSourceRows(db, 'cities', source));

    return {
      target: createRetiringTarget('hotels', source, columns),
      // Derived ids are too likely to repeat, which would waste the attempt.
      isDirectlyCopyable: !isKnownSource && mapping.sources.has('id'),
      buildRow: (hotel, warn) => buildHotelRow(hotel, { source, cityLocator, warn }),
      async resolveReferences() {
        await resolveLocatedRows(context, 'hotels');
        for (const field of RATE_FIELDS) {
          if (columns.includes(field) && !mapping.sources.has(field))
            await keepStoredRate(db, field);
        }
      },
      listAdvice: async rows => [
        ...(await listCityAdvice(context, rows)),
        ...(columns.includes('currency') ? await listCurrencyAdvice(context, rows) : []),
        ...(columns.includes('photoUrls') ? await listPhotoHostAdvice(context, rows) : []),
      ],
    };
  },
};
