import { Readable } from 'node:stream';
import type { ExchangeRates, Interest, RateRange } from '@nightpin/core';
import type { Pool, PoolClient, QueryResultRow } from 'pg';
import {
  type CatalogueState,
  type HotelRatingRow,
  readCatalogueState,
  SELECT_HOTEL_RATINGS,
} from './catalogueChange.repository';
import { HOTEL_ROW_COLUMNS, type HotelRow } from './hotelRow';

export interface DealRow {
  id: string;
  hotelId: string;
  title: string;
  discountPct: number;
  dealRate: number;
  interests: Interest[];
  startsAtMs: number;
  endsAtMs: number;
}

type Batches<Row> = AsyncIterable<Row[]>;

/** Reads the searchable catalogue, one stream at a time. */
export interface CatalogueReader {
  readState: () => Promise<CatalogueState>;
  readExchangeRates: () => Promise<ExchangeRates>;
  countHotels: () => Promise<number>;
  /** In the order of their ids. */
  streamHotels: () => Batches<HotelRow>;
  streamRoomRates: (date: string) => Batches<{ hotelId: string; rooms: RateRange[] }>;
  streamRatings: () => Batches<HotelRatingRow>;
  /** Active deals that last into `date` or beyond; biggest discount first, then by id. */
  streamDeals: (date: string) => Batches<DealRow>;
}

export interface ReadOptions {
  batchSize: number;
  signal?: AbortSignal;
}

const SELECT_HOTELS = `
  select ${HOTEL_ROW_COLUMNS}
  from hotels
  left join cities on cities.id = hotels.city_id
  where not hotels.retired
  order by hotels.id`;

const SELECT_ROOM_RATES = `
  select hotel_id as "hotelId",
    json_agg(json_build_object('currency', currency, 'minRate', min, 'maxRate', max)) as rooms
  from (
    select hotel_id, currency, min(nightly_rate), max(nightly_rate)
    from room_rates
    where $1::date between valid_from and valid_to
    group by hotel_id, currency
  ) as ranges
  group by hotel_id`;

const SELECT_DEALS = `
  select id, hotel_id as "hotelId", title, discount_pct as "discountPct", deal_rate as "dealRate",
    to_json(interests) as interests,
    floor(extract(epoch from starts_at) * 1000)::float8 as "startsAtMs",
    floor(extract(epoch from ends_at) * 1000)::float8 as "endsAtMs"
  from deals
  where active and ends_at > $1::timestamp at time zone 'UTC'
  order by discount_pct desc, id`;

function createReader(client: PoolClient, { batchSize, signal }: ReadOptions): CatalogueReader {
  async function* fetchBatches(query: string, values: string[]): Batches<QueryResultRow> {
    await client.query(`declare catalogue_rows no scroll cursor for ${query}`, values);
    for (;;) {
      signal?.throwIfAborted();
      const { rows } = await client.query(`fetch ${batchSize} from catalogue_rows`);
      if (rows.length === 0) break;
      yield rows;
    }
    await client.query('close catalogue_rows');
  }

  // The stream reads ahead, so PostgreSQL prepares the next batch while this one is indexed.
  function streamRows<Row>(query: string, values: string[] = []): Batches<Row> {
    return Readable.from(fetchBatches(query, values), { highWaterMark: 2 });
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
    streamHotels: () => streamRows(SELECT_HOTELS),
    streamRoomRates: date => streamRows(SELECT_ROOM_RATES, [date]),
    streamRatings: () => streamRows(SELECT_HOTEL_RATINGS),
    streamDeals: date => streamRows(SELECT_DEALS, [date]),
  };
}

/** Runs `read` on one consistent view of the database, even while an import commits. */
export async function readCatalogue<Result>(
  pool: Pool,
  options: ReadOptions,
  read: (reader: CatalogueReader) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('begin isolation level repeatable read read only');
    return await read(createReader(client, options));
  } finally {
    // Closing the connection ends the transaction, whatever state it is in.
    client.release(true);
  }
}
