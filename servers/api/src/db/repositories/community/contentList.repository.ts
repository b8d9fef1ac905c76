import type { Target } from '@nightpin/core';
import type { Pool, QueryResultRow } from 'pg';
import type { RowRange } from '../../keyset';
import {
  type CommentRow,
  CONTENT_TABLES,
  listContentColumns,
  listNamedContentColumns,
  matchVisibleItems,
  type NamedContentRow,
  type PhotoRow,
  type ReviewRow,
} from './contentRow';

// These lists are prepared statements, because planning them takes longer than running them.
// $1 is the viewer's id, or null for a guest.

export interface ListRequest extends RowRange {
  viewerId: string | null;
}

interface ListQuery {
  name: string;
  columns: string;
  /** `values` are its parameters from $5 on. */
  condition: string;
  values: string[];
  direction: 'asc' | 'desc';
}

const CONTENT_COLUMNS = listContentColumns('$1');
const NAMED_CONTENT_COLUMNS = listNamedContentColumns('$1');
const IS_VISIBLE = matchVisibleItems('item', '$1');

async function listRows<Row extends QueryResultRow>(
  pool: Pool,
  { viewerId, after, limit }: ListRequest,
  { name, columns, condition, values, direction }: ListQuery,
): Promise<Row[]> {
  const [operator, firstTimestamp] = direction === 'asc' ? ['>', '-infinity'] : ['<', 'infinity'];
  const { rows } = await pool.query<Row>({
    name,
    text: `select ${columns} from ${CONTENT_TABLES}
           where ${condition} and (item.created_at, item.id) ${operator} ($2, $3)
           order by item.created_at ${direction}, item.id ${direction} limit $4`,
    values: [viewerId, after?.timestamp ?? firstTimestamp, after?.id ?? 0, limit, ...values],
  });
  return rows;
}

function createTargetQuery(itemType: 'review' | 'photo', target: Target): ListQuery {
  return {
    name: `list_target_${itemType}s`,
    columns: CONTENT_COLUMNS,
    condition: `item.item_type = '${itemType}' and item.target_type = $5 and item.target_id = $6
                and ${IS_VISIBLE}`,
    values: [target.targetType, target.targetId],
    direction: 'desc',
  };
}

export function listReviewRows(
  pool: Pool,
  target: Target,
  request: ListRequest,
): Promise<ReviewRow[]> {
  return listRows(pool, request, createTargetQuery('review', target));
}

export function listPhotoRows(
  pool: Pool,
  target: Target,
  request: ListRequest,
): Promise<PhotoRow[]> {
  return listRows(pool, request, createTargetQuery('photo', target));
}

export function listCommentRows(
  pool: Pool,
  reviewId: string,
  request: ListRequest,
): Promise<CommentRow[]> {
  return listRows(pool, request, {
    name: 'list_comments',
    columns: CONTENT_COLUMNS,
    condition: `item.review_id = $5 and ${IS_VISIBLE} and
      (select status = 'published' or author_id = $1 from content_items where id = $5)`,
    values: [reviewId],
    direction: 'asc',
  });
}

export function listOwnContentRows(pool: Pool, request: ListRequest): Promise<NamedContentRow[]> {
  return listRows(pool, request, {
    name: 'list_own_content',
    columns: NAMED_CONTENT_COLUMNS,
    condition: `item.author_id = $1 and item.status <> 'deleted'`,
    values: [],
    direction: 'desc',
  });
}

export function listCityContentRows(
  pool: Pool,
  cityId: string,
  request: ListRequest,
): Promise<NamedContentRow[]> {
  return listRows(pool, request, {
    name: 'list_city_content',
    columns: NAMED_CONTENT_COLUMNS,
    condition: `item.city_id = $5 and ${IS_VISIBLE} and (item.review_id is null or
      (select status = 'published' from content_items where id = item.review_id))`,
    values: [cityId],
    direction: 'desc',
  });
}
