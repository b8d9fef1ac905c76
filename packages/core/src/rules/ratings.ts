import type { CommunityRating, ExternalRating } from '../schemas';

// The prior of a Bayesian average, which limits the effect of a few reviews on the score.
const PRIOR_RATING = 3.5;
const PRIOR_WEIGHT = 5;

/** The mean to one decimal, rounded half up in integer arithmetic. */
export function getAverageRating(ratingSum: number, ratingCount: number): number | null {
  if (ratingCount === 0) return null;
  return Math.floor((20 * ratingSum + ratingCount) / (2 * ratingCount)) / 10;
}

/** `breakdown` holds the review counts for ratings 1 to 5. */
export function summarizeRatings(breakdown: number[]): CommunityRating {
  const ratingCount = breakdown.reduce((sum, count) => sum + count, 0);
  const ratingSum = breakdown.reduce((sum, count, index) => sum + count * (index + 1), 0);
  return { avgRating: getAverageRating(ratingSum, ratingCount), ratingCount };
}

export interface RatedHotel extends CommunityRating {
  externalRating: Omit<ExternalRating, 'source'> | null;
}

/** Orders by rating and is never shown: both ratings on five points, weighted by their counts. */
export function getRatingScore({
  avgRating,
  ratingCount,
  externalRating,
}: RatedHotel): number | null {
  if (avgRating === null && externalRating === null) return null;
  let sum = PRIOR_RATING * PRIOR_WEIGHT + (avgRating ?? 0) * ratingCount;
  let weight = PRIOR_WEIGHT + ratingCount;
  if (externalRating !== null) {
    const externalWeight = Math.max(1, externalRating.count ?? 1);
    sum += ((externalRating.score * 5) / externalRating.scale) * externalWeight;
    weight += externalWeight;
  }
  return sum / weight;
}
