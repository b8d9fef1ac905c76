import { ApiError, type ReportInput, REPORTS_TO_HIDE } from '@nightpin/core';
import type { Database } from '../../db/database';
import { updateItem } from '../../db/repositories/community/contentItem.repository';
import {
  countOpenReporters,
  insertReport,
} from '../../db/repositories/community/report.repository';
import type { Dependencies } from '../../dependencies';
import { runAuthorTransaction } from '../account/memberTransaction';
import type { Viewer } from '../account/viewer';
import { lockExistingItem } from './contentAccess';
import { parseUserText } from './userText';

export interface ReportService {
  /** A member's second report of the same item changes nothing. */
  createReport: (viewer: Viewer, input: ReportInput) => Promise<void>;
}

/** The status that an item's open reports call for. */
export async function getStatusFromReports(
  db: Database,
  itemId: string,
): Promise<'published' | 'hidden'> {
  return (await countOpenReporters(db, itemId)) >= REPORTS_TO_HIDE ? 'hidden' : 'published';
}

export function createReportService({
  db,
  clock,
}: Pick<Dependencies, 'db' | 'clock'>): ReportService {
  return {
    createReport: (viewer, input) =>
      runAuthorTransaction(db, viewer, async transaction => {
        const reason = parseUserText('reportReason', input.reason);
        const item = await lockExistingItem(transaction, input.itemType, input.itemId);
        if (item.authorId === viewer.id) {
          throw new ApiError('forbidden', `You cannot report your own ${item.itemType}.`);
        }
        const isHiddenByModerator = item.status === 'hidden' && item.firstReportedAt === null;
        if (isHiddenByModerator) return;

        const report = { itemId: item.id, reporterId: viewer.id, reason };
        if (!(await insertReport(transaction, report))) return;
        await updateItem(transaction, item.id, {
          status:
            item.status === 'hidden' ? 'hidden' : await getStatusFromReports(transaction, item.id),
          firstReportedAt: item.firstReportedAt ?? clock.getNow(),
        });
      }),
  };
}
