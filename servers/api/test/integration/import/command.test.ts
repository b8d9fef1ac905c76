import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { setUpImportDatabase } from '../../support/importDatabase';
import { pauseImports } from '../../support/pausedImport';
import { writeTemporaryFile } from '../../support/temporaryFiles';

const ADMIN_PATH = join(import.meta.dirname, '../../../src/admin/main.ts');

const { getDatabase, importContent, listRows } = setUpImportDatabase();

/** Runs `admin import hotels` with `DATABASE_URL` as its only setting. */
function runImport(lines, ...options) {
  const args = [
    '--import',
    'tsx',
    ADMIN_PATH,
    'import',
    'hotels',
    writeTemporaryFile(lines),
    ...options,
  ];
  return promisify(execFile)(process.execPath, args, {
    env: { ...process.env, DATABASE_URL: getDatabase().url },
  });
}

it('exits with 0 and lists the skipped rows', async () => {
  const { stdout } = await runImport(['name,lat,lng', 'Inn,1,2', 'Lodge,0,0']);
  expect(stdout).toContain('line 3: position 0,0 is no position');
  expect(stdout).toContain('1 added, 0 changed, 0 unchanged, 1 skipped');
});

it('shows the mapping and the first rows in a dry run', async () => {
  const options = '--dry-run --map name=Nom --map minRate=Prix --currency eur'.split(' ');
  const { stdout } = await runImport(['Nom;lat;lng;Prix', 'Inn;1;2;1.234,5'], ...options);
  expect(stdout).toMatch(/minRate +Prix\n/);
  expect(stdout).toMatch(/currency +"EUR"\n +minRate +1234\.5\n/);
});

it('exits with 1 and one line when no row is usable', async () => {
  await expect(runImport(['name,lat,lng', 'Inn,0,0'])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^.* has no usable rows\.\n$/),
  });
});

it('changes nothing when it is killed', async () => {
  const { waitUntilPaused, resumeImports } = await pauseImports(getDatabase());
  const killedImport = runImport(['name,lat,lng', 'Inn,1,2']);
  await waitUntilPaused();
  killedImport.child.kill('SIGKILL');
  await expect(killedImport).rejects.toMatchObject({ signal: 'SIGKILL' });
  resumeImports();

  await importContent('hotels', ['name,lat,lng', 'Lodge,3,4']);
  expect(await listRows('hotels')).toMatchObject([{ name: 'Lodge' }]);
});
