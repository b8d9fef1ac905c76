import { ApiError, type ModerationEntry, type Page, type ReopenInput } from '@nightpin/core';
import { lockItem, updateItem } from '../../db/repositories/community/contentItem.repository';
import {
  listReportedItemRows,
  reopenLatestReports,
  type ReportedItemRow,
  resolveReports,
} from '../../db/repositories/community/report.repository';
import type { Dependencies } from '../../dependencies';
import { runMemberTransaction } from '../account/memberTransaction';
import type { Viewer } from '../account/viewer';
import { createPage, getRowRange, mapPage } from '../paging';
import { mapContentItem } from './content.mapper';
import { getStatusFromReports } from './report.service';

/** The id of a queue entry is the id of its item. */
export interface ModerationService {
  listQueue: (cursor?: string) => Promise<Page<ModerationEntry>>;
  hideItem: (moderator: Viewer, id: string) => Promise<void>;
  dismissReports: (moderator: Viewer, id: string) => Promise<void>;
  /** Undoes `hideItem` or `dismissReports`. Leaves an item that is in the queue as it is. */
  reopenReports: (moderator: Viewer, id: string, input: ReopenInput) => Promise<void>;
}

function mapEntry(row: ReportedItemRow): ModerationEntry {
  return {
    id: row.id,
    itemType: row.itemType,
    itemId: row.id,
    item: mapContentItem(row),
    reasons: row.reasons,
    reportCount: row.reasons.length,
    firstReportedAt: row.firstReportedAt.toISOString(),
    authorSuspended: row.authorSuspended,
  };
}

function parseReportTime(text: string, now: Date): Date {
  const time = new Date(text);
  if (time.getTime() >= 0 && time <= now) return time;
  throw new ApiError('invalid_input', 'firstReportedAt must be a past time in ISO 8601.');
}

export function createModerationService({
  db,
  pool,
  clock,
}: Pick<Dependencies, 'db' | 'pool' | 'clock'>): ModerationService {
  function resolveEntry(
    moderator: Viewer,
    id: string,
    status: 'published' | 'hidden',
  ): Promise<void> {
    return runMemberTransaction(db, moderator, async transaction => {
      const item = await lockItem(transaction, id);
      if (!item?.firstReportedAt) {
        throw new ApiError('not_found', 'This item is no longer in the queue.');
      }
      await resolveReports(transaction, id);
      await updateItem(transaction, id, {
        status,
        statusBeforeDecision: item.status,
        firstReportedAt: null,
      });
    });
  }

  return {
    async listQueue(cursor) {
      const range = getRowRange(cursor);
      const rows = await listReportedItemRows(pool, range);
      const page = createPage(rows, range, row => ({ timestamp: row.firstReportedAt, id: row.id }));
      return mapPage(page, mapEntry);
    },
    hideItem: (moderator, id) => resolveEntry(moderator, id, 'hidden'),
    dismissReports: (moderator, id) => resolveEntry(moderator, id, 'published'),
    reopenReports: (moderator, id, { reportCount, firstReportedAt }) =>
      runMemberTransaction(db, moderator, async transaction => {
        const item = await lockItem(transaction, id);
        if (!item) throw new ApiError('not_found', 'This item has been deleted.');
        if (item.firstReportedAt !== null) return;
        const reopenedCount = await reopenLatestReports(transaction, id, reportCount);
        if (reopenedCount === 0) throw new ApiError('not_found', 'This item has no reports.');
        await updateItem(transaction, id, {
          // A decision made by version 1.0.0 recorded no status.
          status: item.statusBeforeDecision ?? (await getStatusFromReports(transaction, id)),
          firstReportedAt: parseReportTime(firstReportedAt, clock.getNow()),
        });
      }),
  };
}
