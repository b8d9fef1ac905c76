import {
  type CommunityRating,
  type ExternalRating,
  getRatingScore,
  type Position,
  type StoredRates,
} from '@nightpin/core';
import type { HotelRecord } from '../hotelRecord';
import { findFirstIndex } from './binarySearch';
import { CityTable } from './cityTable';
import { Dictionary } from './dictionary';
import { createHotelColumns, type HotelColumns, reorderColumns } from './hotelColumns';
import { TextBuffer } from './textBuffer';
import { forEachRowRange } from './timeSlicing';

// Separates a hotel's photo key, which cannot contain it, from its name.
const TEXT_SEPARATOR = '/';
const UNKNOWN_COUNT = -1;

function toNullable(value: number): number | null {
  return Number.isNaN(value) ? null : value;
}

/**
 * Every searchable hotel, in typed arrays: a million objects would take several times the memory
 * and lengthen each garbage collection. Getters that return a number give NaN for an unknown one.
 */
export class HotelTable {
  readonly rowCount: number;
  readonly currencies = new Dictionary<string>();
  readonly cities = new CityTable();
  private readonly externalSources = new Dictionary<Pick<ExternalRating, 'source' | 'scale'>>();
  private readonly texts = new TextBuffer();
  private readonly columns: HotelColumns;
  private readonly rowsInIdOrder: Uint32Array;
  private appendedCount = 0;

  constructor(rowCount: number) {
    this.rowCount = rowCount;
    this.columns = createHotelColumns(rowCount);
    this.rowsInIdOrder = new Uint32Array(rowCount);
  }

  /** Records must be appended in the order of their ids, after their cities. */
  appendRecord(record: HotelRecord): void {
    const { columns } = this;
    const { cityId, externalRating } = record;
    const row = this.appendedCount++;
    this.rowsInIdOrder[row] = row;
    columns.id[row] = Number(record.id);
    columns.lat[row] = record.lat;
    columns.lng[row] = record.lng;
    columns.stars[row] = record.stars ?? 0;
    columns.textOffset[row] = this.texts.appendText(
      (record.photoKey ?? '') + TEXT_SEPARATOR + record.name,
    );
    columns.cityCode[row] = this.cities.findCode(cityId);
    if (externalRating) {
      const sourceKey = `${externalRating.scale} ${externalRating.source}`;
      columns.externalSourceCode[row] = this.externalSources.encode(sourceKey, externalRating);
      columns.externalScore[row] = externalRating.score;
      columns.externalCount[row] = externalRating.count ?? UNKNOWN_COUNT;
    }
    this.writeRates(row, record);
    this.writeRating(row, record);
  }

  writeRates(row: number, { currency, minRate, maxRate }: StoredRates): void {
    const { columns } = this;
    columns.currencyCode[row] = currency === null ? 0 : this.currencies.encode(currency, currency);
    columns.minRate[row] = minRate ?? NaN;
    columns.maxRate[row] = maxRate ?? NaN;
  }

  writeRating(row: number, { avgRating, ratingCount }: CommunityRating): void {
    const { columns } = this;
    const externalRating = this.readExternalRating(row);
    columns.avgRatingTenths[row] = Math.round((avgRating ?? 0) * 10);
    columns.ratingCount[row] = ratingCount;
    columns.ratingScore[row] = getRatingScore({ avgRating, ratingCount, externalRating }) ?? NaN;
  }

  /** Moves row `sourceRows[row]` to `row`. Call it once, after the last `appendRecord`. */
  async reorderRows(sourceRows: Uint32Array): Promise<void> {
    await reorderColumns(this.columns, sourceRows);
    await forEachRowRange(this.rowCount, (start, end) => {
      for (let row = start; row < end; row++) this.rowsInIdOrder[sourceRows[row] ?? 0] = row;
    });
  }

  findRow(id: number): number | undefined {
    const rows = this.rowsInIdOrder;
    const row = rows[findFirstIndex(rows.length, index => this.getId(rows[index] ?? 0) >= id)];
    return row !== undefined && this.getId(row) === id ? row : undefined;
  }

  getId(row: number): number {
    return this.columns.id[row] ?? NaN;
  }

  getLat(row: number): number {
    return this.columns.lat[row] ?? NaN;
  }

  getLng(row: number): number {
    return this.columns.lng[row] ?? NaN;
  }

  getPosition(row: number): Position {
    return { lat: this.getLat(row), lng: this.getLng(row) };
  }

  getStars(row: number): number | null {
    return this.columns.stars[row] || null;
  }

  getCityCode(row: number): number {
    return this.columns.cityCode[row] ?? 0;
  }

  getCurrencyCode(row: number): number {
    return this.columns.currencyCode[row] ?? 0;
  }

  getMinRate(row: number): number {
    return this.columns.minRate[row] ?? NaN;
  }

  getMaxRate(row: number): number {
    return this.columns.maxRate[row] ?? NaN;
  }

  getRatingScore(row: number): number {
    return this.columns.ratingScore[row] ?? NaN;
  }

  readRates(row: number): StoredRates {
    return {
      currency: this.currencies.decode(this.getCurrencyCode(row)),
      minRate: toNullable(this.getMinRate(row)),
      maxRate: toNullable(this.getMaxRate(row)),
    };
  }

  readRecord(row: number): HotelRecord {
    const { columns } = this;
    const text = this.texts.readText(columns.textOffset[row] ?? 0);
    const separatorIndex = text.indexOf(TEXT_SEPARATOR);
    const city = this.cities.readCity(this.getCityCode(row));
    const { currency, minRate, maxRate } = this.readRates(row);
    const avgRatingTenths = columns.avgRatingTenths[row];
    return {
      id: String(this.getId(row)),
      name: text.slice(separatorIndex + 1),
      lat: this.getLat(row),
      lng: this.getLng(row),
      cityId: city.id,
      cityName: city.name,
      stars: this.getStars(row),
      currency,
      minRate,
      maxRate,
      photoKey: text.slice(0, separatorIndex) || null,
      avgRating: avgRatingTenths ? avgRatingTenths / 10 : null,
      ratingCount: columns.ratingCount[row] ?? 0,
      externalRating: this.readExternalRating(row),
    };
  }

  private readExternalRating(row: number): ExternalRating | null {
    const { columns } = this;
    const origin = this.externalSources.decode(columns.externalSourceCode[row]);
    if (origin === null) return null;
    const count = columns.externalCount[row] ?? UNKNOWN_COUNT;
    return {
      score: columns.externalScore[row] ?? NaN,
      scale: origin.scale,
      count: count === UNKNOWN_COUNT ? null : count,
      source: origin.source,
    };
  }
}
