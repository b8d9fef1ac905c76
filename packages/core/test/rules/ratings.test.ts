import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getAverageRating, getRatingScore, summarizeRatings } from '../../src';

const UNRATED = { avgRating: null, ratingCount: 0, externalRating: null };

function scoreExternalRating(score, scale, count) {
  return getRatingScore({ ...UNRATED, externalRating: { score, scale, count } });
}

describe('the average rating', () => {
  test.each([
    [87, 20, 4.4],
    [23, 20, 1.2],
    [11, 3, 3.7],
    [0, 0, null],
  ])('of a sum of %d from %d reviews is %s', (sum, count, expected) => {
    expect(getAverageRating(sum, count)).toBe(expected);
  });

  test('of a breakdown is within 0.05 of the exact mean', () => {
    const ratingsArbitrary = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1 });
    fc.assert(
      fc.property(ratingsArbitrary, ratings => {
        const breakdown = [0, 0, 0, 0, 0];
        for (const rating of ratings) breakdown[rating - 1]++;
        const exactMean = ratings.reduce((sum, rating) => sum + rating) / ratings.length;
        const { avgRating, ratingCount } = summarizeRatings(breakdown);
        expect(ratingCount).toBe(ratings.length);
        expect(Math.abs(avgRating - exactMean)).toBeLessThan(0.0501);
      }),
    );
  });
});

describe('the rating score', () => {
  test('is null without any rating', () => {
    expect(getRatingScore(UNRATED)).toBeNull();
  });

  test('ranks 4.8 of 5 above 6.1 of 10', () => {
    expect(scoreExternalRating(4.8, 5, 100)).toBeGreaterThan(scoreExternalRating(6.1, 10, 100));
  });

  test('ranks a thousand reviews of 4.8 above one review of 5', () => {
    const singleReviewScore = getRatingScore({ ...UNRATED, avgRating: 5, ratingCount: 1 });
    expect(scoreExternalRating(4.8, 5, 1000)).toBeGreaterThan(singleReviewScore);
  });

  test('weighs both ratings by their counts', () => {
    const externalRating = { score: 10, scale: 10, count: 30 };
    const score = getRatingScore({ avgRating: 1, ratingCount: 10, externalRating });
    expect(score).toBe(scoreExternalRating(4, 5, 40));
  });

  test('counts an external rating without a count as one review', () => {
    expect(scoreExternalRating(9, 10, null)).toBe(scoreExternalRating(9, 10, 1));
  });
});
