import { setImmediate } from 'node:timers/promises';
import type { ExchangeRates } from '@nightpin/core';
import type { Pool, PoolClient } from 'pg';
import { type FieldReader, streamQuery } from '../../binaryCopy';
import {
  type CatalogueState,
  type HotelRatingRow,
  readCatalogueState,
  readHotelRatingRow,
  SELECT_HOTEL_RATINGS,
} from './catalogueChange.repository';
import {
  type CityNameRow,
  type HotelRow,
  readCityNameRow,
  readHotelRow,
  SELECT_CITY_NAMES,
  SELECT_HOTELS,
} from './hotelRow';
import {
  type DealRow,
  readDealRow,
  readRoomRatesRow,
  type RoomRatesRow,
  selectDeals,
  selectRoomRates,
} from './offerRows';

type Batches<Row> = AsyncIterable<Row[]>;

/** Reads the searchable catalogue, one stream at a time. */
export interface CatalogueReader {
  readState: () => Promise<CatalogueState>;
  readExchangeRates: () => Promise<ExchangeRates>;
  countHotels: () => Promise<number>;
  /** In the order of their ids. */
  streamCities: () => Batches<CityNameRow>;
  /** In the order of their ids. */
  streamHotels: (isPhotoAllowed: (url: string) => boolean) => Batches<HotelRow>;
  streamRoomRates: (date: string) => Batches<RoomRatesRow>;
  streamRatings: () => Batches<HotelRatingRow>;
  /** Active deals that last into `date` or beyond; biggest discount first, then by id. */
  streamDeals: (date: string) => Batches<DealRow>;
}

function createReader(client: PoolClient, signal?: AbortSignal): CatalogueReader {
  async function* streamRows<Row>(
    query: string,
    readRow: (fields: FieldReader) => Row,
  ): Batches<Row> {
    for await (const rows of streamQuery(client, query, readRow)) {
      yield rows;
      // Lets requests be served between batches, however fast they arrive.
      await setImmediate();
      signal?.throwIfAborted();
    }
  }

  return {
    readState: () => readCatalogueState(client),
    async readExchangeRates() {
      const text = 'select currency, per_usd from exchange_rates';
      return new Map((await client.query<[string, number]>({ text, rowMode: 'array' })).rows);
    },
    async countHotels() {
      const text = 'select count(*) from hotels where not retired';
      return Number((await client.query<{ count: string }>(text)).rows[0]?.count);
    },
    streamCities: () => streamRows(SELECT_CITY_NAMES, readCityNameRow),
    streamHotels: isPhotoAllowed =>
      streamRows(SELECT_HOTELS, fields => readHotelRow(fields, isPhotoAllowed)),
    streamRoomRates: date => streamRows(selectRoomRates(date), readRoomRatesRow),
    streamRatings: () => streamRows(SELECT_HOTEL_RATINGS, readHotelRatingRow),
    streamDeals: date => streamRows(selectDeals(date), readDealRow),
  };
}

/** Runs `read` on one consistent view of the database, even while an import commits. */
export async function readCatalogue<Result>(
  pool: Pool,
  read: (reader: CatalogueReader) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('begin isolation level repeatable read read only');
    return await read(createReader(client, signal));
  } finally {
    // Closing the connection ends the transaction, whatever state it is in.
    client.release(true);
  }
}
