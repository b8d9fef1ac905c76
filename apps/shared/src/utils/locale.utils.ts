import countryToCurrency from 'country-to-currency';
import type { Locale } from 'expo-localization';

const CURRENCIES_BY_REGION: Record<string, string> = countryToCurrency;

/** Phones report their currency; browsers report only a region. */
export function getLocaleCurrency({ currencyCode, regionCode }: Locale): string | null {
  return currencyCode ?? CURRENCIES_BY_REGION[regionCode ?? ''] ?? null;
}
