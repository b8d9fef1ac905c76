import {
  createBBoxAroundCircle,
  DEAL_RADIUS_METRES,
  getDistanceMetres,
  type Interest,
  isWithinDealPeriod,
  type Position,
  splitAtAntimeridian,
} from '@nightpin/core';
import KDBush from 'kdbush';
import type { DealRow } from '../../../db/repositories/catalogue/catalogueReader.repository';
import { findFirstIndex } from './binarySearch';
import { groupIndexes } from './groupIndexes';
import type { HotelTable } from './hotelTable';

/** An active deal, which may not have started yet or may have ended. */
export interface IndexedDeal extends Omit<DealRow, 'hotelId'> {
  /** The hotel's row in the table. */
  row: number;
}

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

function isCurrent(deal: IndexedDeal, nowMs: number): boolean {
  return isWithinDealPeriod(deal.startsAtMs, deal.endsAtMs, nowMs);
}

function isRankedAfter(deal: DealRank | undefined, rank: DealRank | null): boolean {
  if (!deal || !rank) return true;
  return deal.discountPct === rank.discountPct
    ? deal.id > rank.id
    : deal.discountPct < rank.discountPct;
}

async function loadDeals(
  batches: AsyncIterable<DealRow[]>,
  table: HotelTable,
): Promise<IndexedDeal[]> {
  const deals: IndexedDeal[] = [];
  // Deals with the same interests share one array.
  const interestLists = new Map<string, Interest[]>();
  for await (const batch of batches) {
    for (const deal of batch) {
      const row = table.findRow(deal.hotelId);
      if (row === undefined) continue;
      const { id, title, discountPct, dealRate, startsAtMs, endsAtMs } = deal;
      const interestKey = deal.interests.join();
      const interests = interestLists.get(interestKey) ?? deal.interests;
      interestLists.set(interestKey, interests);
      deals.push({ id, row, title, discountPct, dealRate, interests, startsAtMs, endsAtMs });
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
  const listIndexesOfRow = await groupIndexes(
    deals.length,
    table.rowCount,
    index => deals[index]?.row ?? 0,
  );
  const positions = new KDBush(deals.length);
  for (const { row } of deals) positions.add(table.getLng(row), table.getLat(row));
  positions.finish();

  function findStartIndex(after: DealRank | null): number {
    return findFirstIndex(deals.length, index => isRankedAfter(deals[index], after));
  }

  function* iterateIndexesFrom(startIndex: number): Iterable<number> {
    for (let index = startIndex; index < deals.length; index++) yield index;
  }

  function takeDeals(
    indexes: Iterable<number>,
    { nowMs, limit }: DealRange,
    isMatch: (deal: IndexedDeal) => boolean,
  ): IndexedDeal[] {
    const taken: IndexedDeal[] = [];
    for (const index of indexes) {
      const deal = deals[index];
      if (deal && isCurrent(deal, nowMs) && isMatch(deal)) taken.push(deal);
      if (taken.length === limit) break;
    }
    return taken;
  }

  return {
    findBestDeal: (row, nowMs) =>
      listIndexesOfRow(row)
        .map(index => deals[index])
        .find(deal => deal && isCurrent(deal, nowMs)),

    listNear(position, range) {
      const startIndex = findStartIndex(range.after);
      const indexes = splitAtAntimeridian(createBBoxAroundCircle(position, DEAL_RADIUS_METRES))
        .flatMap(box => positions.range(...box))
        .filter(index => index >= startIndex);
      return takeDeals(
        new Uint32Array(indexes).sort(),
        range,
        deal => getDistanceMetres(position, table.getPosition(deal.row)) <= DEAL_RADIUS_METRES,
      );
    },

    listByInterests: (interests, range) =>
      takeDeals(iterateIndexesFrom(findStartIndex(range.after)), range, deal =>
        deal.interests.some(interest => interests.includes(interest)),
      ),
  };
}
