import { type Interest, isWithinDealPeriod } from '@nightpin/core';
import type { DealRow } from '../../../db/repositories/catalogue/offerRows';
import { Dictionary } from './dictionary';
import { TextBuffer } from './textBuffer';

/** An active deal, which may not have started yet or may have ended. */
export interface IndexedDeal extends Omit<DealRow, 'hotelId' | 'currency'> {
  /** The hotel's row in the table. */
  row: number;
}

const FIELDS = {
  id: 0,
  row: 1,
  titleOffset: 2,
  discountPct: 3,
  dealRate: 4,
  interestsCode: 5,
  startsAtMs: 6,
  endsAtMs: 7,
};
const FIELD_COUNT = Object.keys(FIELDS).length;

/** Deals as consecutive numbers in one array, which takes half the memory of objects. */
export class DealTable {
  private readonly values: number[] = [];
  private readonly titles = new TextBuffer();
  private readonly interestLists = new Dictionary<Interest[]>();

  get dealCount(): number {
    return this.values.length / FIELD_COUNT;
  }

  appendDeal(deal: DealRow, row: number): void {
    const { id, discountPct, dealRate, interests, startsAtMs, endsAtMs } = deal;
    const titleOffset = this.titles.appendText(deal.title);
    const interestsCode = this.interestLists.encode(interests.join(), interests);
    this.values.push(
      id,
      row,
      titleOffset,
      discountPct,
      dealRate,
      interestsCode,
      startsAtMs,
      endsAtMs,
    );
  }

  getRow(index: number): number {
    return this.getValue(index, FIELDS.row);
  }

  getInterests(index: number): Interest[] {
    return this.interestLists.decode(this.getValue(index, FIELDS.interestsCode)) ?? [];
  }

  isCurrent(index: number, nowMs: number): boolean {
    const startsAtMs = this.getValue(index, FIELDS.startsAtMs);
    return isWithinDealPeriod(startsAtMs, this.getValue(index, FIELDS.endsAtMs), nowMs);
  }

  readDeal(index: number): IndexedDeal {
    return {
      id: this.getValue(index, FIELDS.id),
      row: this.getRow(index),
      title: this.titles.readText(this.getValue(index, FIELDS.titleOffset)),
      discountPct: this.getValue(index, FIELDS.discountPct),
      dealRate: this.getValue(index, FIELDS.dealRate),
      interests: this.getInterests(index),
      startsAtMs: this.getValue(index, FIELDS.startsAtMs),
      endsAtMs: this.getValue(index, FIELDS.endsAtMs),
    };
  }

  private getValue(index: number, field: number): number {
    return this.values[index * FIELD_COUNT + field] ?? NaN;
  }
}
