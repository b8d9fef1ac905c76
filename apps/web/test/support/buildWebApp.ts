import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const WORKSPACE_DIRECTORY = join(import.meta.dirname, '../..');

/** Makes the production build and passes it to the workers in `WEB_APP_DIR`, unless that is already set. */
export default async function buildWebApp() {
  if (process.env.WEB_APP_DIR) return;
  const outputDirectory = await mkdtemp(join(tmpdir(), 'nightpin-web-'));
  await promisify(execFile)('npm', ['run', 'build', '--', '--outDir', outputDirectory], {
    cwd: WORKSPACE_DIRECTORY,
  });
  process.env.WEB_APP_DIR = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
