import assert from 'node:assert';
import type { Target } from '@nightpin/core';
import type { Pool } from 'pg';
import {
  CONTENT_TABLES,
  listContentColumns,
  matchVisibleItems,
  type PhotoRow,
  type ReviewRow,
} from './contentRow';

interface OverviewRequest extends Target {
  viewerId: string | null;
  reviewLimit: number;
  photoLimit: number;
}

interface OverviewRow {
  breakdown: number[] | null;
  reviews: ReviewRow[];
  photos: PhotoRow[];
  ownReviews: ReviewRow[];
}

function selectNewestItems(condition: string, limit: string): string {
  return `to_json(array(
    select content from (
      select ${listContentColumns('$1')} from ${CONTENT_TABLES}
      where item.target_type = $2 and item.target_id = $3 and ${condition}
        and ${matchVisibleItems('item', '$1')}
      order by item.created_at desc, item.id desc limit ${limit}
    ) content
  ))`;
}

const OWN_REVIEW_ID = `(
  select id from content_items
  where item_type = 'review' and author_id = $1 and target_type = $2 and target_id = $3
)`;

/** One statement, so that the rating and the reviews come from the same snapshot. */
export async function getOverviewRow(pool: Pool, request: OverviewRequest): Promise<OverviewRow> {
  const { viewerId, targetType, targetId, reviewLimit, photoLimit } = request;
  const { rows } = await pool.query<OverviewRow>({
    name: 'get_overview',
    text: `select
      (select breakdown from rating_summaries where target_type = $2 and target_id = $3),
      ${selectNewestItems(`item.item_type = 'review'`, '$4')} as reviews,
      ${selectNewestItems(`item.item_type = 'photo'`, '$5')} as photos,
      ${selectNewestItems(`item.id = ${OWN_REVIEW_ID}`, '1')} as "ownReviews"`,
    values: [viewerId, targetType, targetId, reviewLimit, photoLimit],
  });
  assert(rows[0], 'A select without a from clause returns one row');
  return rows[0];
}
