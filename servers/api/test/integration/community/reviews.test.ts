import { checkTextLength } from '@nightpin/core';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createClient, runInParallel, signInMembers } from '../../support/apiClient';
import { insertCity, insertHotel, insertPlace } from '../../support/catalogueFactories';
import { listIds } from '../../support/catalogueRequests';
import {
  createHotelTarget,
  getListUrl,
  postComment,
  postReview,
  REVIEW_BODY,
} from '../../support/contentFactories';
import { createTestServer } from '../../support/testServer';

const server = await createTestServer();
const guest = createClient(server);
const [author, commenter] = await signInMembers(server, 2);
let target;

const listReviews = () => guest.listItems(getListUrl('/reviews', target));
const sendReview = values =>
  author.send('POST', '/reviews', { ...target, rating: 4, body: REVIEW_BODY, ...values });

beforeEach(async () => {
  target = await createHotelTarget(server);
});
afterAll(() => server.close());

describe('a review', () => {
  test.each([
    ['hotel', '/hotels', insertHotel],
    ['city', '/cities', insertCity],
    ['place', '/places', insertPlace],
  ])('of a %s is published on its page', async (targetType, path, insertTarget) => {
    const { id: targetId } = await insertTarget(server.db);
    await server.publishCatalogue();
    const review = await postReview(author, { targetType, targetId });
    expect(review).toMatchObject({ status: 'published', title: '', editedAt: null });
    expect(await author.call('GET', `${path}/${targetId}`)).toMatchObject({
      avgRating: 4,
      ratingBreakdown: [0, 0, 0, 1, 0],
      reviews: { items: [review], next: null },
      myReview: review,
    });
  });

  test.each([undefined, null, ' '])('with the title %j has an empty one', async title => {
    expect((await postReview(author, target, { title })).title).toBe('');
  });

  test('posted a second time edits the first', async () => {
    const { id, createdAt } = await postReview(author, target);
    await postReview(author, target, { rating: 2, title: 'Second stay' });
    expect(await listReviews()).toMatchObject([
      { id, createdAt, rating: 2, title: 'Second stay', editedAt: expect.any(String) },
    ]);
  });

  test('posted twice at once is stored once', async () => {
    await runInParallel(2, () => postReview(author, target));
    expect(await listReviews()).toHaveLength(1);
  });

  test('of 10 characters is refused with the minimum, and nothing is saved', async () => {
    expect((await sendReview({ body: 'Too short.' })).json()).toEqual({
      code: 'invalid_input',
      message: 'Your review must have at least 20 characters.',
    });
    expect(await listReviews()).toEqual([]);
  });

  test.each([
    ['10 emoji', 422, '😀'.repeat(10)],
    ['20 emoji', 200, '😀'.repeat(20)],
    ['2,000 emoji', 200, '😀'.repeat(2000)],
    ['2,001 emoji', 422, '😀'.repeat(2001)],
    ['20 spaces', 422, ' '.repeat(20)],
    ['19 characters with CRLF', 422, `${'a\r\n'.repeat(9)}a`],
    ['2,000 characters with CRLF', 200, `${'a\r\n'.repeat(999)}ab`],
  ])("of %s gets %i, as the app's rule predicts", async (_name, expectedStatus, body) => {
    expect((await sendReview({ body })).statusCode).toBe(expectedStatus);
    expect(checkTextLength('reviewBody', body) === null).toBe(expectedStatus === 200);
  });

  test.each([{ rating: 0 }, { rating: 6 }, { rating: 4.5 }, { title: 'a'.repeat(81) }])(
    'with %j is refused',
    async values => {
      expect((await sendReview(values)).statusCode).toBe(422);
    },
  );

  test('of an unknown target gets 404', async () => {
    expect((await sendReview({ targetId: '999999' })).statusCode).toBe(404);
  });

  test('keeps markup and quotes as text', async () => {
    const body = `<b>Lovely</b> & "quiet"; it's 100% \\ worth $1`;
    await postReview(author, target, { body });
    expect(await listReviews()).toMatchObject([{ body }]);
  });
});

describe('a comment', () => {
  let review;
  const listComments = () => guest.listItems(`/comments?reviewId=${review.id}`);

  beforeEach(async () => {
    review = await postReview(author, target);
  });

  test('is listed after older ones', async () => {
    const comments = [await postComment(commenter, review), await postComment(author, review)];
    expect(listIds(await listComments())).toEqual(listIds(comments));
  });

  test('is counted on its review', async () => {
    await postComment(commenter, review);
    expect(await listReviews()).toMatchObject([{ commentCount: 1 }]);
  });

  test('can be edited', async () => {
    const { id } = await postComment(commenter, review);
    await commenter.call('PATCH', `/comments/${id}`, { body: 'I disagree.' });
    expect(await listComments()).toMatchObject([
      { id, body: 'I disagree.', editedAt: expect.any(String) },
    ]);
  });

  test('can be deleted', async () => {
    const { id } = await postComment(commenter, review);
    await commenter.call('DELETE', `/comments/${id}`);
    expect(await listComments()).toEqual([]);
  });

  test('is deleted with its review', async () => {
    const { id } = await postComment(commenter, review);
    await author.call('DELETE', `/reviews/${review.id}`);
    expect(listIds(await commenter.listItems('/me/content'))).not.toContain(id);
  });

  test('cannot be posted under another comment', async () => {
    const { id } = await postComment(commenter, review);
    expect(
      (await author.send('POST', '/comments', { reviewId: id, body: 'Thanks' })).statusCode,
    ).toBe(404);
  });

  test.each([
    [0, 422],
    [1, 201],
    [500, 201],
    [501, 422],
  ])('of %i characters gets %i', async (length, expectedStatus) => {
    const reply = await commenter.send('POST', '/comments', {
      reviewId: review.id,
      body: 'a'.repeat(length),
    });
    expect(reply.statusCode).toBe(expectedStatus);
  });
});
