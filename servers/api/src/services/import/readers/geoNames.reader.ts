import { createDelimitedTable } from './delimited.reader';
import type { SourceTable } from './reader.types';
import type { TextFile } from './textFile';

/** GeoNames' dumps have no header. These are the names that its readme gives the columns. */
const COLUMNS = [
  'geonameid',
  'name',
  'asciiname',
  'alternatenames',
  'latitude',
  'longitude',
  'feature class',
  'feature code',
  'country code',
  'cc2',
  'admin1 code',
  'admin2 code',
  'admin3 code',
  'admin4 code',
  'population',
  'elevation',
  'dem',
  'timezone',
  'modification date',
];

export function isGeoNamesDump(file: TextFile): boolean {
  return /^\d+(\t[^\t\n]*){17}\t\d{4}-\d\d-\d\d(\n|$)/.test(file.head);
}

export function readGeoNamesDump(file: TextFile): SourceTable {
  return createDelimitedTable(file, { delimiter: '\t', columns: COLUMNS, headerLineNumber: 0 });
}
