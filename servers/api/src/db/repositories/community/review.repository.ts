import { sql } from 'kysely';
import type { Database } from '../../database';
import { type NewItem, updateItem } from './contentItem.repository';

/** Edits the author's review of the same target if there is one. A tombstone becomes hidden again. */
export function upsertReview(
  db: Database,
  review: Omit<NewItem, 'itemType'>,
): Promise<{ id: string }> {
  const { rating, title, body, createdAt } = review;
  return db
    .insertInto('contentItems')
    .values({ ...review, itemType: 'review' })
    .onConflict(conflict =>
      conflict
        .columns(['authorId', 'targetType', 'targetId'])
        .where('itemType', '=', sql.lit('review'))
        .doUpdateSet({
          rating,
          title,
          body,
          editedAt: createdAt,
          status: sql`case content_items.status when 'published' then 'published' else 'hidden' end`,
        }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Erases the review's text and comments, and keeps its row and reports. */
export async function replaceReviewWithTombstone(db: Database, id: string): Promise<void> {
  await db.deleteFrom('contentItems').where('reviewId', '=', id).execute();
  await updateItem(db, id, { status: 'deleted', title: '', body: '' });
}
