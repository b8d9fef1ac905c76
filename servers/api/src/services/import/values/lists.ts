import type { Cell } from '../readers/reader.types';
import { isExportedArray, parseExportedArray } from './exportedArrays';
import { isFilled, parseText } from './text';
import type { FilledCell } from './value.types';
import { InvalidValueError } from './valueErrors';

const JSON_ARRAY = /^\[\s*(["{].*)?\]$/s;
/** A comma inside parentheses belongs to its item, as in `Pool (heated, indoor)`. */
const KEYWORD_SEPARATOR = /[;\n]|,(?![^(]{0,100}\))/;

function parseJsonArray(text: string): Cell[] {
  try {
    return JSON.parse(text);
  } catch {
    if (isExportedArray(text)) return parseExportedArray(text);
    throw new InvalidValueError('is not a valid JSON array');
  }
}

/** Reads an array, an array written as text, or items separated by `|`, else by `otherSeparator`. */
export function splitList(cell: FilledCell, otherSeparator?: RegExp): string[] {
  if (Array.isArray(cell)) return cell.filter(isFilled).map(parseText).filter(Boolean);
  const text = parseText(cell);
  if (JSON_ARRAY.test(text)) return splitList(parseJsonArray(text));
  if (isExportedArray(text)) return splitList(parseExportedArray(text));
  const separator = otherSeparator && !text.includes('|') ? otherSeparator : '|';
  return text
    .split(separator)
    .map(item => item.trim())
    .filter(item => item !== '');
}

/** Short names, which people also separate with commas, semicolons or line breaks. */
export function splitKeywords(cell: FilledCell): string[] {
  return splitList(cell, KEYWORD_SEPARATOR);
}

/** For a cell's few items, this is faster than a `Set`, which hashes each of them. */
export function removeDuplicates<Item>(items: Item[]): Item[] {
  return items.filter((item, index) => items.indexOf(item) === index);
}

export function parseList(cell: FilledCell): string[] {
  return removeDuplicates(splitList(cell));
}
