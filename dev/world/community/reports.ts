import { type ItemType, REPORTS_TO_HIDE } from '@nightpin/core';
import type { Random } from '../random';
import { addDays } from '../time';
import type { ItemRecord, MemberRecord, ReportRecord } from './community.types';

interface ReportScenario {
  itemType: ItemType;
  /** Replaces the item's text. Without it the item is harmless and the report should be dismissed. */
  body?: string;
  reasons: string[];
}

const ITEMS_PER_SCENARIO = 2;

const SCENARIOS: ReportScenario[] = [
  {
    itemType: 'review',
    body: 'Why pay full price? Get 80% OFF everything at cheap-trips.example with code SAVE80!!!',
    reasons: ['Spam', 'Advertises another site', 'Looks like a scam'],
  },
  {
    itemType: 'review',
    body: 'I have never been here, but my cousin’s place down the road is much better. Go there instead.',
    reasons: ['The author admits they never visited', 'Promotes a competitor'],
  },
  {
    itemType: 'review',
    body: 'BEST BEST BEST BEST BEST. Five stars. I am definitely not the manager.',
    reasons: ['Written by the business itself'],
  },
  {
    itemType: 'review',
    body: 'asdf asdf just testing whether this posts qwerty qwerty',
    reasons: ['Not a real review', 'Nonsense text'],
  },
  { itemType: 'review', reasons: ['I disagree with this rating'] },
  {
    itemType: 'comment',
    body: 'Only an idiot would write this. Stay at home next time.',
    reasons: ['Insults the reviewer', 'Harassment', 'Rude and unhelpful'],
  },
  {
    itemType: 'comment',
    body: 'I earn 900 a day from my phone. Message me to learn how.',
    reasons: ['Spam', 'Off topic'],
  },
  { itemType: 'comment', reasons: ['Reported by mistake, sorry'] },
  {
    itemType: 'photo',
    body: 'Follow me for giveaways: win-a-trip.example',
    reasons: ['The caption is an advert', 'Spam'],
  },
  { itemType: 'photo', reasons: ['This was taken somewhere else'] },
  { itemType: 'photo', reasons: ['This is my photo, posted without permission'] },
];

/** Marks some of `items` as reported, in place, and returns their open reports. */
export function addReports(
  random: Random,
  items: ItemRecord[],
  members: MemberRecord[],
  now: Date,
): ReportRecord[] {
  return SCENARIOS.flatMap(({ itemType, body, reasons }) => {
    const candidates = items.filter(
      item => item.itemType === itemType && item.firstReportedAt === null,
    );
    return random.pickMany(candidates, ITEMS_PER_SCENARIO).flatMap(item => {
      const earliest = Math.max(item.createdAt.getTime(), addDays(now, -5).getTime());
      item.firstReportedAt = new Date(random.nextInteger(earliest, now.getTime()));
      item.body = body ?? item.body;
      if (reasons.length >= REPORTS_TO_HIDE) item.status = 'hidden';

      const reporters = random.pickMany(
        members.filter(({ id }) => id !== item.authorId),
        reasons.length,
      );
      return reporters.map((reporter, index): ReportRecord => ({
        itemId: item.id,
        reporterId: reporter.id,
        reason: reasons[index] ?? '',
        state: 'open',
      }));
    });
  });
}
