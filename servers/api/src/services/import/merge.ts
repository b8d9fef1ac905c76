import type { Database } from '../../db/database';
import {
  compareStagedRows,
  countMissingRows,
  insertNewRows,
  removeMissingRows,
  updateChangedRows,
} from '../../db/repositories/import/merge.repository';
import { isLocatedTable, type MergeTarget } from '../../db/repositories/import/mergeTarget';
import { updateSearchIndex } from '../search/searchIndexing.service';
import type { ImportOptions, MergeCounts } from './import.types';
import { refuseAnotherSource, refuseTruncatedFile } from './safeguards';
import type { StagingResult } from './staging';

interface Merge {
  db: Database;
  source: string;
  target: MergeTarget;
  staging: StagingResult;
}

/** Counts what the staged rows would change, and refuses a merge that looks like a mistake. */
export async function previewMerge(
  { db, source, target, staging }: Merge,
  { replace, force }: ImportOptions,
): Promise<MergeCounts> {
  const comparison = await compareStagedRows(db, target);
  if (!force) refuseAnotherSource(comparison, source);
  if (replace && !force) await refuseTruncatedFile(db, target, staging);
  return {
    added: staging.recordCount - staging.skipped.count - comparison.sharedCount,
    changed: comparison.changedCount,
    unchanged: comparison.sharedCount - comparison.changedCount,
    removed: replace ? await countMissingRows(db, target, staging.skippedIds) : 0,
  };
}

export async function applyMerge(
  { db, target, staging }: Merge,
  { added, changed, removed }: MergeCounts,
): Promise<void> {
  if (removed > 0) await removeMissingRows(db, target, staging.skippedIds);
  if (changed > 0) await updateChangedRows(db, target);
  if (added > 0) await insertNewRows(db, target);
  if (added + changed + removed > 0 && isLocatedTable(target.table)) {
    await updateSearchIndex(db, target.table);
  }
}
