import type { ColumnMapping } from './columnMapping';
import type { ImportOptions } from './import.types';
import type { SourceRecord, SourceTable } from './readers/reader.types';
import { readDate } from './values/dates';
import { removeCurrencyMark } from './values/money';
import { readNumber } from './values/numbers';
import {
  DATE_ORDERS,
  DECIMAL_SEPARATORS,
  type DecimalSeparator,
  type Notation,
} from './values/value.types';

interface Detector<Option> {
  addRecord: (record: SourceRecord) => void;
  /** The only option that some value requires; undefined if none or both are required. */
  getDetectedOption: () => Option | undefined;
  /** Some value has two readings, and no value has resolved them yet. */
  isUnresolved: () => boolean;
}

const DATE_FIELDS = ['validFrom', 'validTo', 'startsAt', 'endsAt'];
const AMOUNT_FIELDS = ['minRate', 'maxRate', 'nightlyRate', 'dealRate', 'perUsd'];
const COORDINATE_FIELDS = ['lat', 'lng'];
const MIN_SAMPLE_SIZE = 2_000;

function createDetector<Option>(
  mapping: ColumnMapping,
  fields: string[],
  [first, second]: readonly [Option, Option],
  read: (text: string, option: Option) => unknown,
): Detector<Option> {
  const sources = fields.flatMap(field => mapping.sources.get(field) ?? []);
  const requiredOptions = new Set<Option>();
  let hasAmbiguousValue = false;

  function addText(text: string): void {
    const [firstReading, secondReading] = [read(text, first), read(text, second)];
    if (firstReading === secondReading) return;
    if (firstReading === null) requiredOptions.add(second);
    else if (secondReading === null) requiredOptions.add(first);
    else hasAmbiguousValue = true;
  }

  return {
    addRecord({ cells }) {
      for (const cell of sources.map(source => source.readCell(cells))) {
        if (typeof cell === 'string') addText(cell.normalize('NFKC').trim());
      }
    },
    getDetectedOption: () => (requiredOptions.size === 1 ? [...requiredOptions][0] : undefined),
    isUnresolved: () => hasAmbiguousValue && requiredOptions.size === 0,
  };
}

function readAmount(text: string, separator: DecimalSeparator): number | null {
  return readNumber(removeCurrencyMark(text), separator);
}

/**
 * Learns how the file writes dates and amounts from its unambiguous values: `25/04/2027` settles
 * `03/04/2027`. It reads a sample, and continues while an ambiguous value is unresolved.
 */
export async function inferNotation(
  table: SourceTable,
  mapping: ColumnMapping,
  { dateOrder, decimalSeparator }: ImportOptions,
): Promise<Notation> {
  const dates = createDetector(mapping, DATE_FIELDS, DATE_ORDERS, readDate);
  const amounts = createDetector(mapping, AMOUNT_FIELDS, DECIMAL_SEPARATORS, readAmount);
  const coordinates = createDetector(mapping, COORDINATE_FIELDS, DECIMAL_SEPARATORS, readNumber);

  let recordCount = 0;
  for await (const records of table.readBatches()) {
    for (const record of records.filter(({ defect }) => !defect)) {
      for (const detector of [dates, amounts, coordinates]) detector.addRecord(record);
    }
    recordCount += records.length;
    const isUnresolved =
      (!dateOrder && dates.isUnresolved()) || (!decimalSeparator && amounts.isUnresolved());
    if (recordCount >= MIN_SAMPLE_SIZE && !isUnresolved) break;
  }

  return {
    dateOrder: dateOrder ?? dates.getDetectedOption(),
    decimalSeparator: decimalSeparator ?? amounts.getDetectedOption(),
    likelyDecimalSeparator: coordinates.getDetectedOption() ?? table.likelyDecimalSeparator,
  };
}
