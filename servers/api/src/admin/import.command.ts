import { loadPartialSettings } from '../config/settings';
import { migrateDatabase } from '../db/migrate';
import { OperatorError } from '../operatorError';
import { importFile } from '../services/import/import.service';
import type { ImportOptions } from '../services/import/import.types';
import { initializeCatalogue } from '../services/import/init.service';
import type { ImportKindName } from '../services/import/kinds';
import { formatImportReport } from './importReport';
import { runWithDatabase } from './runWithDatabase';

export async function runInitCommand(): Promise<void> {
  const report = await runWithDatabase(connection =>
    initializeCatalogue(connection, { onProgress: console.error }),
  );
  console.log(`The database is ready, with ${report.added.toLocaleString('en')} new cities.`);
}

export async function runImportCommand(
  kind: ImportKindName,
  filePath: string,
  options: ImportOptions,
): Promise<void> {
  const { PHOTO_HOSTS: photoHosts } = loadPartialSettings(process.env, ['PHOTO_HOSTS']);
  const report = await runWithDatabase(async connection => {
    await migrateDatabase(connection.db);
    return importFile(connection, kind, filePath, {
      ...options,
      photoHosts,
      onProgress: console.error,
    });
  });
  console.log(formatImportReport(kind, report, options));
  if (report.added + report.changed + report.unchanged === 0) {
    throw new OperatorError(`${filePath} has no usable rows.`);
  }
}
