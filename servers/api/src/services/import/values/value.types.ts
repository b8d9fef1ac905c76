import type { Cell } from '../readers/reader.types';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

/** How a file writes dates and numbers. A property is unset when nothing settles it. */
export interface Notation {
  dateOrder?: DateOrder;
  /** Given by the operator, or shown by the file's amounts. */
  decimalSeparator?: DecimalSeparator;
  /** Suggested by the file's coordinates or format, which its amounts need not follow. */
  likelyDecimalSeparator?: DecimalSeparator;
}

export type FilledCell = NonNullable<Cell>;

/** Returns null for a cell that means "none". `row` holds the fields parsed before this one. */
export type CellParser<Value> = (
  cell: FilledCell,
  notation: Notation,
  row: { currency?: string | null },
) => Value | null;
