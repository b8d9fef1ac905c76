import type { CatalogueTransaction } from '../../db/repositories/import/catalogueTransaction.repository';
import { copyIntoTarget } from '../../db/repositories/import/directCopy.repository';
import {
  compareStagedRows,
  countMissingRows,
  insertNewRows,
  removeMissingRows,
  selectOwnedRows,
  updateChangedRows,
} from '../../db/repositories/import/merge.repository';
import { type RowSet, STAGED_ROWS } from '../../db/repositories/import/sqlFragments';
import {
  listRejectedIds,
  loadStagingTable,
  rejectDuplicateRows,
} from '../../db/repositories/import/staging.repository';
import { type ConversionResult, convertFile } from './conversion';
import type { ImportOptions, MergeCounts } from './import.types';
import { addIssues } from './issueLog';
import type { ImportPlan } from './kinds/kind.types';
import { refuseAnotherSource, refuseTruncatedFile } from './safeguards';
import type { SourceFile } from './sourceFile';

interface LoadRequest {
  transaction: CatalogueTransaction;
  source: string;
  file: SourceFile;
  plan: ImportPlan;
  options: ImportOptions;
}

interface LoadOutcome {
  conversion: ConversionResult;
  counts: MergeCounts;
  usableRows: RowSet;
}

/** PostgreSQL indexes rows while the next ones are parsed. Returns null if the file repeats an id. */
async function copyDirectly({
  transaction,
  file,
  plan,
  options,
}: LoadRequest): Promise<LoadOutcome | null> {
  const { batches, result } = convertFile(file, plan, options);
  if (!(await copyIntoTarget(transaction, plan.target, batches))) {
    options.onProgress?.('The file repeats an id; reading it again to list the duplicates');
    return null;
  }
  return {
    conversion: result,
    counts: {
      added: result.recordCount - result.skipped.count,
      changed: 0,
      unchanged: 0,
      removed: 0,
    },
    usableRows: selectOwnedRows(plan.target),
  };
}

async function stageFile({
  transaction,
  file,
  plan,
  options,
}: LoadRequest): Promise<ConversionResult> {
  const { batches, result } = convertFile(file, plan, options);
  await loadStagingTable(transaction, plan.target, batches);
  await plan.resolveReferences?.(rejectedRows => addIssues(result.skipped, rejectedRows));
  const duplicates = await rejectDuplicateRows(
    transaction.db,
    plan.target,
    file.table.numberingUnit,
  );
  addIssues(result.skipped, duplicates);
  return result;
}

async function stageAndMerge(request: LoadRequest): Promise<LoadOutcome> {
  const { db } = request.transaction;
  const { target } = request.plan;
  const { dryRun, replace, force, onProgress } = request.options;
  const conversion = await stageFile(request);
  const { recordCount, skipped, skippedIds } = conversion;
  const keptIds = replace ? [...skippedIds, ...(await listRejectedIds(db, target))] : [];

  const comparison = await compareStagedRows(db, target);
  if (!force) refuseAnotherSource(comparison, request.source);
  if (replace && !force) await refuseTruncatedFile(db, target, conversion);
  const counts = {
    added: recordCount - skipped.count - comparison.sharedCount,
    changed: comparison.changedCount,
    unchanged: comparison.sharedCount - comparison.changedCount,
    removed: replace ? await countMissingRows(db, target, keptIds) : 0,
  };

  if (!dryRun && recordCount > skipped.count) {
    onProgress?.('Writing to the catalogue');
    if (counts.removed > 0) await removeMissingRows(db, target, keptIds);
    if (counts.changed > 0) await updateChangedRows(db, target);
    if (counts.added > 0) await insertNewRows(db, target);
  }
  return { conversion, counts, usableRows: STAGED_ROWS };
}

/** Writes the file's rows to their table, unless this is a dry run or no row is usable. */
export async function loadFile(request: LoadRequest): Promise<LoadOutcome> {
  const canCopyDirectly = request.plan.isDirectlyCopyable && !request.options.dryRun;
  const outcome = canCopyDirectly ? await copyDirectly(request) : null;
  return outcome ?? stageAndMerge(request);
}
