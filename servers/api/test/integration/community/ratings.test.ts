import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import {
  createClient,
  signInMember,
  signInMembers,
  signInModerator,
} from '../../support/apiClient';
import {
  createHotelTarget,
  getListUrl,
  postReports,
  postReview,
  REVIEW_BODY,
} from '../../support/contentFactories';
import { createTestServer } from '../../support/testServer';

const server = await createTestServer();
const guest = createClient(server);
const moderator = await signInModerator(server);
const reporters = await signInMembers(server, 3);
afterAll(() => server.close());

const getHotel = target => guest.call('GET', `/hotels/${target.targetId}`);

test.each([
  ['is hidden', (_author, review) => postReports(reporters, 'review', review)],
  ['is deleted', (author, review) => author.call('DELETE', `/reviews/${review.id}`)],
  ['loses its account', author => author.call('DELETE', '/me')],
])('ratings 5, 5 and 1 give 5.0 from 2 once the 1 %s', async (_name, removeReview) => {
  const target = await createHotelTarget(server);
  const [lowRatingAuthor, ...otherAuthors] = await signInMembers(server, 3);
  await Promise.all(otherAuthors.map(author => postReview(author, target, { rating: 5 })));
  await removeReview(lowRatingAuthor, await postReview(lowRatingAuthor, target, { rating: 1 }));
  expect(await getHotel(target)).toMatchObject({ avgRating: 5, ratingCount: 2 });
});

test('twenty reviews at once that add up to 87 give 4.4 from 20', async () => {
  const target = await createHotelTarget(server);
  const authors = await signInMembers(server, 20);
  await Promise.all(
    authors.map((author, index) => postReview(author, target, { rating: index < 7 ? 5 : 4 })),
  );
  expect(await getHotel(target)).toMatchObject({
    avgRating: 4.4,
    ratingCount: 20,
    ratingBreakdown: [0, 0, 0, 13, 7],
  });
});

/** Each step acts on the latest review of `author`. A step that does not apply gets 404. */
const STEPS = {
  async save({ author, target, rating }) {
    const review = { ...target, rating, body: REVIEW_BODY };
    const reply = await author.client.send('POST', '/reviews', review);
    author.reviewId = reply.json().id;
    return reply;
  },
  report({ author, reporterCount }) {
    const report = { itemType: 'review', itemId: author.reviewId, reason: 'Spam' };
    return Promise.all(
      reporters.slice(0, reporterCount).map(reporter => reporter.send('POST', '/reports', report)),
    );
  },
  hide: ({ author }) => moderator.send('POST', `/moderation/${author.reviewId}/hide`),
  dismiss: ({ author }) => moderator.send('POST', `/moderation/${author.reviewId}/dismiss`),
  delete: ({ author }) => author.client.send('DELETE', `/reviews/${author.reviewId}`),
  async deleteAccount({ author }) {
    const reply = await author.client.send('DELETE', '/me');
    author.client = await signInMember(server);
    return reply;
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom('save', 'save', 'report', 'report', ...Object.keys(STEPS)),
  authorIndex: fc.nat(2),
  rating: fc.integer({ min: 1, max: 5 }),
  reporterCount: fc.constantFrom(1, 3),
});

async function expectRatingOfPublishedReviews(target) {
  const ratings = (await guest.listItems(getListUrl('/reviews', target))).map(
    review => review.rating,
  );
  const ratingSum = ratings.reduce((sum, rating) => sum + rating, 0);
  expect(await getHotel(target)).toMatchObject({
    avgRating: ratings.length === 0 ? null : Math.round((10 * ratingSum) / ratings.length) / 10,
    ratingCount: ratings.length,
    ratingBreakdown: [1, 2, 3, 4, 5].map(
      level => ratings.filter(rating => rating === level).length,
    ),
  });
}

test('after any sequence of changes, the rating is the mean of the published reviews', async () => {
  const authors = (await signInMembers(server, 3)).map(client => ({ client }));
  const acceptedStepNames = new Set();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 30 }),
    async steps => {
      const target = await createHotelTarget(server);
      for (const author of authors) await STEPS.save({ author, target, rating: 3 });
      for (const step of steps) {
        const author = authors[step.authorIndex];
        const replies = [await STEPS[step.name]({ ...step, target, author })].flat();
        for (const { statusCode } of replies) {
          expect(statusCode).toBeOneOf([200, 204, 404]);
          if (statusCode !== 404) acceptedStepNames.add(step.name);
        }
        await expectRatingOfPublishedReviews(target);
      }
    },
  );
  await fc.assert(property, { numRuns: 12 });
  expect(acceptedStepNames).toEqual(new Set(Object.keys(STEPS)));
});
