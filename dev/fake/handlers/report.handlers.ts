import { parseUserText } from '@nightpin/api/services/community/userText';
import { ApiError, type ModerationEntry, REPORTS_TO_HIDE } from '@nightpin/core';
import type { ItemRecord, ReportRecord } from '../../world/community/community.types';
import type { CallContext, Handlers } from '../call.types';
import { requireAuthor, requireModerator, requireRecord } from '../guards';
import { toContentItem } from '../queries/content';
import { selectPage } from '../queries/pages';
import { listItems, type Store } from '../store';

type ReportedItem = ItemRecord & { firstReportedAt: Date };

function isReported(item: ItemRecord): item is ReportedItem {
  return item.firstReportedAt !== null;
}

function listOpenReports(store: Store, itemId: string): ReportRecord[] {
  return store.reports.filter(report => report.itemId === itemId && report.state === 'open');
}

/** Leaves out reporters who have deleted their accounts. */
function countOpenReporters(store: Store, itemId: string): number {
  const memberIds = new Set(store.members.map(member => member.id));
  return listOpenReports(store, itemId).filter(report => memberIds.has(report.reporterId)).length;
}

function toModerationEntry(context: CallContext, item: ReportedItem): ModerationEntry {
  const { store } = context;
  const reasons = listOpenReports(store, item.id).map(report => report.reason);
  return {
    id: item.id,
    itemType: item.itemType,
    itemId: item.id,
    // A moderator's own blocks do not apply to the queue.
    item: toContentItem({ ...context, viewer: null }, item),
    reasons,
    reportCount: reasons.length,
    firstReportedAt: item.firstReportedAt.toISOString(),
    authorSuspended: store.suspensionTimes.has(item.authorId),
  };
}

function resolveEntry(context: CallContext, id: string, status: ItemRecord['status']): void {
  requireModerator(context);
  const item: ItemRecord = requireRecord(context.store.items.filter(isReported), id, 'item');
  for (const report of listOpenReports(context.store, id)) report.state = 'resolved';
  context.store.statusesBeforeDecision.set(id, item.status);
  item.status = status;
  item.firstReportedAt = null;
}

export function createReportHandlers(
  context: CallContext,
): Handlers<
  'createReport' | 'listModerationQueue' | 'hideReportedItem' | 'dismissReports' | 'reopenReports'
> {
  const { store, now } = context;
  return {
    createReport({ itemType, itemId, reason: reasonText }) {
      const { id: reporterId } = requireAuthor(context);
      const reason = parseUserText('reportReason', reasonText);
      const item = requireRecord(listItems(store, itemType), itemId, itemType);
      if (item.authorId === reporterId) {
        throw new ApiError('forbidden', `You cannot report your own ${itemType}.`);
      }

      const isHiddenByModerator = item.status === 'hidden' && !isReported(item);
      const isRepeated = store.reports.some(
        report => report.itemId === itemId && report.reporterId === reporterId,
      );
      if (isHiddenByModerator || isRepeated) return;

      store.reports.push({ itemId, reporterId, reason, state: 'open' });
      item.firstReportedAt ??= now;
      if (countOpenReporters(store, itemId) >= REPORTS_TO_HIDE) item.status = 'hidden';
    },

    listModerationQueue(cursor) {
      requireModerator(context);
      return selectPage(store.items.filter(isReported), {
        cursor,
        order: 'oldestFirst',
        getSortKey: ({ firstReportedAt, id }) => ({ timestamp: firstReportedAt, id }),
        mapRow: item => toModerationEntry(context, item),
      });
    },

    hideReportedItem: entryId => resolveEntry(context, entryId, 'hidden'),
    dismissReports: entryId => resolveEntry(context, entryId, 'published'),

    reopenReports(entryId, { reportCount, firstReportedAt }) {
      requireModerator(context);
      const item = requireRecord(store.items, entryId, 'item');
      if (item.firstReportedAt !== null) return;
      const reports = store.reports.filter(report => report.itemId === entryId).slice(-reportCount);
      if (reports.length === 0) throw new ApiError('not_found', 'This item has no reports.');
      for (const report of reports) report.state = 'open';
      item.status = store.statusesBeforeDecision.get(entryId) ?? item.status;
      item.firstReportedAt = new Date(firstReportedAt);
    },
  };
}
