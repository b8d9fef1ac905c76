import type { Money, PriceRange } from '../schemas';

/** Units of each currency per US dollar. */
export type ExchangeRates = ReadonlyMap<string, number>;

export interface StoredRates {
  currency: string | null;
  minRate: number | null;
  maxRate: number | null;
}

export function getPerUsd(currency: string, rates: ExchangeRates): number | undefined {
  return currency === 'USD' ? 1 : rates.get(currency);
}

function roundToCents(amount: number): number {
  return Math.floor(amount * 100 + 0.5) / 100;
}

export function applyExchangeRates(amount: number, fromPerUsd: number, toPerUsd: number): number {
  return roundToCents((amount / fromPerUsd) * toPerUsd);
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
  return applyExchangeRates(amount, fromPerUsd, toPerUsd);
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

export interface RateRange {
  currency: string;
  minRate: number;
  maxRate: number;
}

/**
 * A hotel's rates follow its current room rates, converted to the hotel's currency. It keeps its
 * stored rates when no room rate can be converted, and without a currency it takes its rooms'.
 */
export function resolveRates(
  stored: StoredRates,
  rooms: RateRange[],
  rates: ExchangeRates,
): StoredRates {
  const currency = stored.currency ?? rooms.map(room => room.currency).sort()[0] ?? null;
  const ranges =
    currency === null ? [] : rooms.flatMap(room => convertRates(room, currency, rates) ?? []);
  if (ranges.length === 0) return { currency, minRate: stored.minRate, maxRate: stored.maxRate };
  return {
    currency,
    minRate: Math.min(...ranges.map(range => range.min)),
    maxRate: Math.max(...ranges.map(range => range.max)),
  };
}

export function getMedianPrice(prices: number[]): number | null {
  const sorted = Float64Array.from(prices).sort();
  const lower = sorted[Math.floor((sorted.length - 1) / 2)];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : roundToCents((lower + upper) / 2);
}
