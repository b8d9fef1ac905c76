import type { CellParser } from './values/value.types';

export interface Field<Value> {
  parse: CellParser<Value>;
  /** The value of an empty cell. A field without one is required. */
  emptyValue?: Value;
  /** An invalid cell counts as empty, with a warning. Otherwise it skips the row. */
  ignoresInvalidCell?: boolean;
}

/** Fields are parsed in order, so `currency` precedes the amounts. */
export type FieldSchema = Readonly<Record<string, Field<unknown>>>;

export type FieldValues<Schema extends FieldSchema> = {
  [Name in keyof Schema]: Schema[Name] extends Field<infer Value> ? Value : never;
};

export const Field = {
  Required: <Value>(parse: CellParser<Value>): Field<Value> => ({ parse }),

  Optional: <Value>(parse: CellParser<Value>): Field<Value | null> => ({
    parse,
    emptyValue: null,
    ignoresInvalidCell: true,
  }),

  List: <Item>(parse: CellParser<Item[]>): Field<Item[]> => ({
    parse,
    emptyValue: [],
    ignoresInvalidCell: true,
  }),

  /** May be empty, but ignoring an invalid cell would change what the row means. */
  Strict: <Value>(parse: CellParser<Value>, emptyValue: Value): Field<Value> => ({
    parse,
    emptyValue,
  }),
};
