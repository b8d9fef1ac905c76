import { mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createDiskPhotoStore } from '../../src/adapters/photoStore/diskPhotoStore';
import { listStoredFiles } from '../support/contentFactories';

vi.mock('node:fs/promises', { spy: true });

const KEY = 'abcdef.jpg';

let dataDirectory;
let photoStore;
beforeEach(async () => {
  dataDirectory = await mkdtemp(join(tmpdir(), 'nightpin-test-'));
  photoStore = createDiskPhotoStore(dataDirectory);
  vi.mocked(rename).mockRejectedValueOnce(new Error('interrupted'));
  await expect(photoStore.writeFile(KEY, Buffer.from('image'))).rejects.toThrow('interrupted');
});
afterEach(() => rm(dataDirectory, { recursive: true }));

test('an interrupted write cannot be read', async () => {
  expect(await photoStore.readFile(KEY)).toBeNull();
});

test('deleting the key of an interrupted write leaves no file', async () => {
  await photoStore.deleteFile(KEY);
  expect(await listStoredFiles({ dataDirectory })).toEqual([]);
});
