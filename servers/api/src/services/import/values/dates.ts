import { parseLabel, parseToken } from './text';
import type { DateOrder, FilledCell, Notation } from './value.types';
import { AmbiguousValueError, InvalidValueError } from './valueErrors';

const MONTH_NAMES = Array.from({ length: 12 }, (_, monthIndex) =>
  new Date(2000, monthIndex).toLocaleString('en', { month: 'long' }).toLowerCase(),
);

const DOTTED_DATE = /^(?<first>\d\d?)\. ?(?<second>\d\d?)\. ?(?<year>\d\d|\d{4})$/;
/** `first` and `second` are a day and a month in the file's order. */
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  DOTTED_DATE,
  /^(?<first>\d\d?)[-/](?<second>\d\d?)[-/](?<year>\d\d|\d{4})$/,
  /^(?<day>\d\d?)(st|nd|rd|th|\.)?[- ](?<month>[a-z]{3,})\.?,?[- ](?<year>\d\d|\d{4})$/i,
  /^(?<month>[a-z]{3,})\.? (?<day>\d\d?)(st|nd|rd|th)?,? (?<year>\d{4})$/i,
];
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const TIME_SUFFIX =
  /(?:T|,? )(?<time>\d\d?:\d\d(:\d\d(\.\d+)?)?) ?(?<period>[AP]M)? ?(Z|UTC|GMT)?(?<offset>[+-]\d\d(:?\d\d)?)?$/i;

/** Spreadsheets count days from 1899-12-30. This range covers the years 1982 to 2091. */
const SERIAL_DATE = /^[3-6]\d{4}(\.\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const DAY_SECONDS = 86_400;

function getMonthNumber(month: string): number {
  return Number(month) || MONTH_NAMES.findIndex(name => name.startsWith(month.toLowerCase())) + 1;
}

function extractDateText(text: string): string {
  return text.replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, '');
}

/** Returns the date part of `text` as `YYYY-MM-DD`, or null if it is not a date in `order`. */
export function readDate(text: string, order: DateOrder): string | null {
  const dateText = extractDateText(text);
  const parts = DATE_PATTERNS.find(pattern => pattern.test(dateText))?.exec(dateText)?.groups;
  if (!parts) return null;
  const { first = '', second = '', year = '' } = parts;
  const day = Number(parts.day ?? (order === 'dmy' ? first : second));
  const month = getMonthNumber(parts.month ?? (order === 'dmy' ? second : first));
  const fullYear = Number(year.padStart(4, '20'));
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  const exists = date.getUTCFullYear() === fullYear && date.getUTCMonth() === month - 1;
  return exists ? date.toISOString().slice(0, 10) : null;
}

function convertToDateText(cell: FilledCell): string {
  if (cell instanceof Date) {
    // A workbook stores a time as a fraction of a day, which can be a millisecond off.
    return new Date(Math.round(cell.getTime() / 1000) * 1000).toISOString();
  }
  const text = parseToken(cell);
  if (!SERIAL_DATE.test(text)) return text;
  return new Date(SERIAL_EPOCH_MS + Math.round(Number(text) * DAY_SECONDS) * 1000).toISOString();
}

/** Returns `YYYY-MM-DD`. A time of day is ignored. */
export function parseDate(cell: FilledCell, { dateOrder }: Notation): string {
  const text = convertToDateText(cell);
  const dayFirst = dateOrder === 'mdy' ? null : readDate(text, 'dmy');
  const monthFirst = dateOrder === 'dmy' ? null : readDate(text, 'mdy');
  if (dayFirst && monthFirst && dayFirst !== monthFirst) {
    // With dots, the day comes first unless the file or the operator says otherwise.
    if (DOTTED_DATE.test(extractDateText(text))) return dayFirst;
    throw new AmbiguousValueError(
      `could be ${dayFirst} or ${monthFirst}. Pass --date-order dmy or --date-order mdy`,
    );
  }
  const date = dayFirst ?? monthFirst;
  if (!date) throw new InvalidValueError('is not a date such as 2027-01-31');
  return date;
}

/** A time without an offset is in UTC, and a date without a time is its first instant. */
export function parseTimestamp(cell: FilledCell, notation: Notation): Date {
  const text = convertToDateText(cell);
  const { time = '00:00', period = '', offset = '' } = TIME_SUFFIX.exec(text)?.groups ?? {};
  const timestamp = new Date(`${parseDate(text, notation)} ${time} ${period} GMT${offset}`);
  if (Number.isNaN(timestamp.getTime())) throw new InvalidValueError('has an invalid time');
  return timestamp;
}

/** Keeps text such as `noon` as written. A workbook's time cell becomes `HH:MM`. */
export function parseTimeOfDay(cell: FilledCell): string | null {
  return cell instanceof Date ? convertToDateText(cell).slice(11, 16) : parseLabel(cell);
}
