import { readdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { isAllowedPhotoUrl } from '../../src/adapters/cataloguePhotos/photoHosts';
import { createDiskCache } from '../../src/services/cataloguePhotos/diskCache';
import { createTemporaryDirectory } from '../support/temporaryFiles';

describe('isAllowedPhotoUrl', () => {
  const hosts = ['Img.example', '*.cdn.example', 'lab.example:8080'];

  it.each([
    'http://img.example/1.jpg',
    'https://IMG.example/1.jpg',
    'http://a.b.cdn.example/',
    'http://lab.example:8080/',
  ])('allows %s', url => {
    expect(isAllowedPhotoUrl(url, hosts)).toBe(true);
  });

  it.each([
    'http://img.example.other.example/',
    'http://img.example@other.example/',
    'http://www.img.example/',
    'http://notcdn.example/',
    'http://lab.example/',
    'ftp://img.example/1.jpg',
    'not a URL',
  ])('refuses %s', url => {
    expect(isAllowedPhotoUrl(url, hosts)).toBe(false);
  });
});

describe('the disk cache', () => {
  it('stays within its limit', async () => {
    const directory = createTemporaryDirectory();
    const cache = createDiskCache(directory, 1000);
    for (let index = 0; index < 30; index++) {
      await cache.writeEntry(`key ${index}`, Buffer.alloc(100));
    }
    expect(await readdir(directory)).toHaveLength(9);
  });

  it('evicts the entry that was not read again', async () => {
    const directory = createTemporaryDirectory();
    const cache = createDiskCache(directory, 1000);
    for (const key of ['read', 'unread']) await cache.writeEntry(key, Buffer.alloc(400));
    for (const name of await readdir(directory)) await utimes(join(directory, name), 0, 0);

    await cache.readEntry('read');
    await cache.writeEntry('new', Buffer.alloc(400));

    expect(await cache.readEntry('unread')).toBeNull();
    expect(await cache.readEntry('read')).toHaveLength(400);
  });
});
