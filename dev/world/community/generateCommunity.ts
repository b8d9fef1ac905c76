import { Random } from '../random';
import type { ItemRecord, MemberRecord, ReportRecord } from './community.types';
import { createContentGenerator } from './content';
import { createSampleAccounts, generateAuthors, SAMPLE_MEMBER } from './members';
import { addReports } from './reports';
import type { ReviewTarget } from './reviewTargets';

export interface Community {
  members: MemberRecord[];
  items: ItemRecord[];
  reports: ReportRecord[];
}

const COMMENTED_REVIEW_SHARE = 0.12;
const SAMPLE_MEMBER_STAY_COUNT = 3;

export function generateCommunity(targets: ReviewTarget[], now: Date): Community {
  const random = new Random('community');
  const authors = generateAuthors(random, now);
  const { generateReview, generatePhoto, generateComment } = createContentGenerator(random, now);

  function generateThread(target: ReviewTarget, authorId: string): ItemRecord[] {
    const review = generateReview(target, authorId);
    if (!random.nextBoolean(COMMENTED_REVIEW_SHARE)) return [review];
    const commenters = random
      .pickMany(authors, random.nextInteger(1, 2))
      .filter(({ id }) => id !== authorId);
    return [review, ...commenters.map(({ id }) => generateComment(target, id, review))];
  }

  const items = targets.flatMap(target => [
    ...random.pickMany(authors, target.reviewCount).flatMap(({ id }) => generateThread(target, id)),
    ...random.pickMany(authors, target.photoCount).map(({ id }) => generatePhoto(target, id)),
  ]);
  const reports = addReports(random, items, authors, now);

  const hotelTargets = targets.filter(target => target.targetType === 'hotel');
  for (const target of random.pickMany(hotelTargets, SAMPLE_MEMBER_STAY_COUNT)) {
    items.push(
      ...generateThread(target, SAMPLE_MEMBER.id),
      generatePhoto(target, SAMPLE_MEMBER.id),
    );
  }
  return { members: [...createSampleAccounts(now), ...authors], items, reports };
}
