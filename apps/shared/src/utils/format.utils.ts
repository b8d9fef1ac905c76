import { getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;
const REGIONS_WITH_MILES = ['US', 'GB', 'LR', 'MM'];

const [{ languageTag, measurementSystem, regionCode }] = getLocales();

// Browsers do not report a measurement system.
const usesMiles = measurementSystem
  ? measurementSystem !== 'metric'
  : REGIONS_WITH_MILES.includes(regionCode ?? '');

const dateFormat = new Intl.DateTimeFormat(languageTag, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const numberFormats = new Map<string, Intl.NumberFormat>();

// Creating a formatter costs far more than using one, and a search formats 500 prices.
function getNumberFormat(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = JSON.stringify(options);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(languageTag, options);
  numberFormats.set(key, format);
  return format;
}

export function formatNumber(value: number, fractionDigits = 0): string {
  return getNumberFormat({
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(value);
}

/** A whole amount has no decimals; any other has as many as its currency. */
export function formatMoney(amount: number, currency: string): string {
  const digits = Number.isInteger(amount)
    ? { minimumFractionDigits: 0, maximumFractionDigits: 0 }
    : {};
  return getNumberFormat({ style: 'currency', currency, ...digits }).format(amount);
}

/** Hermes on iOS lacks the compact notation of `Intl.NumberFormat`. */
export function formatCompactCount(count: number, t: TFunction): string {
  return count < 10_000
    ? formatNumber(count)
    : t('units.thousands', { value: formatNumber(count / 1000) });
}

export function formatDate(time: string | number): string {
  return dateFormat.format(new Date(time));
}

function roundToTens(value: number): number {
  return Math.max(10, Math.round(value / 10) * 10);
}

export function formatDistance(metres: number, t: TFunction): string {
  if (usesMiles) {
    const miles = metres / METRES_PER_MILE;
    return miles < 0.1
      ? t('units.feet', { value: formatNumber(roundToTens(metres / METRES_PER_FOOT)) })
      : t('units.miles', { value: formatNumber(miles, miles < 10 ? 1 : 0) });
  }
  return roundToTens(metres) < 1000
    ? t('units.metres', { value: formatNumber(roundToTens(metres)) })
    : t('units.kilometres', { value: formatNumber(metres / 1000, metres < 10_000 ? 1 : 0) });
}

export function formatDuration(seconds: number, t: TFunction): string {
  const totalMinutes = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return hours === 0
    ? t('units.minutes', { minutes })
    : t('units.hoursAndMinutes', { hours, minutes });
}
