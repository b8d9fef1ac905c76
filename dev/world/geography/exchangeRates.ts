import type { ExchangeRates } from '@nightpin/core';

// prettier-ignore
const UNITS_PER_USD = {
  AED: 3.67, ARS: 1050, AUD: 1.52, BHD: 0.376, BRL: 5.6, CAD: 1.38, CHF: 0.86, CLP: 950,
  CNY: 7.2, COP: 4150, CZK: 23, DKK: 6.85, EGP: 49, EUR: 0.92, FJD: 2.25, GBP: 0.78,
  HKD: 7.8, HUF: 365, IDR: 16_000, ILS: 3.7, INR: 85, ISK: 137, JOD: 0.709, JPY: 150,
  KES: 129, KRW: 1380, KWD: 0.307, LKR: 298, MAD: 9.9, MUR: 46, MXN: 19, MYR: 4.45,
  NOK: 10.7, NPR: 136, NZD: 1.67, PEN: 3.72, PHP: 57, PLN: 3.95, QAR: 3.64, RON: 4.6,
  RUB: 92, SAR: 3.75, SEK: 10.4, SGD: 1.33, THB: 34.5, TRY: 36, TWD: 32, UAH: 41,
  USD: 1, VND: 25_300, XPF: 110, ZAR: 18.2,
};

export type SampleCurrency = keyof typeof UNITS_PER_USD;

/** Plausible values, not quotes of any day. */
export const SAMPLE_EXCHANGE_RATES: ExchangeRates = new Map(Object.entries(UNITS_PER_USD));

/** Rounds to whole units and at most three significant digits. */
export function roundPrice(amount: number): number {
  const step = 10 ** Math.max(0, Math.floor(Math.log10(amount)) - 2);
  return Math.max(1, Math.round(amount / step) * step);
}

export function convertFromUsd(amountUsd: number, currency: SampleCurrency): number {
  return roundPrice(amountUsd * UNITS_PER_USD[currency]);
}
