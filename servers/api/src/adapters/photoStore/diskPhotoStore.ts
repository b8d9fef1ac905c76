import { mkdir, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type { PhotoStore } from './photoStore.types';

export function createDiskPhotoStore(rootDirectory: string): PhotoStore {
  // Keys start with random characters, so this spreads files evenly over subdirectories.
  const getPath = (key: string): string => join(rootDirectory, key.slice(0, 2), key);

  return {
    async writeFile(key, data) {
      await mkdir(dirname(getPath(key)), { recursive: true });
      await writeFileAtomic(getPath(key), data);
    },
    async readFile(key) {
      try {
        return await readFile(getPath(key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    deleteFile: key => rm(getPath(key), { force: true }),
  };
}
