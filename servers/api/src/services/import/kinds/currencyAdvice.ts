import type { RowSet } from '../../../db/repositories/import/sqlFragments';
import { listUnconvertibleCurrencies } from '../../../db/repositories/import/stagedHotels.repository';
import type { ImportContext } from './kind.types';

export async function listCurrencyAdvice({ db }: ImportContext, rows: RowSet): Promise<string[]> {
  const currencies = await listUnconvertibleCurrencies(db, rows);
  if (currencies.length === 0) return [];
  return [
    `Prices in ${currencies.join(', ')} cannot be converted until "import exchange-rates" provides their rates.`,
  ];
}
