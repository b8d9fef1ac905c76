import type { Money, PriceRange } from '../schemas';

/** Units of each currency per US dollar. */
export type ExchangeRates = ReadonlyMap<string, number>;

export interface StoredRates {
  currency: string | null;
  minRate: number | null;
  maxRate: number | null;
}

function getPerUsd(currency: string, rates: ExchangeRates): number | undefined {
  return currency === 'USD' ? 1 : rates.get(currency);
}

/** Converts to a display currency, rounded to cents. Returns null without both exchange rates. */
export function convertAmount(
  amount: number,
  from: string,
  to: string,
  rates: ExchangeRates,
): number | null {
  if (from === to) return amount;
  const fromPerUsd = getPerUsd(from, rates);
  const toPerUsd = getPerUsd(to, rates);
  if (fromPerUsd === undefined || toPerUsd === undefined) return null;
  return Math.round((amount / fromPerUsd) * toPerUsd * 100) / 100;
}

export function convertMoney(money: Money, currency: string, rates: ExchangeRates): Money | null {
  const amount = convertAmount(money.amount, money.currency, currency, rates);
  return amount === null ? null : { amount, currency };
}

/** One known rate serves as both ends of the range. */
export function convertRates(
  stored: StoredRates,
  currency: string,
  rates: ExchangeRates,
): PriceRange | null {
  const minRate = stored.minRate ?? stored.maxRate;
  if (stored.currency === null || minRate === null) return null;
  const min = convertAmount(minRate, stored.currency, currency, rates);
  const max = convertAmount(stored.maxRate ?? minRate, stored.currency, currency, rates);
  return min === null || max === null ? null : { currency, min, max };
}
