import { stripVTControlCharacters } from 'node:util';
import type { Cell } from '../readers/reader.types';
import type { FilledCell } from './value.types';
import { InvalidValueError } from './valueErrors';

const MAX_CELL_LENGTH = 32_767;
const MAX_LABEL_LENGTH = 300;

/** What databases and people write for "no value". `NA` is absent: it is Namibia's code. */
const EMPTY_CELL = /^(null|n\/a|\\N|[-–—])?$/i;
const MAX_EMPTY_CELL_LENGTH = 'null'.length;
/** Matches unless the text is single-spaced Latin, which is already in normal form. */
const NEEDS_CLEANING = /[^ -~¡-ſ]| {2}/;
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;
const WHOLE_FLOAT = /^\d+\.0$/;

export function isFilled(cell: Cell): cell is FilledCell {
  if (typeof cell !== 'string') return cell !== null && cell !== undefined;
  const text = cell.trim();
  return text.length > MAX_EMPTY_CELL_LENGTH || !EMPTY_CELL.test(text);
}

function cleanText(text: string): string {
  return stripVTControlCharacters(text)
    .normalize('NFC')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/[^\P{Cc}\n]/gu, '')
    .replace(/ ?\n ?/g, '\n');
}

function checkLength(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  throw new InvalidValueError(`exceeds the limit of ${maxLength.toLocaleString('en')} characters`);
}

/** Keeps line breaks. Removes control characters and composes accents. */
export function parseText(cell: FilledCell): string {
  if (typeof cell === 'object') throw new InvalidValueError('is not text or a number');
  const text = checkLength(String(cell), MAX_CELL_LENGTH);
  return (NEEDS_CLEANING.test(text) ? cleanText(text) : text).trim();
}

/** A name or another short text, on one line. */
export function parseLabel(cell: FilledCell): string | null {
  const text = checkLength(parseText(cell), MAX_LABEL_LENGTH);
  return (text.includes('\n') ? text.replace(/\n+/g, ' ') : text) || null;
}

/** Joins the lines of one cell, or the cells of several columns, with commas. */
export function parseAddress(cell: FilledCell): string {
  const parts = Array.isArray(cell) ? cell.filter(isFilled) : [cell];
  return parts.map(part => parseText(part).replace(/,?\n+/g, ', ')).join(', ');
}

export function parseId(cell: FilledCell): string | null {
  if (typeof cell === 'number' && Math.abs(cell) > Number.MAX_SAFE_INTEGER) {
    throw new InvalidValueError('has too many digits for a number; write it as text');
  }
  const id = parseLabel(cell) ?? '';
  if (ROUNDED_NUMBER.test(id)) {
    throw new InvalidValueError('was rounded by a spreadsheet; format its column as text');
  }
  // A data frame writes 12 as 12.0 if the column has an empty cell.
  return (WHOLE_FLOAT.test(id) ? id.slice(0, -2) : id) || null;
}

/** Text for a parser to match, with full-width forms and no-break spaces made plain. */
export function parseToken(cell: FilledCell): string {
  return parseText(cell).normalize('NFKC');
}

/** Reduces a name to its letters and digits, so that case, accents and spacing do not matter. */
export function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}@]/gu, '');
}

/** Keeps the first of several numbers, since the app dials the result. */
export function parsePhone(cell: FilledCell): string | null {
  return parseLabel(parseText(cell).replace(/[,;|\n].*/s, ''));
}
