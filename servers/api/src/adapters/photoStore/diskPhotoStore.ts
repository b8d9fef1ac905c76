import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoStore } from './photoStore.types';

export function createDiskPhotoStore(rootDirectory: string): PhotoStore {
  // Keys start with random characters, so this spreads files evenly over subdirectories.
  const getPath = (key: string): string => join(rootDirectory, key.slice(0, 2), key);
  // The name derives from the key, so that `deleteFile` also removes a write that a crash interrupted.
  const getPartialPath = (key: string): string => `${getPath(key)}.partial`;

  return {
    async writeFile(key, data) {
      await mkdir(dirname(getPath(key)), { recursive: true });
      await writeFile(getPartialPath(key), data, { flush: true });
      await rename(getPartialPath(key), getPath(key));
    },
    async readFile(key) {
      try {
        return await readFile(getPath(key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    async deleteFile(key) {
      await rm(getPartialPath(key), { force: true });
      await rm(getPath(key), { force: true });
    },
  };
}
