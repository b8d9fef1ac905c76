import type { Database } from '../../db/database';
import { countOwnedRows, type RowComparison } from '../../db/repositories/import/merge.repository';
import type { MergeTarget } from '../../db/repositories/import/mergeTarget';
import { OperatorError } from '../../operatorError';
import type { ConversionResult } from './conversion';

const SMALL_LOSS_ROW_COUNT = 100;

/** Two vendors both number their hotels from 1. Merging them would move reviews to other hotels. */
export function refuseAnotherSource(comparison: RowComparison, source: string): void {
  const { sharedCount, renamedAndMovedCount } = comparison;
  if (renamedAndMovedCount * 2 <= sharedCount) return;
  throw new OperatorError(
    `The file would rename and move ${renamedAndMovedCount} of the ${sharedCount} rows whose ids it shares with source "${source}", so it seems to come from another source. Name that source with --source NAME, or pass --force if it is the same one.`,
  );
}

/** A small source may shrink by half in one reload, and a large one by a fifth. */
function getMaxLoss(storedCount: number): number {
  return Math.min(storedCount / 2, Math.max(SMALL_LOSS_ROW_COUNT, storedCount / 5));
}

export async function refuseTruncatedFile(
  db: Database,
  target: MergeTarget,
  { recordCount, skipped, endsWithDefect }: ConversionResult,
): Promise<void> {
  const advice = 'so it looks truncated. If it is complete, pass --force with --replace.';
  if (endsWithDefect) throw new OperatorError(`The file's last row is incomplete, ${advice}`);

  const usableCount = recordCount - skipped.count;
  const storedCount = await countOwnedRows(db, target);
  if (storedCount - usableCount <= getMaxLoss(storedCount)) return;
  throw new OperatorError(
    `The file has ${usableCount} usable rows to replace ${storedCount}, ${advice}`,
  );
}
