import type { DatabaseConnection } from '../../db/database';
import {
  incrementCatalogueVersion,
  runCatalogueTransaction,
  saveSource,
} from '../../db/repositories/import/catalogueTransaction.repository';
import { assignFileIds } from '../../db/repositories/import/merge.repository';
import { isLocatedTable } from '../../db/repositories/import/mergeTarget';
import { updateSearchIndex } from '../search/searchIndexing.service';
import type { ImportOptions, ImportReport } from './import.types';
import { IMPORT_KINDS, type ImportKindName } from './kinds';
import { loadFile } from './loading';
import { openSourceFile, type SourceFile } from './sourceFile';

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
    const { conversion, counts, usableRows } = await loadFile({
      transaction,
      source,
      file,
      plan,
      options,
    });
    const { recordCount, sampleRows, skipped, warnings } = conversion;

    if (!options.dryRun && recordCount > skipped.count) {
      const { table } = plan.target;
      const hasChanges = counts.added + counts.changed + counts.removed > 0;
      if (hasChanges) await plan.updateDependentRows?.();
      if (hasChanges && isLocatedTable(table)) {
        options.onProgress?.('Updating the search index');
        await updateSearchIndex(db, table);
      }
      // After the slow steps, because changing a row's key blocks the writes that refer to it.
      if (plan.assignsFileIds) await assignFileIds(db, table, source);
      await saveSource(db, source, options.credit, file.layout.credit);
      if (hasChanges) await incrementCatalogueVersion(db);
    }

    const advice = (await plan.listAdvice?.(usableRows)) ?? [];
    return { ...describeFile(file), ...counts, source, sampleRows, skipped, warnings, advice };
  });
}
