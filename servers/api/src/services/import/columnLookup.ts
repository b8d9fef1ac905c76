import { OperatorError } from '../../operatorError';
import { foldName } from './values/text';

const MAX_LISTED_COLUMNS = 60;

export function formatColumns(columns: string[]): string {
  const names = columns.filter(Boolean);
  const listedNames = names.slice(0, MAX_LISTED_COLUMNS).map(name => JSON.stringify(name));
  const unlistedCount = names.length - listedNames.length;
  if (unlistedCount > 0) listedNames.push(`and ${unlistedCount} more`);
  return listedNames.join(', ') || 'none';
}

/** An error that shows the file's columns, from which the operator can write the right option. */
export function createColumnsError(message: string, columns: string[]): OperatorError {
  return new OperatorError(`${message}\nColumns found: ${formatColumns(columns)}`);
}

export function hasColumn(columns: string[], name: string): boolean {
  return columns.some(column => foldName(column) === foldName(name));
}

/** Returns -1 if the column is missing. The exact spelling wins over other cases and spacings. */
export function findColumnIndex(columns: string[], name: string): number {
  const isMatch = columns.includes(name)
    ? (column: string): boolean => column === name
    : (column: string): boolean => column !== '' && foldName(column) === foldName(name);
  const index = columns.findIndex(isMatch);
  if (index !== columns.findLastIndex(isMatch)) {
    throw createColumnsError(`Several columns are named "${name}". Rename all but one.`, columns);
  }
  return index;
}
