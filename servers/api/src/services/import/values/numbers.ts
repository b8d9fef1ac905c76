import { parseToken } from './text';
import type { DecimalSeparator, FilledCell } from './value.types';
import { InvalidValueError } from './valueErrors';

const WHOLE_NUMBER = /^\d{1,15}$/;
/** Thousands are grouped in threes, or in the Indian way (`1,50,000`). */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[+-]?(?=\.?\d)(\d*|[1-9]\d{0,2}([, '’]\d{2,3})*[, '’]\d{3})(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(?=,?\d)(\d*|[1-9]\d{0,2}([. '’]\d{3})+)(,\d*)?(e[+-]?\d+)?$/i,
};

const STAR_SYMBOLS = /^([★⭐*]\ufe0f? ?){1,5}☆*$/;

/** Returns null if `text` is not a number when written with `separator`. */
export function readNumber(text: string, separator: DecimalSeparator): number | null {
  if (WHOLE_NUMBER.test(text)) return Number(text);
  const signedText = text.replace(/^[−–]/, '-');
  if (!NUMBER_PATTERNS[separator].test(signedText)) return null;
  const value = Number(signedText.replace(/[., '’]/g, mark => (mark === separator ? '.' : '')));
  return Number.isFinite(value) ? value : null;
}

/** A number too small to have thousands, so that a comma and a point both start its decimals. */
export function parseDecimal(cell: FilledCell): number {
  if (typeof cell === 'number') return cell;
  if (typeof cell === 'string' && /^-?\d+(\.\d+)?$/.test(cell)) return Number(cell);
  const text = parseToken(cell);
  const value = readNumber(text, text.includes(',') ? ',' : '.');
  if (value === null) throw new InvalidValueError('is not a number');
  return value;
}

/** Feeds write 0 for "not rated". */
export function parseScore(cell: FilledCell): number | null {
  const score = parseDecimal(cell);
  if (score < 0 || score > 100) throw new InvalidValueError('is not between 0 and 100');
  return score || null;
}

/** A whole number, so that `1,234` and `1.234` both have thousands. */
export function parseCount(cell: FilledCell): number {
  const text = parseToken(cell);
  const count = readNumber(text, /\.\d{3}$|,\d{1,2}$/.test(text) ? ',' : '.');
  if (count === null || !Number.isInteger(count) || count < 0 || count >= 2 ** 31) {
    throw new InvalidValueError('is not a count');
  }
  return count;
}

/** Reads `3`, `3.5`, `3 étoiles`, `4S`, `4/5` and `★★★`. Half stars round down, and 0 is unrated. */
export function parseStars(cell: FilledCell): number | null {
  const text = parseToken(cell);
  if (STAR_SYMBOLS.test(text)) return text.replace(/[^★⭐*]/g, '').length;
  const stars = parseDecimal(text.replace(/(?<=\d)(\D+| ?\/ ?5)$/, ''));
  if (stars < 0 || stars >= 6) throw new InvalidValueError('is not between 1 and 5 stars');
  return Math.floor(stars) || null;
}

export function parseDiscountPercent(cell: FilledCell): number {
  // A workbook stores a cell that shows 20% as the number 0.2.
  const isFraction = typeof cell === 'number' && cell < 1;
  const percent = isFraction
    ? Number((cell * 100).toFixed(6))
    : parseDecimal(parseToken(cell).replace(/ ?%$/, ''));
  if (!Number.isInteger(percent) || percent < 1 || percent > 90) {
    throw new InvalidValueError('is not a whole percentage from 1 to 90');
  }
  return percent;
}
