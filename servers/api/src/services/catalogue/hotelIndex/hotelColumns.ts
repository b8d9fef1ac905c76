import { forEachRowRange, ROWS_PER_RANGE } from './timeSlicing';

const COLUMN_TYPES = {
  id: Float64Array,
  lat: Float64Array,
  lng: Float64Array,
  stars: Uint8Array,
  textOffset: Uint32Array,
  cityCode: Uint32Array,
  currencyCode: Uint16Array,
  minRate: Float64Array,
  maxRate: Float64Array,
  avgRatingTenths: Uint8Array,
  ratingCount: Uint32Array,
  externalSourceCode: Uint32Array,
  externalScore: Float64Array,
  externalCount: Int32Array,
  ratingScore: Float64Array,
};

/** An unknown value is NaN in a `Float64Array`, -1 in an `Int32Array` and 0 in the others. */
export type HotelColumns = {
  [Name in keyof typeof COLUMN_TYPES]: InstanceType<(typeof COLUMN_TYPES)[Name]>;
};

export function createHotelColumns(rowCount: number): HotelColumns {
  const entries = Object.entries(COLUMN_TYPES).map(([name, Type]) => [name, new Type(rowCount)]);
  return Object.fromEntries(entries) as HotelColumns;
}

/** Moves the values of row `sourceRows[row]` to `row`, in every column. */
export async function reorderColumns(
  columns: HotelColumns,
  sourceRows: Uint32Array,
): Promise<void> {
  const original = new Float64Array(sourceRows.length);
  // V8 does not optimize a loop that stores into columns of several types.
  const values = new Float64Array(ROWS_PER_RANGE);
  for (const column of Object.values(columns)) {
    original.set(column);
    await forEachRowRange(sourceRows.length, (start, end) => {
      for (let row = start; row < end; row++) {
        values[row - start] = original[sourceRows[row] ?? 0] ?? 0;
      }
      column.set(values.subarray(0, end - start), start);
    });
  }
}
