import type { CommunityRating, ExternalRating } from '@nightpin/core';
import type { TFunction } from 'i18next';
import { formatNumber } from './format.utils';

export type Rated = CommunityRating & { externalRating?: ExternalRating | null };

interface RatingLabel {
  /** With its scale, such as "8.6/10". */
  score: string;
  source: string;
  count: number | null;
}

/** The ratings that exist, our members' first. */
export function listRatings(
  { avgRating, ratingCount, externalRating }: Rated,
  t: TFunction,
): RatingLabel[] {
  const ratings: ExternalRating[] = [];
  if (avgRating !== null) {
    ratings.push({ score: avgRating, scale: 5, count: ratingCount, source: t('app.name') });
  }
  if (externalRating) ratings.push(externalRating);
  return ratings.map(({ score, scale, source, count }) => ({
    score: `${formatNumber(score, 1)}/${scale}`,
    source,
    count,
  }));
}

/** The name and the rating, as they are shared. */
export function describeForSharing(rated: Rated & { name: string }, t: TFunction): string {
  const [rating] = listRatings(rated, t);
  return rating
    ? t('share.rated', { name: rated.name, score: rating.score, source: rating.source })
    : t('share.unrated', { name: rated.name });
}
