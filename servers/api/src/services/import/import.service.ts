import type { DatabaseConnection } from '../../db/database';
import {
  incrementCatalogueVersion,
  runCatalogueTransaction,
  saveSource,
} from '../../db/repositories/import/catalogueTransaction.repository';
import { rejectDuplicateRows } from '../../db/repositories/import/staging.repository';
import type { ImportOptions, ImportReport } from './import.types';
import { addIssues } from './issueLog';
import { IMPORT_KINDS, type ImportKindName } from './kinds';
import { applyMerge, previewMerge } from './merge';
import { openSourceFile, type SourceFile } from './sourceFile';
import { stageFile } from './staging';

type FileDescription = Pick<
  ImportReport,
  'format' | 'numberingUnit' | 'layout' | 'mappedFields' | 'unusedColumns'
>;

function describeFile({ table, layout, mapping }: SourceFile): FileDescription {
  const mappedFields = [...mapping.sources].map(([name, { columns }]) => ({ name, columns }));
  const usedColumns = new Set(mappedFields.flatMap(field => field.columns));
  return {
    format: table.format,
    numberingUnit: table.numberingUnit,
    layout: layout.name,
    mappedFields,
    unusedColumns: table.columns.filter(column => column && !usedColumns.has(column)),
  };
}

/** Imports one file in one transaction. If it throws, nothing has changed. */
export async function importFile(
  { pool }: Pick<DatabaseConnection, 'pool'>,
  kindName: ImportKindName,
  filePath: string,
  options: ImportOptions = {},
): Promise<ImportReport> {
  const kind = IMPORT_KINDS[kindName];
  const file = await openSourceFile(filePath, kind, options);
  const source = options.source ?? file.layout.name;

  return runCatalogueTransaction(pool, async transaction => {
    const { db } = transaction;
    const plan = await kind.createPlan({ db, source, mapping: file.mapping, options });
    const staging = await stageFile(transaction, file, plan, options);
    const { skipped, warnings, sampleRows } = staging;
    await plan.resolveReferences?.(rejectedRows => addIssues(skipped, rejectedRows));
    addIssues(skipped, await rejectDuplicateRows(db, plan.target, file.table.numberingUnit));

    const merge = { db, source, target: plan.target, staging };
    const counts = await previewMerge(merge, options);
    if (!options.dryRun && skipped.count < staging.recordCount) {
      options.onProgress?.('Writing to the catalogue');
      await applyMerge(merge, counts);
      await saveSource(db, source, options.credit ?? file.layout.credit ?? null);
      await incrementCatalogueVersion(db);
    }

    const advice = (await plan.listAdvice?.()) ?? [];
    return { ...describeFile(file), ...counts, source, sampleRows, skipped, warnings, advice };
  });
}
