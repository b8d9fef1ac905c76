import {
  createBBoxAroundCircle,
  DEAL_RADIUS_METRES,
  getDistanceMetres,
  type Interest,
  type Position,
  splitAtAntimeridian,
} from '@nightpin/core';
import KDBush from 'kdbush';
import type { DealRow } from '../../../db/repositories/catalogue/offerRows';
import { findFirstIndex } from './binarySearch';
import { DealTable, type IndexedDeal } from './dealTable';
import { groupIndexes } from './groupIndexes';
import type { HotelTable } from './hotelTable';
import { forEachRowRange } from './timeSlicing';

/** A position in the order of deals: biggest discount first, then by id. */
export type DealRank = Pick<IndexedDeal, 'discountPct' | 'id'>;

interface DealRange {
  nowMs: number;
  after: DealRank | null;
  limit: number;
}

export interface DealIndex {
  findBestDeal: (row: number, nowMs: number) => IndexedDeal | undefined;
  listNear: (position: Position, range: DealRange) => IndexedDeal[];
  listByInterests: (interests: Interest[], range: DealRange) => IndexedDeal[];
}

function isRankedAfter(deal: DealRank, rank: DealRank): boolean {
  return deal.discountPct === rank.discountPct
    ? deal.id > rank.id
    : deal.discountPct < rank.discountPct;
}

/** Replies give `dealRate` in the hotel's currency, so a deal in another one cannot be listed. */
function hasForeignCurrency({ currency }: DealRow, hotelCurrency: string | null): boolean {
  return currency !== null && hotelCurrency !== null && currency !== hotelCurrency;
}

async function loadDeals(batches: AsyncIterable<DealRow[]>, table: HotelTable): Promise<DealTable> {
  const deals = new DealTable();
  for await (const batch of batches) {
    for (const deal of batch) {
      const row = table.findRow(deal.hotelId);
      if (row === undefined || hasForeignCurrency(deal, table.readRates(row).currency)) continue;
      deals.appendDeal(deal, row);
    }
  }
  return deals;
}

/** `batches` must be in the order of `DealRank`. Deals of hotels not in `table` are left out. */
export async function buildDealIndex(
  batches: AsyncIterable<DealRow[]>,
  table: HotelTable,
): Promise<DealIndex> {
  const deals = await loadDeals(batches, table);
  const listIndexesOfRow = await groupIndexes(deals.dealCount, table.rowCount, index =>
    deals.getRow(index),
  );
  const positions = new KDBush(deals.dealCount);
  await forEachRowRange(deals.dealCount, (start, end) => {
    for (let index = start; index < end; index++) {
      const { lat, lng } = table.getPosition(deals.getRow(index));
      positions.add(lng, lat);
    }
  });
  positions.finish();

  function findStartIndex(after: DealRank | null): number {
    if (!after) return 0;
    return findFirstIndex(deals.dealCount, index => isRankedAfter(deals.readDeal(index), after));
  }

  function* iterateIndexesFrom(startIndex: number): Iterable<number> {
    for (let index = startIndex; index < deals.dealCount; index++) yield index;
  }

  function takeDeals(
    indexes: Iterable<number>,
    { nowMs, limit }: DealRange,
    isMatch: (index: number) => boolean,
  ): IndexedDeal[] {
    const taken: IndexedDeal[] = [];
    for (const index of indexes) {
      if (deals.isCurrent(index, nowMs) && isMatch(index)) taken.push(deals.readDeal(index));
      if (taken.length === limit) break;
    }
    return taken;
  }

  return {
    findBestDeal(row, nowMs) {
      const bestIndex = listIndexesOfRow(row).find(index => deals.isCurrent(index, nowMs));
      return bestIndex === undefined ? undefined : deals.readDeal(bestIndex);
    },

    listNear(position, range) {
      const startIndex = findStartIndex(range.after);
      const indexes = splitAtAntimeridian(createBBoxAroundCircle(position, DEAL_RADIUS_METRES))
        .flatMap(box => positions.range(...box))
        .filter(index => index >= startIndex);
      return takeDeals(
        new Uint32Array(indexes).sort(),
        range,
        index =>
          getDistanceMetres(position, table.getPosition(deals.getRow(index))) <= DEAL_RADIUS_METRES,
      );
    },

    listByInterests: (interests, range) =>
      takeDeals(iterateIndexesFrom(findStartIndex(range.after)), range, index =>
        deals.getInterests(index).some(interest => interests.includes(interest)),
      ),
  };
}
