import type { Cell } from '../readers/reader.types';
import { readNumber } from './numbers';
import { foldName, parseText, parseToken } from './text';
import type { CellParser, DecimalSeparator, FilledCell } from './value.types';
import { AmbiguousValueError, InvalidValueError } from './valueErrors';

const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));
const THREE_DECIMAL_CURRENCIES = new Set(['BHD', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND']);
const MAX_AMOUNT = 1e12;
const UNAMBIGUOUS_AMOUNT = /^\d{1,12}(\.\d\d?)?$/;
const CURRENCY_MARK = /^[\p{L}\p{Sc}]+|[\p{L}\p{Sc}]+$/u;

let currencyCodesByMark: Map<string, string[]> | undefined;

export function parseCurrency(cell: FilledCell): string {
  const text = parseText(cell);
  const code = CURRENCY_CODES.has(text) ? text : foldName(text).toUpperCase();
  if (!CURRENCY_CODES.has(code)) throw new InvalidValueError('is not a currency code such as EUR');
  return code;
}

/** Formatting every currency is slow, so it waits for the first amount that has a mark. */
function indexCurrencyMarks(): Map<string, string[]> {
  const codesByMark = new Map<string, string[]>();
  for (const currency of CURRENCY_CODES) {
    const symbols = (['symbol', 'narrowSymbol'] as const).map(currencyDisplay => {
      const zero = (0).toLocaleString('en-001', { style: 'currency', currency, currencyDisplay });
      return zero.replace(/[\d.\s]/g, '');
    });
    for (const mark of new Set([currency, currency.toLowerCase(), ...symbols])) {
      codesByMark.set(mark, [...(codesByMark.get(mark) ?? []), currency]);
    }
  }
  return codesByMark;
}

/** The currencies that an amount such as `$80` can be in, or null if it has no mark. */
export function listMarkedCurrencies(cell: Cell): string[] | null {
  const mark = typeof cell === 'string' && CURRENCY_MARK.exec(parseToken(cell))?.[0];
  if (!mark) return null;
  currencyCodesByMark ??= indexCurrencyMarks();
  return currencyCodesByMark.get(mark) ?? [];
}

export function removeCurrencyMark(text: string): string {
  return text.replace(CURRENCY_MARK, '').trim();
}

function checkAmount(amount: number | null): number {
  if (amount !== null && amount >= 0 && amount < MAX_AMOUNT) return amount;
  throw new InvalidValueError('is not a positive amount');
}

/** `separator` matters only for a number such as `1.234`, which has two readings. */
function readAmount(text: string, separator: DecimalSeparator | undefined): number {
  const withPoint = readNumber(text, '.');
  const withComma = readNumber(text, ',');
  if (withPoint === null || withComma === null || withPoint === withComma) {
    return checkAmount(withPoint ?? withComma);
  }
  if (separator) return checkAmount(separator === '.' ? withPoint : withComma);
  throw new AmbiguousValueError(
    `could be ${withPoint} or ${withComma}. Pass --decimal-separator . or --decimal-separator ,`,
  );
}

/** A nightly rate in the row's currency. Feeds write 0 for "unknown". */
export const parsePrice: CellParser<number> = (cell, notation, { currency }) => {
  if (typeof cell === 'number') return checkAmount(cell) || null;
  if (typeof cell === 'string' && UNAMBIGUOUS_AMOUNT.test(cell)) return Number(cell) || null;

  const text = parseToken(cell);
  // Beside coordinates with a point, 150.000 is still likelier to be rupiah with thousands.
  const likely = notation.likelyDecimalSeparator;
  const isPlausible =
    likely && (!text.includes(likely) || THREE_DECIMAL_CURRENCIES.has(currency ?? ''));
  const separator = notation.decimalSeparator ?? (isPlausible ? likely : undefined);
  const price = readAmount(removeCurrencyMark(text), separator);

  const markedCurrencies = listMarkedCurrencies(text);
  if (markedCurrencies?.length === 0) throw new InvalidValueError('is not an amount');
  if (currency && markedCurrencies?.includes(currency) === false) {
    throw new InvalidValueError(`is not an amount in ${currency}`);
  }
  return price || null;
};

export const parseExchangeRate: CellParser<number> = (cell, notation) => {
  const separator = notation.decimalSeparator ?? notation.likelyDecimalSeparator;
  const rate = typeof cell === 'number' ? cell : readAmount(parseToken(cell), separator);
  return checkAmount(rate || null);
};
