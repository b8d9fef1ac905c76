import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import packageJson from '../package.json' with { type: 'json' };

const WORKSPACE_DIRECTORY = join(import.meta.dirname, '..');
const NON_PRODUCTION_PATH = /(^|\/)(dev|test|bench)\//;
/** The workspaces, and the packages whose hundreds of ES modules are slow to load one by one. */
const BUNDLED_PACKAGE = /^(@nightpin\/.+|kysely|typebox)$/;

/** Bundles the server. Its other dependencies stay in `node_modules`. */
export async function buildServer(
  outputDirectory: string,
  entryPoint = 'src/server.ts',
): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: WORKSPACE_DIRECTORY,
    entryPoints: [entryPoint],
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(packageJson.dependencies).filter(name => !BUNDLED_PACKAGE.test(name)),
    metafile: true,
  });

  const forbiddenInputs = Object.keys(metafile.inputs).filter(path =>
    NON_PRODUCTION_PATH.test(path),
  );
  if (forbiddenInputs.length > 0) {
    await rm(outputDirectory, { recursive: true });
    throw new Error(`The production build must not contain ${forbiddenInputs.join(', ')}`);
  }

  await cp(join(WORKSPACE_DIRECTORY, 'src/db/migrations'), join(outputDirectory, 'migrations'), {
    recursive: true,
  });
}
