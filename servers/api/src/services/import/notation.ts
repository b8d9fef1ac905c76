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

interface Evidence<Option> {
  addRecord: (record: SourceRecord) => void;
  /** The only option that some value requires; undefined if none or both are required. */
  getVerdict: () => Option | undefined;
  /** Some value has two readings, and no value has settled them yet. */
  isUnsettled: () => boolean;
}

const DATE_FIELDS = ['validFrom', 'validTo', 'startsAt', 'endsAt'];
const AMOUNT_FIELDS = ['minRate', 'maxRate', 'nightlyRate', 'dealRate', 'perUsd'];
const COORDINATE_FIELDS = ['lat', 'lng'];
const MIN_SAMPLE_SIZE = 2_000;

function createEvidence<Option>(
  mapping: ColumnMapping,
  fields: string[],
  [first, second]: readonly [Option, Option],
  read: (text: string, option: Option) => unknown,
): Evidence<Option> {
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
    getVerdict: () => (requiredOptions.size === 1 ? [...requiredOptions][0] : undefined),
    isUnsettled: () => hasAmbiguousValue && requiredOptions.size === 0,
  };
}

function readAmount(text: string, separator: DecimalSeparator): number | null {
  return readNumber(removeCurrencyMark(text), separator);
}

/**
 * Learns how the file writes dates and amounts from its unambiguous values: `25/04/2027` settles
 * `03/04/2027`. It reads a sample, and continues while an ambiguous value is unsettled.
 */
export async function inferNotation(
  table: SourceTable,
  mapping: ColumnMapping,
  { dateOrder, decimalSeparator }: ImportOptions,
): Promise<Notation> {
  const dates = createEvidence(mapping, DATE_FIELDS, DATE_ORDERS, readDate);
  const amounts = createEvidence(mapping, AMOUNT_FIELDS, DECIMAL_SEPARATORS, readAmount);
  const coordinates = createEvidence(mapping, COORDINATE_FIELDS, DECIMAL_SEPARATORS, readNumber);

  let recordCount = 0;
  for await (const records of table.readBatches()) {
    for (const record of records.filter(({ defect }) => !defect)) {
      for (const evidence of [dates, amounts, coordinates]) evidence.addRecord(record);
    }
    recordCount += records.length;
    const isUnsettled =
      (!dateOrder && dates.isUnsettled()) || (!decimalSeparator && amounts.isUnsettled());
    if (recordCount >= MIN_SAMPLE_SIZE && !isUnsettled) break;
  }

  return {
    dateOrder: dateOrder ?? dates.getVerdict(),
    decimalSeparator: decimalSeparator ?? amounts.getVerdict(),
    likelyDecimalSeparator: coordinates.getVerdict() ?? table.likelyDecimalSeparator,
  };
}
