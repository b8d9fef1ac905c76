import { clampNumber } from '@nightpin/core';
import { getCountryProfile } from '../geography/countries';
import { createIllustrationFileId } from '../illustrations/illustrationFileId';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../illustrations/svg';
import type { Random } from '../random';
import { addDays } from '../time';
import type { CommentRecord, CommonItemFields, PhotoRecord, ReviewRecord } from './community.types';
import { COMMENTS, PHRASES, type Topic } from './phrases';
import type { ReviewTarget } from './reviewTargets';

interface ContentGenerator {
  generateReview: (target: ReviewTarget, authorId: string) => ReviewRecord;
  generatePhoto: (target: ReviewTarget, authorId: string) => PhotoRecord;
  generateComment: (target: ReviewTarget, authorId: string, review: ReviewRecord) => CommentRecord;
}

const HISTORY_DAYS = 540;

function composeReview(
  random: Random,
  topic: Topic,
  rating: number,
): Pick<ReviewRecord, 'title' | 'body'> {
  const { positiveTitles, mixedTitles, negativeTitles, praise, complaints } = PHRASES[topic];
  const criticalTitles = rating === 3 ? mixedTitles : negativeTitles;
  const praiseCount = rating >= 4 ? random.nextInteger(1, 4) : Math.min(1, rating - 1);
  const sentences = [
    ...random.pickMany(praise, praiseCount),
    ...random.pickMany(complaints, 5 - rating),
  ];
  return {
    title: random.nextBoolean(0.85)
      ? random.pickOne(rating >= 4 ? positiveTitles : criticalTitles)
      : '',
    body: sentences.join(' '),
  };
}

/** Items get consecutive ids from 1 and dates before `now`. */
export function createContentGenerator(random: Random, now: Date): ContentGenerator {
  let lastId = 0;

  function generateFields(
    target: ReviewTarget,
    authorId: string,
    earliest = addDays(now, -HISTORY_DAYS),
  ): CommonItemFields {
    return {
      id: String(++lastId),
      authorId,
      targetType: target.targetType,
      targetId: target.targetId,
      cityId: target.destination.cityId,
      status: 'published',
      createdAt: new Date(random.nextInteger(earliest.getTime(), now.getTime())),
      editedAt: null,
      firstReportedAt: null,
    };
  }

  return {
    generateReview(target, authorId) {
      const rating = clampNumber(Math.round(target.meanRating + 0.7 * random.nextNormal()), 1, 5);
      const text = composeReview(random, target.topic, rating);
      return { ...generateFields(target, authorId), ...text, itemType: 'review', rating };
    },
    generatePhoto(target, authorId) {
      const fields = generateFields(target, authorId);
      const [subject, caption] = random.pickOne(PHRASES[target.topic].photos);
      const { landscape, country } = target.destination;
      const { architecture } = getCountryProfile(country).culture;
      const fileId = createIllustrationFileId({
        subject,
        landscape,
        architecture,
        seed: Number(fields.id),
      });
      return {
        ...fields,
        itemType: 'photo',
        body: caption,
        fileId,
        width: CANVAS_WIDTH,
        height: CANVAS_HEIGHT,
      };
    },
    generateComment: (target, authorId, review) => ({
      ...generateFields(target, authorId, review.createdAt),
      itemType: 'comment',
      reviewId: review.id,
      body: random.pickOne(COMMENTS),
    }),
  };
}
