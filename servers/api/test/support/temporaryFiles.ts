import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** The directory is removed when the current test finishes. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'nightpin-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** `content` is text, bytes or an array of lines. Returns the file's path. */
export function writeTemporaryFile(content) {
  const filePath = join(createTemporaryDirectory(), 'input');
  writeFileSync(filePath, Array.isArray(content) ? `${content.join('\n')}\n` : content);
  return filePath;
}
