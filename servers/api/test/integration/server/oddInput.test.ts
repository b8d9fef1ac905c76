import { ERROR_STATUSES } from '@nightpin/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signInMember, signInModerator } from '../../support/apiClient';
import { insertCity, insertDeal, insertHotel, insertPlace } from '../../support/catalogueFactories';
import { postComment, postPhoto, postReports, postReview } from '../../support/contentFactories';
import { createRequestArbitrary } from '../../support/requestArbitraries';
import { createTestServer } from '../../support/testServer';

const REQUESTS_PER_OPERATION = 150;
/** These succeed only with a sign-in code or a file key, which random input rarely hits. */
const UNGUESSABLE_PATH = /^\/(auth\/session|media)/;

const basemap = { maxZoom: 15, attribution: '', version: '1', readTile: async () => null };
const router = {
  findRoute: async () => ({ distance: 0, duration: 0, line: [], steps: [], credit: '' }),
};
const server = await createTestServer({ basemap, router });
const { paths } = (await server.app.inject('/docs/json')).json();
const operationsWithInput = Object.entries(paths)
  .flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => [
      method.toUpperCase(),
      path,
      operation,
    ]),
  )
  .filter(([, , operation]) => operation.parameters || operation.requestBody);

let target;
beforeAll(async () => {
  const { id: cityId } = await insertCity(server.db);
  const { id: hotelId } = await insertHotel(server.db, { cityId });
  await insertPlace(server.db, { cityId });
  await insertDeal(server.db, { hotelId });
  await server.publishCatalogue();
  target = { targetType: 'hotel', targetId: hotelId };
});
afterAll(() => server.close());

/** A moderator may call every route. The ids let requests get past "not found". */
async function createCaller() {
  const [moderator, member] = await Promise.all([signInModerator(server), signInMember(server)]);
  const review = await postReview(moderator, target);
  const comment = await postComment(moderator, review);
  const photo = await postPhoto(moderator, target);
  const reportedReview = await postReview(member, target);
  await postReports([moderator], 'review', reportedReview);
  const recordIds = [member, review, comment, photo, reportedReview].map(record => record.id);
  return { token: moderator.token, existingIds: [target.targetId, photo.fileId, ...recordIds] };
}

function expectRefusal(reply) {
  expect(reply.statusCode).toBeLessThan(500);
  expect(reply.json()).toEqual({ code: expect.any(String), message: expect.any(String) });
  expect(ERROR_STATUSES[reply.json().code]).toBe(reply.statusCode);
}

test.each(operationsWithInput)(
  '%s %s accepts or refuses any input, and never fails',
  async (method, path, operation) => {
    const { token, existingIds } = await createCaller();
    const requestArbitrary = createRequestArbitrary(path, operation, existingIds);
    let successCount = 0;

    const property = fc.asyncProperty(requestArbitrary, async ({ url, contentType, payload }) => {
      const headers = {
        authorization: `Bearer ${token}`,
        ...(contentType && { 'content-type': contentType }),
      };
      const reply = await server.app.inject({ method, url, headers, payload });
      if (reply.statusCode < 300) successCount++;
      else expectRefusal(reply);
    });
    await fc.assert(property, { numRuns: REQUESTS_PER_OPERATION });

    // Guards against a generator whose requests never get past validation.
    if (!UNGUESSABLE_PATH.test(path)) expect(successCount).toBeGreaterThan(0);
  },
);
