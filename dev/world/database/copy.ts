import type { CatalogueTransaction } from '@nightpin/api/db/repositories/import/catalogueTransaction.repository';
import { type CopyRow, copyRows } from '@nightpin/api/db/repositories/import/copy.repository';
import type { Community } from '../community/generateCommunity';
import type { HotelRecord } from '../world.types';
import { HOTEL_COLUMNS, toDealRows, toHotelRow, toRoomRateRows } from './catalogueRows';

type Client = CatalogueTransaction['client'];

interface HotelLoad {
  hotels: Iterable<HotelRecord>;
  transformHotel: (hotel: HotelRecord) => HotelRecord;
  hasRoomRates: (hotel: HotelRecord) => boolean;
  onProgress: (copiedCount: number) => void;
}

const BATCH_SIZE = 200;

/** Copies the columns that occur in any of `rows`; a row that lacks one gets NULL. */
export async function copyRecords(client: Client, table: string, rows: object[]): Promise<void> {
  const columns = new Set<string>();
  for (const row of rows) for (const column in row) columns.add(column);
  if (rows.length > 0) {
    await copyRows(client, table, [...columns], splitIntoBatches(rows as CopyRow[]));
  }
}

function* splitIntoBatches(rows: Iterable<CopyRow>): Generator<CopyRow[]> {
  let batch: CopyRow[] = [];
  for (const row of rows) {
    batch.push(row);
    if (batch.length < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  yield batch;
}

/** Streams hotels into their table as they are generated, then copies their room rates and deals. */
export async function copyHotels(client: Client, load: HotelLoad): Promise<void> {
  const roomRateRows: CopyRow[] = [];
  const dealRows: CopyRow[] = [];

  function* generateHotelRows(): Generator<CopyRow> {
    let copiedCount = 0;
    for (const generated of load.hotels) {
      const hotel = load.transformHotel(generated);
      if (load.hasRoomRates(hotel)) roomRateRows.push(...toRoomRateRows(hotel));
      dealRows.push(...toDealRows(hotel));
      yield toHotelRow(hotel);
      load.onProgress(++copiedCount);
    }
  }

  await copyRows(client, 'hotels', HOTEL_COLUMNS, splitIntoBatches(generateHotelRows()));
  await copyRecords(client, 'roomRates', roomRateRows);
  await copyRecords(client, 'deals', dealRows);
}

export async function copyCommunity(client: Client, community: Community): Promise<void> {
  const itemRows = community.items.map(item => ({ title: '', ...item }));
  await copyRecords(client, 'users', community.members);
  await copyRecords(client, 'contentItems', itemRows);
  await copyRecords(client, 'reports', community.reports);
}
