import { existsSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { buildServer } from '../../scripts/buildServer';

test.each(['test/support/catalogueFactories.ts', '../../dev/postgres.ts'])(
  'a build that contains %s fails and leaves no output',
  async entryPoint => {
    const outputDirectory = await mkdtemp(join(tmpdir(), 'nightpin-build-'));
    await expect(buildServer(outputDirectory, entryPoint)).rejects.toThrow(entryPoint);
    expect(existsSync(outputDirectory)).toBe(false);
  },
);
