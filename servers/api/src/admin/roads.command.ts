import { loadPartialSettings } from '../config/settings';
import { formatAreas } from '../services/roads/coverage';
import { importRoads } from '../services/roads/roadImport.service';

export async function runImportRoadsCommand(
  filePath: string,
  { replace = false }: { replace?: boolean },
): Promise<void> {
  const settings = loadPartialSettings(process.env, ['DATA_DIR']);
  const coveredAreas = await importRoads(filePath, {
    dataDirectory: settings.DATA_DIR,
    replace,
    reportProgress: console.error,
  });
  console.log(`Directions now cover ${formatAreas(coveredAreas)}.`);
}
