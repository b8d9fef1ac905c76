import { assignDealCurrencies } from '../../../db/repositories/import/dealCurrencies.repository';
import { hasSourceRows } from '../../../db/repositories/import/directCopy.repository';
import { createRetiringTarget } from '../../../db/repositories/import/mergeTarget';
import type { Fragment } from '../../../db/repositories/import/sqlFragments';
import {
  keepStoredRate,
  keepStoredRatingDetail,
} from '../../../db/repositories/import/updateExpressions';
import { type ColumnMapping, requireFields } from '../columnMapping';
import { OSM_HOTEL_LAYOUT } from '../layouts/openStreetMap.layouts';
import { AGODA_LAYOUT, BOOKING_LAYOUT, EXPEDIA_LAYOUT } from '../layouts/vendor.layouts';
import { listCurrencyAdvice, listHiddenDealAdvice } from './currencyAdvice';
import { HOTEL_SCHEMA } from './hotel.schema';
import { buildHotelRow } from './hotelRow';
import type { ImportKind } from './kind.types';
import { createPhotoHostCollector } from './photoHostAdvice';
import { createVenueSteps } from './venueSteps';

const RATE_FIELDS = ['minRate', 'maxRate'];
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

/** The fields whose column another field writes, and how it keeps its value when they are missing. */
const KEPT_COLUMNS: [field: string, column: string, expression: Fragment][] = [
  ['minRate', 'minRate', keepStoredRate('minRate')],
  ['maxRate', 'maxRate', keepStoredRate('maxRate')],
  ['ratingScale', 'externalRatingScale', keepStoredRatingDetail('externalRatingScale')],
  ['ratingSource', 'externalRatingSource', keepStoredRatingDetail('externalRatingSource')],
];

function getUpdateExpressions({ sources }: ColumnMapping): Record<string, Fragment> {
  const keptColumns = KEPT_COLUMNS.filter(([field]) => !sources.has(field));
  return Object.fromEntries(keptColumns.map(([, column, expression]) => [column, expression]));
}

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
    const { db, source, mapping, options } = context;
    if (RATE_FIELDS.some(field => mapping.sources.has(field))) requireFields(mapping, ['currency']);
    const columns = listWrittenColumns(mapping);
    const steps = await createVenueSteps(context, 'hotels');
    const photoHosts = createPhotoHostCollector();
    const updateExpressions = { ...steps.updateExpressions, ...getUpdateExpressions(mapping) };

    return {
      target: createRetiringTarget('hotels', source, columns, updateExpressions),
      // Derived ids are too likely to repeat, which would waste the attempt.
      isDirectlyCopyable: mapping.sources.has('id') && !(await hasSourceRows(db, 'hotels', source)),
      buildRow(hotel, warn) {
        hotel.photoUrls.forEach(photoHosts.addUrl);
        return buildHotelRow(hotel, { source, cityId: steps.findCityId(hotel, warn), warn });
      },
      ...steps.identification,
      updateDependentRows: () => assignDealCurrencies(db, 'deals'),
      listAdvice: async rows => [
        ...steps.listAdvice(),
        ...(columns.includes('currency') ? await listCurrencyAdvice(context, rows) : []),
        ...(await listHiddenDealAdvice(context)),
        ...photoHosts.listAdvice(options.photoHosts ?? []),
      ],
    };
  },
};
