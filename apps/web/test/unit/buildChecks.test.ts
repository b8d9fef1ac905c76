import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { build } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { expect, onTestFinished, test } from 'vitest';
import { buildChecksPlugin } from '../../plugins/buildChecks.plugin';

/** Builds an entry point that imports `importedName` from a module that exports only `value`. */
async function buildImport(importedName, modulePath) {
  const root = await mkdtemp(join(tmpdir(), 'nightpin-build-'));
  onTestFinished(() => rm(root, { recursive: true }));
  await mkdir(join(root, dirname(modulePath)), { recursive: true });
  await writeFile(join(root, modulePath), 'export const value = 1;');
  await writeFile(
    join(root, 'index.html'),
    `<script type="module">import { ${importedName} } from './${modulePath}'; alert(${importedName});</script>`,
  );
  return build({ root, logLevel: 'silent', plugins: [rnw(), buildChecksPlugin()] });
}

test('the build accepts an export of a source module', async () => {
  await expect(buildImport('value', 'src/module.js')).resolves.toHaveProperty('output');
});

test('the build fails on a missing export', async () => {
  await expect(buildImport('absent', 'src/module.js')).rejects.toThrow('Missing export "absent"');
});

test.each(['dev', 'test'])('the build fails on a module from %s/', async directory => {
  await expect(buildImport('value', `${directory}/module.js`)).rejects.toThrow('must not contain');
});
