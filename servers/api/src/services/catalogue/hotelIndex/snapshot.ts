import {
  DISPLAY_CURRENCIES,
  type DisplayCurrency,
  type ExchangeRates,
  resolveRates,
  summarizeRatings,
} from '@nightpin/core';
import type { CataloguePhotoFetcher } from '../../../adapters/cataloguePhotos/cataloguePhotoFetcher.types';
import type {
  CatalogueState,
  HotelRatingRow,
} from '../../../db/repositories/catalogue/catalogueChange.repository';
import type { CatalogueReader } from '../../../db/repositories/catalogue/catalogueReader.repository';
import { toHotelRecord } from '../hotelRecord';
import { buildCityIndex, type CityIndex } from './cityIndex';
import { buildDealIndex, type DealIndex } from './dealIndex';
import { HotelTable } from './hotelTable';
import { PriceIndex } from './priceIndex';
import { buildQuadtree, type Quadtree, raiseRatingScoreBounds } from './quadtree';
import { forEachInSlices } from './timeSlicing';

/** One version of the catalogue with the rates of one date. Only its ratings change afterwards. */
export interface CatalogueSnapshot {
  /** The state of the database that the snapshot is up to date with. */
  state: CatalogueState;
  readonly rateDate: string;
  readonly exchangeRates: ExchangeRates;
  readonly table: HotelTable;
  readonly tree: Quadtree;
  readonly prices: Record<DisplayCurrency, PriceIndex>;
  readonly cities: CityIndex;
  readonly deals: DealIndex;
}

const NO_RATING = summarizeRatings([]);

async function loadTable(
  reader: CatalogueReader,
  rateDate: string,
  exchangeRates: ExchangeRates,
  photoFetcher: CataloguePhotoFetcher,
): Promise<HotelTable> {
  const table = new HotelTable(await reader.countHotels());
  for await (const batch of reader.streamCities()) {
    for (const city of batch) table.cities.appendCity(city);
  }
  for await (const batch of reader.streamHotels(photoFetcher.isAllowed)) {
    for (const hotel of batch) table.appendRecord(toHotelRecord(hotel, NO_RATING));
  }
  for await (const batch of reader.streamRoomRates(rateDate)) {
    for (const { hotelId, rooms } of batch) {
      const row = table.findRow(hotelId);
      if (row === undefined) continue;
      table.writeRates(row, resolveRates(table.readRates(row), rooms, exchangeRates));
    }
  }
  for await (const batch of reader.streamRatings()) {
    for (const { hotelId, breakdown } of batch) {
      const row = table.findRow(hotelId);
      if (row !== undefined) table.writeRating(row, summarizeRatings(breakdown));
    }
  }
  return table;
}

export async function loadSnapshot(
  reader: CatalogueReader,
  rateDate: string,
  photoFetcher: CataloguePhotoFetcher,
): Promise<CatalogueSnapshot> {
  const state = await reader.readState();
  const exchangeRates = await reader.readExchangeRates();
  const table = await loadTable(reader, rateDate, exchangeRates, photoFetcher);
  const tree = await buildQuadtree(table);
  const deals = await buildDealIndex(reader.streamDeals(rateDate), table);
  const prices = {} as Record<DisplayCurrency, PriceIndex>;
  for (const currency of DISPLAY_CURRENCIES) {
    prices[currency] = await PriceIndex.build({ table, tree, exchangeRates }, currency);
  }
  const cities = await buildCityIndex(table, prices);
  return { state, rateDate, exchangeRates, table, tree, prices, cities, deals };
}

export function applyRatingChanges(
  { table, tree }: CatalogueSnapshot,
  changes: HotelRatingRow[],
): Promise<void> {
  return forEachInSlices(changes, ({ hotelId, breakdown }) => {
    const row = table.findRow(hotelId);
    if (row === undefined) return;
    table.writeRating(row, summarizeRatings(breakdown));
    raiseRatingScoreBounds(tree.roots, row, table.getRatingScore(row));
  });
}
