import { findColumnIndex } from './columnLookup';
import type { ColumnMapping } from './columnMapping';
import type { Field, FieldSchema, FieldValues } from './fieldSchema';
import type { Cell, RecordSelector, SourceRecord } from './readers/reader.types';
import { isFilled } from './values/text';
import type { Notation } from './values/value.types';
import { AmbiguousValueError, InvalidValueError } from './values/valueErrors';

export type Warn = (reason: string) => void;

/** Throws `InvalidValueError` for a record that has to be skipped. */
export type RecordParser = (record: SourceRecord, warn: Warn) => FieldValues<FieldSchema>;

/** Returns a record's id as it is stored, or null if it is missing or invalid. */
export type IdParser = (record: SourceRecord) => string | null;

interface RecordParserOptions {
  schema: FieldSchema;
  mapping: ColumnMapping;
  notation: Notation;
  selector: RecordSelector | undefined;
}

const MAX_QUOTED_LENGTH = 60;

export function quoteCell(cell: Cell): string {
  const text = JSON.stringify(cell);
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

/** A file with none of the selector's columns has been filtered already. */
function createSelectorCheck(selector: RecordSelector, columns: string[]): (cells: Cell[]) => void {
  const conditions = Object.entries(selector)
    .map(([column, values]) => ({ column, values, index: findColumnIndex(columns, column) }))
    .filter(({ index }) => index >= 0);
  const description = conditions.map(({ column, values }) => `${column}=${values.join('|')}`);
  return cells => {
    const isSelected = conditions.some(({ index, values }) => values.includes(`${cells[index]}`));
    if (conditions.length > 0 && !isSelected) {
      throw new InvalidValueError(`does not have ${description.join(' or ')}`);
    }
  };
}

export function createIdParser(
  { schema, mapping, notation }: RecordParserOptions,
  idField = 'id',
): IdParser {
  return ({ cells }) => {
    const cell = mapping.sources.get(idField)?.readCell(cells);
    try {
      const id = isFilled(cell) ? schema[idField]?.parse(cell, notation, {}) : null;
      return typeof id === 'string' ? id : null;
    } catch (error) {
      if (error instanceof InvalidValueError) return null;
      throw error;
    }
  };
}

export function createRecordParser(options: RecordParserOptions): RecordParser {
  const { schema, mapping, notation, selector = {} } = options;
  const checkSelector = createSelectorCheck(selector, mapping.columns);
  const fields = Object.entries(schema);
  const emptyValues = Object.fromEntries(fields.map(([name, field]) => [name, field.emptyValue]));
  const mappedFields = fields.flatMap(([name, field]) => {
    const source = mapping.sources.get(name);
    return source ? { name, field, source } : [];
  });

  function parseCell(
    name: string,
    field: Field<unknown>,
    cell: Cell,
    row: object,
    warn: Warn,
  ): unknown {
    if (!isFilled(cell)) return null;
    try {
      return field.parse(cell, notation, row);
    } catch (error) {
      const reason = `${name} ${quoteCell(cell)} ${(error as Error).message}`;
      if (error instanceof AmbiguousValueError) throw new AmbiguousValueError(reason);
      if (!(error instanceof InvalidValueError)) throw error;
      if (!field.ignoresInvalidCell) throw new InvalidValueError(reason);
      warn(`${reason}; imported without it`);
      return null;
    }
  }

  return ({ cells, defect }, warn) => {
    if (defect) throw new InvalidValueError(defect);
    checkSelector(cells);
    const values = { ...emptyValues };
    for (const { name, field, source } of mappedFields) {
      const value =
        parseCell(name, field, source.readCell(cells), values, warn) ?? field.emptyValue;
      if (value === undefined) {
        throw new InvalidValueError(source.missingReason ?? `${name} is missing`);
      }
      values[name] = value;
    }
    return values;
  };
}
