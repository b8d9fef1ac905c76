import { createDeletingTarget } from '../../../db/repositories/import/mergeTarget';
import {
  countDealsWithoutCurrency,
  linkHotels,
  rejectForeignCurrencies,
} from '../../../db/repositories/import/stagedOffers.repository';
import { filterMappedFields } from '../columnMapping';
import { Field } from '../fieldSchema';
import { parseTimestamp } from '../values/dates';
import { parseBoolean, parseInterests } from '../values/keywords';
import { listMarkedCurrencies, parseCurrency, parsePrice } from '../values/money';
import { parseDiscountPercent } from '../values/numbers';
import { parseId, parseLabel } from '../values/text';
import { InvalidValueError } from '../values/valueErrors';
import type { ImportKind } from './kind.types';

const DEAL_SCHEMA = {
  id: Field.Strict(parseId, null),
  hotelId: Field.Required(parseId),
  title: Field.Required(parseLabel),
  discountPct: Field.Required(parseDiscountPercent),
  /** Only checked: a deal's rate is always in its hotel's currency. */
  currency: Field.Strict<string | null>(parseCurrency, null),
  dealRate: Field.Required(parsePrice),
  interests: Field.Strict(parseInterests, []),
  startsAt: Field.Required(parseTimestamp),
  endsAt: Field.Required(parseTimestamp),
  active: Field.Strict(parseBoolean, true),
};

const COLUMNS = [
  'hotelId',
  'title',
  'discountPct',
  'dealRate',
  'interests',
  'startsAt',
  'endsAt',
  'active',
];

export const DEAL_KIND: ImportKind<typeof DEAL_SCHEMA> = {
  schema: DEAL_SCHEMA,

  createPlan: ({ db, source, mapping }) => ({
    target: {
      ...createDeletingTarget('deals', source, filterMappedFields(mapping, COLUMNS)),
      lookupColumns: ['hotelSourceId', 'currencies'],
    },
    buildRow({ id, hotelId, ...deal }, _warn, cells) {
      if (deal.endsAt <= deal.startsAt) throw new InvalidValueError('endsAt is not after startsAt');
      const sourceId = id ?? [hotelId, deal.title, deal.startsAt.toISOString()].join('|');
      const rateCell = mapping.sources.get('dealRate')?.readCell(cells);
      const currencies = deal.currency ?? listMarkedCurrencies(rateCell)?.join();
      return { ...deal, source, sourceId, hotelSourceId: hotelId, currencies };
    },
    async resolveReferences(reportSkipped) {
      reportSkipped(await linkHotels(db));
      reportSkipped(await rejectForeignCurrencies(db));
    },
    async listAdvice() {
      const dealCount = await countDealsWithoutCurrency(db);
      if (dealCount === 0) return [];
      return [
        `${dealCount} of the deals show no price until "import hotels" gives their hotels a currency.`,
      ];
    },
  }),
};
