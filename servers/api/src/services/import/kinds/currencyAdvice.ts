import { countForeignCurrencyDeals } from '../../../db/repositories/import/dealCurrencies.repository';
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

export async function listHiddenDealAdvice({
  db,
  source,
}: Pick<ImportContext, 'db' | 'source'>): Promise<string[]> {
  const dealCount = await countForeignCurrencyDeals(db, source);
  if (dealCount === 0) return [];
  return [
    `${dealCount} of the deals are hidden because their hotel's currency has changed, until "import deals" gives them a new dealRate or currency.`,
  ];
}
