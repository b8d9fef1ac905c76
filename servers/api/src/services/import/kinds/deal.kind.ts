import {
  assignDealCurrencies,
  countDealsWithoutCurrency,
  rejectAmbiguousCurrencies,
  rejectForeignCurrencies,
} from '../../../db/repositories/import/dealCurrencies.repository';
import { createDeletingTarget } from '../../../db/repositories/import/mergeTarget';
import { linkHotels } from '../../../db/repositories/import/stagedOffers.repository';
import { STORED_CURRENCY_UNLESS_REPRICED } from '../../../db/repositories/import/updateExpressions';
import { filterMappedFields } from '../columnMapping';
import { Field } from '../fieldSchema';
import { parseTimestamp } from '../values/dates';
import { parseBoolean, parseInterests } from '../values/keywords';
import { listMarkedCurrencies, parseCurrency, parsePrice } from '../values/money';
import { parseDiscountPercent } from '../values/numbers';
import { parseId, parseLabel } from '../values/text';
import { InvalidValueError } from '../values/valueErrors';
import { listHiddenDealAdvice } from './currencyAdvice';
import type { ImportKind } from './kind.types';

const DEAL_SCHEMA = {
  id: Field.Strict(parseId, null),
  hotelId: Field.Required(parseId),
  title: Field.Required(parseLabel),
  discountPct: Field.Required(parseDiscountPercent),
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
      ...createDeletingTarget('deals', source, [
        ...filterMappedFields(mapping, COLUMNS),
        'currency',
      ]),
      updateExpressions: { currency: STORED_CURRENCY_UNLESS_REPRICED },
      lookupColumns: ['hotelSourceId', 'currencies'],
    },
    buildRow({ id, hotelId, ...deal }, _warn, cells) {
      if (deal.endsAt <= deal.startsAt) throw new InvalidValueError('endsAt is not after startsAt');
      const sourceId = id ?? [hotelId, deal.title, deal.startsAt.toISOString()].join('|');
      const rateCell = mapping.sources.get('dealRate')?.readCell(cells);
      const currencies = deal.currency ? [deal.currency] : listMarkedCurrencies(rateCell);
      return {
        ...deal,
        source,
        sourceId,
        hotelSourceId: hotelId,
        currency: currencies?.length === 1 ? currencies[0] : null,
        currencies: currencies?.join(),
      };
    },
    async resolveReferences(reportSkipped) {
      reportSkipped(await linkHotels(db));
      reportSkipped(await rejectForeignCurrencies(db));
      await assignDealCurrencies(db, 'staged');
      reportSkipped(await rejectAmbiguousCurrencies(db));
    },
    async listAdvice() {
      const advice = await listHiddenDealAdvice({ db, source });
      const dealCount = await countDealsWithoutCurrency(db);
      if (dealCount === 0) return advice;
      return [
        ...advice,
        `${dealCount} of the deals show no price until "import hotels" gives their hotels a currency.`,
      ];
    },
  }),
};
