import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect } from 'vitest';
import { callApi } from './httpClient';

const getRevision = item => Number(/\d+$/.exec(item.body)[0]);

export const isSuccess = reply => reply.status >= 200 && reply.status < 300;

export async function listStoredFileIds({ dataDirectory }) {
  const options = { recursive: true, withFileTypes: true };
  const entries = await readdir(join(dataDirectory, 'photos'), options);
  return entries.filter(entry => entry.isFile()).map(entry => entry.name.split(/[-.]/)[0]);
}

function expectAcknowledgedWritesStored(items, replies) {
  const writes = replies.filter(reply => reply.call.startsWith('POST') && isSuccess(reply));
  expect(writes.length).toBeGreaterThan(0);
  for (const { call, data } of writes) {
    const item = items.find(({ id }) => id === data.id);
    expect(item, call).toBeDefined();
    // A later edit may have been committed although its reply was lost.
    if (data.body) expect(getRevision(item)).toBeGreaterThanOrEqual(getRevision(data));
  }
}

async function expectRatingsMatchReviews(server, hotelId, items) {
  const { ratingBreakdown } = (await callApi(server, `GET /hotels/${hotelId}`)).data;
  const countReviews = rating => items.filter(item => item.rating === rating).length;
  expect(ratingBreakdown).toEqual([1, 2, 3, 4, 5].map(countReviews));
}

async function expectPhotosComplete(server, items) {
  for (const { fileId, width } of items.filter(item => item.itemType === 'photo')) {
    const { data } = await callApi(server, `GET /media/photos/${fileId}?width=320`);
    expect((await sharp(data).metadata()).width).toBe(Math.min(width, 320));
  }
}

/** Each file must belong to a photo, or be recorded for the cleanup to delete. */
async function expectNoOrphanedFiles(deployment) {
  const { db } = deployment;
  const rows = await db
    .selectFrom('contentItems')
    .select('fileId')
    .union(db.selectFrom('detachedFiles').select('fileId'))
    .execute();
  const knownFileIds = new Set(rows.map(row => row.fileId));
  const storedFileIds = await listStoredFileIds(deployment);
  expect(storedFileIds.filter(fileId => !knownFileIds.has(fileId))).toEqual([]);
}

/** Checks that a mixed load lost no acknowledged write and left nothing half-written. */
export async function expectConsistentData(deployment, server, target, replies) {
  const items = await deployment.db
    .selectFrom('contentItems')
    .selectAll()
    .where('targetId', '=', target.targetId)
    .execute();
  expectAcknowledgedWritesStored(items, replies);
  await expectRatingsMatchReviews(server, target.targetId, items);
  await expectPhotosComplete(server, items);
  await expectNoOrphanedFiles(deployment);
}
