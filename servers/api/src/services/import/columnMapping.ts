import { OperatorError } from '../../operatorError';
import { createColumnsError, findColumnIndex, hasColumn } from './columnLookup';
import type { FieldSchema } from './fieldSchema';
import type { ColumnOverride, ImportOptions } from './import.types';
import { collectColumns, listRuleColumns } from './layouts/columnRules';
import type { ColumnRule, Layout } from './layouts/layout.types';
import type { Cell } from './readers/reader.types';
import { splitPosition } from './values/position';
import { isFilled } from './values/text';

interface FieldSource {
  /** Empty when the value comes from an option or from the layout. */
  columns: string[];
  readCell: (cells: Cell[]) => Cell;
  /** Why a record is skipped when `readCell` finds nothing, if not just an empty cell. */
  missingReason?: string;
}

/** A layout and the operator's options, applied to the columns of one file. */
export interface ColumnMapping {
  columns: string[];
  sources: Map<string, FieldSource>;
}

const AXES = ['lat', 'lng'] as const;
const POSITION_ADVICE =
  'The file has no column for the position. Pass --map lat=Column --map lng=Column, or --map position=Column if one column holds both.';
const MISSING_FIELD_ADVICE: Record<string, string> = {
  lat: POSITION_ADVICE,
  lng: POSITION_ADVICE,
  currency: 'The file has rates but no currency. Pass --currency CODE or --map currency=Column.',
};

/** `position` stands for `lat` and `lng` in one column. */
export function listMappableFields(schema: FieldSchema): string[] {
  return 'lat' in schema ? [...Object.keys(schema), 'position'] : Object.keys(schema);
}

/** Stops the import, with advice for each field, unless the file provides all of `fields`. */
export function requireFields({ columns, sources }: ColumnMapping, fields: string[]): void {
  const advice = fields
    .filter(field => !sources.has(field))
    .map(
      field =>
        MISSING_FIELD_ADVICE[field] ??
        `The file has no column for ${field}. Pass --map ${field}=Column.`,
    );
  if (advice.length > 0) throw createColumnsError([...new Set(advice)].join('\n'), columns);
}

/** Only these are written, so that a column which the file lacks erases nothing. */
export function filterMappedFields(mapping: ColumnMapping, fields: string[]): string[] {
  return fields.filter(field => mapping.sources.has(field));
}

function convertOverrides(
  overrides: ColumnOverride[],
  fields: string[],
  columns: string[],
): Record<string, ColumnRule> {
  const rules: Record<string, ColumnRule> = {};
  for (const [field, column] of overrides) {
    if (!fields.includes(field)) {
      throw new OperatorError(
        `--map: "${field}" is not a field. Use one of: ${fields.join(', ')}.`,
      );
    }
    if (column && !hasColumn(columns, column)) {
      throw createColumnsError(`--map ${field}: the file has no column "${column}".`, columns);
    }
    const names = overrides.flatMap(([other, name]) => (other === field && name ? name : []));
    rules[field] = names.length > 1 ? collectColumns(...names) : names;
  }
  return rules.position ? { lat: [], lng: [], ...rules } : rules;
}

function bindRule(rule: ColumnRule, columns: string[]): FieldSource | null {
  const indexes = listRuleColumns(rule).map(name => findColumnIndex(columns, name));
  const names = [...new Set(indexes.flatMap(index => columns[index] ?? []))];
  const firstIndex = indexes.find(index => index >= 0);
  if (firstIndex === undefined) return null;
  return 'combine' in rule
    ? { columns: names, readCell: cells => rule.combine(indexes.map(index => cells[index])) }
    : { columns: names.slice(0, 1), readCell: cells => cells[firstIndex] };
}

function addDefault(source: FieldSource | undefined, defaultCell: Cell): FieldSource {
  return {
    columns: source?.columns ?? [],
    readCell(cells) {
      const cell = source?.readCell(cells);
      return isFilled(cell) ? cell : defaultCell;
    },
  };
}

function selectAxis(position: FieldSource, axis: (typeof AXES)[number]): FieldSource {
  return {
    ...position,
    readCell: cells => splitPosition(position.readCell(cells))?.[axis],
    missingReason: 'position is not a latitude and a longitude',
  };
}

export function mapColumns(
  columns: string[],
  schema: FieldSchema,
  layout: Layout,
  { map = [], currency, ratingScale }: ImportOptions,
): ColumnMapping {
  const fields = listMappableFields(schema);
  const rules = { ...layout.fields, ...convertOverrides(map, fields, columns) };
  const defaults: Record<string, Cell> = {
    ...layout.defaults,
    currency,
    ratingScale: ratingScale ?? layout.defaults?.ratingScale,
  };

  const sources = new Map<string, FieldSource>();
  for (const field of Object.keys(schema)) {
    const source = bindRule(rules[field] ?? [], columns);
    if (source) sources.set(field, source);
    if (isFilled(defaults[field])) {
      sources.set(field, addDefault(sources.get(field), defaults[field]));
    }
  }
  const position = bindRule(rules.position ?? [], columns);
  if (position && !AXES.some(axis => sources.has(axis))) {
    for (const axis of AXES) sources.set(axis, selectAxis(position, axis));
  }

  const mapping = { columns, sources };
  requireFields(
    mapping,
    Object.keys(schema).filter(field => schema[field]?.emptyValue === undefined),
  );
  return mapping;
}
