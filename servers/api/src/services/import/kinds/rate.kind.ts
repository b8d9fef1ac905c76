import { assignDealCurrencies } from '../../../db/repositories/import/dealCurrencies.repository';
import { createDeletingTarget } from '../../../db/repositories/import/mergeTarget';
import { linkHotels } from '../../../db/repositories/import/stagedOffers.repository';
import { Field } from '../fieldSchema';
import { parseDate } from '../values/dates';
import { parseCurrency, parsePrice } from '../values/money';
import { parseId, parseLabel } from '../values/text';
import { InvalidValueError } from '../values/valueErrors';
import { listCurrencyAdvice, listHiddenDealAdvice } from './currencyAdvice';
import type { ImportKind } from './kind.types';

const RATE_SCHEMA = {
  id: Field.Strict(parseId, null),
  hotelId: Field.Required(parseId),
  roomType: Field.Required(parseLabel),
  currency: Field.Required(parseCurrency),
  nightlyRate: Field.Required(parsePrice),
  validFrom: Field.Required(parseDate),
  validTo: Field.Required(parseDate),
};

const COLUMNS = ['hotelId', 'roomType', 'currency', 'nightlyRate', 'validFrom', 'validTo'];

export const RATE_KIND: ImportKind<typeof RATE_SCHEMA> = {
  schema: RATE_SCHEMA,

  createPlan: context => ({
    target: createDeletingTarget('roomRates', context.source, COLUMNS),
    buildRow({ id, hotelId, roomType, currency, nightlyRate, validFrom, validTo }) {
      if (validTo < validFrom) {
        throw new InvalidValueError(`validTo ${validTo} is before validFrom ${validFrom}`);
      }
      return {
        source: context.source,
        sourceId: id ?? [hotelId, roomType, currency, validFrom, validTo].join('|'),
        hotelSourceId: hotelId,
        roomType,
        currency,
        nightlyRate,
        validFrom,
        validTo,
      };
    },
    resolveReferences: async reportSkipped => reportSkipped(await linkHotels(context.db)),
    updateDependentRows: () => assignDealCurrencies(context.db, 'deals'),
    listAdvice: async rows => [
      ...(await listCurrencyAdvice(context, rows)),
      ...(await listHiddenDealAdvice(context)),
    ],
  }),
};
