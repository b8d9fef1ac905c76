import { hash } from 'node:crypto';
import { mkdir, readdir, readFile, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';

interface DiskCache {
  readEntry: (key: string) => Promise<Buffer | null>;
  writeEntry: (key: string, data: Buffer) => Promise<void>;
}

/** The share of the limit that is freed by an eviction, and written before the next one. */
const EVICTION_SHARE = 0.1;

/** Processes share the directory, so any file may have been evicted a moment ago. */
function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

async function evictOldestFiles(directory: string, keptBytes: number): Promise<void> {
  const files = [];
  for (const name of await readdir(directory)) {
    const stats = await stat(join(directory, name)).catch(ignoreMissingFile);
    if (stats) files.push({ name, size: stats.size, usedAt: stats.mtimeMs });
  }
  let totalBytes = 0;
  for (const { name, size } of files.sort((first, second) => second.usedAt - first.usedAt)) {
    totalBytes += size;
    if (totalBytes > keptBytes) await rm(join(directory, name), { force: true });
  }
}

/** A least-recently-used cache of about `maxBytes`. A file's modification time is its last use. */
export function createDiskCache(directory: string, maxBytes: number): DiskCache {
  let bytesSinceEviction = Infinity;

  function getPath(key: string): string {
    return join(directory, hash('sha256', key));
  }

  return {
    readEntry(key) {
      const path = getPath(key);
      const now = new Date();
      return utimes(path, now, now)
        .then(() => readFile(path))
        .catch(ignoreMissingFile);
    },

    async writeEntry(key, data) {
      await mkdir(directory, { recursive: true });
      await writeFileAtomic(getPath(key), data);
      bytesSinceEviction += data.length;
      if (bytesSinceEviction < maxBytes * EVICTION_SHARE) return;
      bytesSinceEviction = 0;
      await evictOldestFiles(directory, maxBytes * (1 - EVICTION_SHARE));
    },
  };
}
