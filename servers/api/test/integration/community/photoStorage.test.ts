import { DAY_MS, HOUR_MS, MAX_PHOTO_BYTES } from '@nightpin/core';
import { afterAll, afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { buildApp } from '../../../src/app';
import { createImageStorage } from '../../../src/services/images/imageStorage.service';
import { countStatuses, createClient, runInParallel, signInMember } from '../../support/apiClient';
import { listIds } from '../../support/catalogueRequests';
import {
  createHotelTarget,
  createImage,
  createUploadForm,
  getListUrl,
  listStoredFiles,
  postPhoto,
  SMALL_JPEG,
} from '../../support/contentFactories';
import { createTestServer } from '../../support/testServer';

const server = await createTestServer();
const secondServer = await buildApp(server);
const { writeFile } = server.photoStore;
const { deleteExpiredData } = server.services.account.cleanup;
let member, target;

const sendPhoto = (file?, client = member) =>
  client.send('POST', '/photos', createUploadForm(target, file));
const postPhotos = photoCount => runInParallel(photoCount, () => postPhoto(member, target));

beforeEach(async () => {
  server.clock.advanceTime(DAY_MS);
  member = await signInMember(server);
  target = await createHotelTarget(server);
});
afterEach(async () => {
  vi.restoreAllMocks();
  await member.call('DELETE', '/me');
});
afterAll(async () => {
  await secondServer.app.close();
  await server.close();
});

describe('the daily quota', () => {
  test('admits twenty of thirty parallel uploads to two servers', async () => {
    const clients = [member, createClient(secondServer, member.token)];
    const replies = await runInParallel(30, index => sendPhoto(undefined, clients[index % 2]));
    expect(countStatuses(replies)).toEqual({ 201: 20, 429: 10 });
    expect(await listStoredFiles(server)).toHaveLength(20);
  });

  test('is not refunded by a deletion', async () => {
    const [photo] = await postPhotos(20);
    await member.call('DELETE', `/photos/${photo.id}`);
    expect((await sendPhoto()).statusCode).toBe(429);
  });

  test('releases each upload 24 hours after it', async () => {
    await postPhotos(2);
    server.clock.advanceTime(HOUR_MS);
    await postPhotos(18);
    server.clock.advanceTime(DAY_MS - HOUR_MS);
    expect(countStatuses(await runInParallel(3, () => sendPhoto()))).toEqual({ 201: 2, 429: 1 });
  });

  test('does not count failed uploads or avatars', async () => {
    await postPhotos(19);
    await sendPhoto(Buffer.from('Not a photo'));
    await member.call('PUT', '/me/avatar', createUploadForm());
    expect((await sendPhoto()).statusCode).toBe(201);
  });
});

describe('a retry with the same uploadId', () => {
  const postRetriedPhoto = () => postPhoto(member, { ...target, uploadId: 'upload-0001' });

  test('stores one photo, even in parallel', async () => {
    const photos = await runInParallel(4, postRetriedPhoto);
    expect(new Set(listIds(photos)).size).toBe(1);
    expect(await listStoredFiles(server)).toEqual([`${photos[0].fileId}.jpg`]);
  });

  test('succeeds when the first attempt exhausted the quota', async () => {
    await postPhotos(19);
    const photo = await postRetriedPhoto();
    expect(await postRetriedPhoto()).toEqual(photo);
  });
});

describe('the photo store', () => {
  const createWideImage = () => createImage(700, 70).jpeg().toBuffer();

  test('loses every size of a deleted photo', async () => {
    const { id } = await postPhoto(member, target, await createWideImage());
    await member.call('DELETE', `/photos/${id}`);
    expect(await listStoredFiles(server)).toEqual([]);
  });

  test('that fails halfway causes a 503 and keeps nothing', async () => {
    vi.spyOn(server.photoStore, 'writeFile')
      .mockImplementationOnce(writeFile)
      .mockRejectedValue(new Error('No space left on device'));
    expect((await sendPhoto(await createWideImage())).statusCode).toBe(503);
    expect(await member.listItems(getListUrl('/photos', target))).toEqual([]);
    expect(await listStoredFiles(server)).toEqual([]);
  });

  test('that fails to delete a photo is cleaned up later', async () => {
    const { id, url } = await postPhoto(member, target);
    const deleteFile = vi
      .spyOn(server.photoStore, 'deleteFile')
      .mockRejectedValue(new Error('I/O error'));
    await member.call('DELETE', `/photos/${id}`);
    expect((await member.send('GET', url)).statusCode).toBe(404);
    deleteFile.mockRestore();
    await deleteExpiredData();
    expect(await listStoredFiles(server)).toEqual([]);
  });

  test('keeps an upload that is in progress during a cleanup', async () => {
    vi.spyOn(server.photoStore, 'writeFile').mockImplementation(async (key, data) => {
      await writeFile(key, data);
      await deleteExpiredData();
    });
    const { url } = await postPhoto(member, target);
    expect((await member.send('GET', url)).statusCode).toBe(200);
  });

  test('loses the files of an abandoned upload after an hour', async () => {
    await new Promise(signalStored => {
      const abandonUpload = () => new Promise(() => signalStored());
      createImageStorage(server).storeUpload(SMALL_JPEG, {}, abandonUpload);
    });
    expect(await listStoredFiles(server)).toHaveLength(1);
    server.clock.advanceTime(HOUR_MS);
    await deleteExpiredData();
    expect(await listStoredFiles(server)).toEqual([]);
  });

  test('keeps a published photo during a later cleanup', async () => {
    const { url } = await postPhoto(member, target);
    server.clock.advanceTime(DAY_MS);
    await deleteExpiredData();
    expect((await member.send('GET', url)).statusCode).toBe(200);
  });

  test('that stalls holds no database connection', async () => {
    const uploadCount = server.pool.options.max + 1;
    const pendingWrites = [];
    vi.spyOn(server.photoStore, 'writeFile').mockImplementation(
      () => new Promise(resolve => pendingWrites.push(resolve)),
    );
    const replies = runInParallel(uploadCount, () => sendPhoto());
    await expect.poll(() => pendingWrites.length, { timeout: 30_000 }).toBe(uploadCount);
    pendingWrites.forEach(resolve => resolve());
    await replies;
  });
});

test('an upload is refused while 100 MB wait to be decoded', async () => {
  const { storeUpload } = createImageStorage(server);
  const file = Buffer.concat([SMALL_JPEG], MAX_PHOTO_BYTES);
  const storeFile = () => storeUpload(file, {}, async image => image);
  const queuedUploads = runInParallel(10, storeFile);
  await expect(storeFile()).rejects.toMatchObject({ code: 'unavailable' });
  await queuedUploads;
});
