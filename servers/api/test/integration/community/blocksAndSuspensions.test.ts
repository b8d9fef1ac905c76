import { DAY_MS } from '@nightpin/core';
import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';
import { signIn, signInModerator } from '../../support/apiClient';
import { insertCity } from '../../support/catalogueFactories';
import { listIds } from '../../support/catalogueRequests';
import {
  createHotelTarget,
  createUploadForm,
  getListUrl,
  postComment,
  postPhoto,
  postReports,
  postReview,
  REVIEW_BODY,
} from '../../support/contentFactories';
import { createTestServer } from '../../support/testServer';

const server = await createTestServer();
const moderator = await signInModerator(server);
const author = await signIn(server);
const city = await insertCity(server.db);
const target = await createHotelTarget(server, { cityId: city.id });
const review = await postReview(author, target);
const comment = await postComment(author, review);
const photo = await postPhoto(author, target);
afterAll(() => server.close());

describe('a block', () => {
  let blocker;
  beforeEach(async () => {
    blocker = await signIn(server);
    await blocker.call('PUT', `/me/blocks/${author.id}`);
  });

  test.each([
    getListUrl('/reviews', target),
    getListUrl('/photos', target),
    `/comments?reviewId=${review.id}`,
    `/cities/${city.id}/activity`,
  ])('empties %s for the blocker alone', async url => {
    expect(await blocker.listItems(url)).toEqual([]);
    expect(await moderator.listItems(url)).not.toEqual([]);
  });

  test("hides the content on a hotel's page but leaves its rating", async () => {
    expect(await blocker.call('GET', `/hotels/${target.targetId}`)).toMatchObject({
      ratingCount: 1,
      reviews: { items: [] },
      photos: { items: [] },
    });
  });

  test("leaves the member's comments out of a review's count", async () => {
    const otherTarget = await createHotelTarget(server);
    const ownReview = await postReview(blocker, otherTarget);
    for (const commenter of [author, moderator]) await postComment(commenter, ownReview);

    const url = getListUrl('/reviews', otherTarget);
    expect(await blocker.listItems(url)).toMatchObject([{ commentCount: 1 }]);
    expect(await moderator.listItems(url)).toMatchObject([{ commentCount: 2 }]);
  });

  test('is listed once when repeated', async () => {
    await blocker.call('PUT', `/me/blocks/${author.id}`);
    expect(await blocker.listItems('/me/blocks')).toEqual([review.author]);
  });

  test('can be undone', async () => {
    await blocker.call('DELETE', `/me/blocks/${author.id}`);
    expect(await blocker.listItems(getListUrl('/photos', target))).toEqual([photo]);
  });

  test('of oneself is refused', async () => {
    expect((await blocker.send('PUT', `/me/blocks/${blocker.id}`)).statusCode).toBe(422);
  });

  test('of an unknown member gets 404', async () => {
    expect((await blocker.send('PUT', '/me/blocks/999999')).statusCode).toBe(404);
  });
});

describe('a suspension', () => {
  beforeEach(async () => {
    await moderator.call('PUT', `/moderation/suspensions/${author.id}`);
  });

  test.each([
    ['POST', '/reviews', { ...target, rating: 1, body: REVIEW_BODY }],
    ['POST', '/comments', { reviewId: review.id, body: 'Hello' }],
    ['PATCH', `/comments/${comment.id}`, { body: 'Hello' }],
    ['POST', '/photos', createUploadForm(target)],
    ['PATCH', `/photos/${photo.id}`, { caption: 'Hello' }],
    ['POST', '/reports', { itemType: 'review', itemId: review.id, reason: 'Spam' }],
    ['PATCH', '/me', { displayName: 'Hello' }],
    ['PUT', '/me/avatar', createUploadForm()],
  ])('refuses %s %s', async (method, url, payload) => {
    expect((await author.send(method, url, payload)).json()).toEqual({
      code: 'forbidden',
      message: expect.stringContaining('suspended'),
    });
  });

  test('still allows favourites', async () => {
    expect((await author.send('PUT', `/me/favourites/${target.targetId}`)).statusCode).toBe(204);
  });

  test('is shown to the member', async () => {
    expect((await author.call('GET', '/me')).suspended).toBe(true);
  });

  test('is listed for moderators', async () => {
    expect(listIds(await moderator.listItems('/moderation/suspensions'))).toEqual([author.id]);
  });

  test("is shown on the author's queue entries", async () => {
    await postReports([moderator], 'review', review);
    expect(await moderator.listItems('/moderation')).toMatchObject([{ authorSuspended: true }]);
  });

  test('can be ended', async () => {
    await moderator.call('DELETE', `/moderation/suspensions/${author.id}`);
    expect((await postReview(author, target)).status).toBe('published');
  });

  test('of a moderator is refused', async () => {
    expect(
      (await moderator.send('PUT', `/moderation/suspensions/${moderator.id}`)).statusCode,
    ).toBe(403);
  });
});

describe('after a suspended account is deleted, a new one with its address', () => {
  let email;
  const isSuspended = async member => (await member.call('GET', '/me')).suspended;

  beforeEach(async () => {
    const member = await signIn(server);
    email = member.email;
    await moderator.call('PUT', `/moderation/suspensions/${member.id}`);
    await member.call('DELETE', '/me');
  });
  afterEach(() => server.clock.setNow(null));

  test('starts suspended', async () => {
    expect(await isSuspended(await signIn(server, email))).toBe(true);
  });

  test('stays reinstated at its next sign-in', async () => {
    const { id } = await signIn(server, email);
    await moderator.call('DELETE', `/moderation/suspensions/${id}`);
    expect(await isSuspended(await signIn(server, email))).toBe(false);
  });

  test('is not suspended a year later', async () => {
    server.clock.advanceTime(365 * DAY_MS);
    expect(await isSuspended(await signIn(server, email))).toBe(false);
  });
});
