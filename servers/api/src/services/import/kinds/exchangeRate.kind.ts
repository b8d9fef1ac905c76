import { Field } from '../fieldSchema';
import { parseCurrency, parseExchangeRate } from '../values/money';
import { AmbiguousValueError } from '../values/valueErrors';
import type { ImportKind } from './kind.types';

const EXCHANGE_RATE_SCHEMA = {
  currency: Field.Required(parseCurrency),
  perUsd: Field.Required(parseExchangeRate),
};

export const EXCHANGE_RATE_KIND: ImportKind<typeof EXCHANGE_RATE_SCHEMA> = {
  schema: EXCHANGE_RATE_SCHEMA,
  idField: 'currency',

  createPlan: () => ({
    target: {
      table: 'exchangeRates',
      keyColumns: ['currency'],
      columns: ['perUsd'],
      ownedRows: {},
      removal: 'delete',
    },
    buildRow(rate) {
      if (rate.currency === 'USD' && rate.perUsd !== 1) {
        throw new AmbiguousValueError(
          `perUsd of USD is ${rate.perUsd}, so the rates seem to have another base. Divide each by ${rate.perUsd}.`,
        );
      }
      return rate;
    },
  }),
};
