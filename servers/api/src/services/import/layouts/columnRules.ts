import { isFilled } from '../values/text';
import type { ColumnRule, CombinedColumns } from './layout.types';

/** Gathers several columns into one list or address. */
export function collectColumns(...columns: string[]): CombinedColumns {
  return { columns, combine: cells => (cells.some(isFilled) ? cells.filter(isFilled) : null) };
}

/** Takes the first of the columns that has a value in the record. */
export function coalesceColumns(...columns: string[]): CombinedColumns {
  return { columns, combine: cells => cells.find(isFilled) };
}

export function listRuleColumns(rule: ColumnRule): readonly string[] {
  return 'combine' in rule ? rule.columns : rule;
}
