import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createClient, signIn, signInMembers, signInModerator } from '../../support/apiClient';
import { listIds } from '../../support/catalogueRequests';
import {
  createHotelTarget,
  getListUrl,
  listAllItems,
  postComment,
  postPhoto,
  postReports,
  postReview,
} from '../../support/contentFactories';
import { createTestServer } from '../../support/testServer';

const server = await createTestServer();
const guest = createClient(server);
const moderator = await signInModerator(server);
const [author, ...reporters] = await signInMembers(server, 4);
let target;

beforeEach(async () => {
  await server.db.deleteFrom('contentItems').execute();
  target = await createHotelTarget(server);
});
afterAll(() => server.close());

const listQueue = () => listAllItems(moderator, '/moderation');

describe.each([
  ['review', () => postReview(author, target), () => getListUrl('/reviews', target)],
  ['photo', () => postPhoto(author, target), () => getListUrl('/photos', target)],
  [
    'comment',
    async () => postComment(author, await postReview(author, target)),
    item => `/comments?reviewId=${item.reviewId}`,
  ],
])('a reported %s', (itemType, createItem, getUrl) => {
  let item;
  beforeEach(async () => {
    item = await createItem();
  });

  test('enters the queue at the first report', async () => {
    await postReports(reporters.slice(0, 1), itemType, item, 'Off topic');
    expect(await listQueue()).toMatchObject([
      {
        itemType,
        itemId: item.id,
        item: { [itemType]: item, target },
        reasons: ['Off topic'],
        reportCount: 1,
      },
    ]);
  });

  test('stays published after two reports', async () => {
    await postReports(reporters.slice(0, 2), itemType, item);
    expect(await guest.listItems(getUrl(item))).toEqual([item]);
  });

  test('is hidden and queued once after three parallel reports', async () => {
    await postReports(reporters, itemType, item);
    expect(await guest.listItems(getUrl(item))).toEqual([]);
    expect(await listQueue()).toMatchObject([{ itemId: item.id, reportCount: 3 }]);
  });

  test('is shown to its author as hidden', async () => {
    await postReports(reporters, itemType, item);
    expect(await author.listItems(getUrl(item))).toEqual([{ ...item, status: 'hidden' }]);
  });

  test('is hidden and resolved by Hide', async () => {
    await postReports(reporters.slice(0, 1), itemType, item);
    await moderator.call('POST', `/moderation/${item.id}/hide`);
    expect(await guest.listItems(getUrl(item))).toEqual([]);
    expect(await listQueue()).toEqual([]);
  });

  test('is restored and resolved by Dismiss', async () => {
    await postReports(reporters, itemType, item);
    await moderator.call('POST', `/moderation/${item.id}/dismiss`);
    expect(await guest.listItems(getUrl(item))).toEqual([item]);
    expect(await listQueue()).toEqual([]);
  });
});

describe('reopening', () => {
  let review;
  beforeEach(async () => {
    review = await postReview(author, target);
  });

  const sendReopen = ({ reportCount = 1, firstReportedAt = '2020-01-01T00:00:00Z' }) =>
    moderator.send('POST', `/moderation/${review.id}/reopen`, { reportCount, firstReportedAt });

  /** Returns the entry as it was listed before `decision`. */
  async function resolveEntry(decision) {
    const [entry] = await listQueue();
    await moderator.call('POST', `/moderation/${entry.id}/${decision}`);
    return entry;
  }

  test.each([
    ['hide', 1],
    ['dismiss', 3],
  ])('after %s restores an entry with %i reports', async (decision, reportCount) => {
    await postReports(reporters.slice(0, reportCount), 'review', review);
    const entry = await resolveEntry(decision);
    await sendReopen(entry);
    expect(await listQueue()).toEqual([entry]);
  });

  test('counts existing reporters if the decision recorded no status', async () => {
    const reporter = await signIn(server);
    await postReports([reporter], 'review', review);
    await reporter.call('DELETE', '/me');
    await postReports(reporters.slice(0, 2), 'review', review);
    const entry = await resolveEntry('hide');
    await server.db.updateTable('contentItems').set({ statusBeforeDecision: null }).execute();
    await sendReopen(entry);
    expect(await listQueue()).toMatchObject([{ item: { review: { status: 'published' } } }]);
  });

  test('leaves the reports of an earlier decision resolved', async () => {
    await postReports(reporters.slice(0, 2), 'review', review);
    await resolveEntry('dismiss');
    await postReports(reporters.slice(2), 'review', review, 'Off topic');
    await sendReopen(await resolveEntry('hide'));
    expect(await listQueue()).toMatchObject([{ reasons: ['Off topic'] }]);
  });

  test('does not restore a review that its author has deleted', async () => {
    await postReports(reporters.slice(0, 1), 'review', review);
    const entry = await resolveEntry('hide');
    await author.call('DELETE', `/reviews/${review.id}`);
    expect((await sendReopen(entry)).statusCode).toBe(404);
  });

  test('is refused for an item without reports', async () => {
    expect((await sendReopen({})).statusCode).toBe(404);
  });

  test('is refused for an invalid firstReportedAt', async () => {
    await postReports(reporters, 'review', review);
    await resolveEntry('hide');
    expect((await sendReopen({ firstReportedAt: 'yesterday' })).statusCode).toBe(422);
  });
});

describe('reports', () => {
  let review;
  beforeEach(async () => {
    review = await postReview(author, target);
  });

  test('by one member count once', async () => {
    await postReports(Array(3).fill(reporters[0]), 'review', review);
    expect(await listQueue()).toMatchObject([{ reportCount: 1 }]);
  });

  test("of one's own item are refused", async () => {
    const report = { itemType: 'review', itemId: review.id, reason: 'Spam' };
    expect((await author.send('POST', '/reports', report)).statusCode).toBe(403);
  });

  test('cannot be repeated after Dismiss', async () => {
    await postReports(reporters, 'review', review);
    await moderator.call('POST', `/moderation/${review.id}/dismiss`);
    await postReports(reporters, 'review', review);
    expect(await listQueue()).toEqual([]);
  });

  test('cannot be resolved twice', async () => {
    await postReports(reporters, 'review', review);
    await moderator.call('POST', `/moderation/${review.id}/hide`);
    expect((await moderator.send('POST', `/moderation/${review.id}/dismiss`)).statusCode).toBe(404);
  });

  test("outlive the reporter's account", async () => {
    const reporter = await signIn(server);
    await postReports([reporter, ...reporters.slice(1)], 'review', review);
    await reporter.call('DELETE', '/me');
    expect(await listQueue()).toMatchObject([
      { reportCount: 3, item: { review: { status: 'hidden' } } },
    ]);
  });

  test('from three successive accounts of one address hide nothing', async () => {
    for (let index = 0; index < 3; index++) {
      const reporter = await signIn(server, 'repeat@example.com');
      await postReports([reporter], 'review', review);
      await reporter.call('DELETE', '/me');
    }
    expect(await guest.listItems(getListUrl('/reviews', target))).toEqual([review]);
  });

  test('are paged oldest first', async () => {
    const comments = [];
    for (let index = 0; index < 22; index++) comments.push(await postComment(author, review));
    for (const comment of comments) await postReports([moderator], 'comment', comment);
    expect(listIds(await listQueue())).toEqual(listIds(comments));
  });
});

describe('a hidden review', () => {
  let review;
  beforeEach(async () => {
    review = await postReview(author, target, { title: 'A title' });
    await postComment(moderator, review);
    await postReports(reporters, 'review', review);
  });

  test('stays hidden when edited', async () => {
    expect((await postReview(author, target)).status).toBe('hidden');
  });

  test('stays hidden and queued when deleted and posted again', async () => {
    await author.call('DELETE', `/reviews/${review.id}`);
    expect((await postReview(author, target)).status).toBe('hidden');
    expect(await listQueue()).toMatchObject([{ reportCount: 3 }]);
  });

  test('leaves all lists when deleted', async () => {
    await author.call('DELETE', `/reviews/${review.id}`);
    expect(await author.listItems('/me/content')).toEqual([]);
    expect(await author.listItems(getListUrl('/reviews', target))).toEqual([]);
    expect(await listQueue()).toEqual([]);
  });

  test('leaves no text or comment in the database when deleted', async () => {
    await author.call('DELETE', `/reviews/${review.id}`);
    const rows = await server.db.selectFrom('contentItems').select(['title', 'body']).execute();
    expect(rows).toEqual([{ title: '', body: '' }]);
  });

  test('hides its comments', async () => {
    expect(await guest.listItems(`/comments?reviewId=${review.id}`)).toEqual([]);
  });

  test('accepts no comment', async () => {
    const reply = await reporters[0].send('POST', '/comments', {
      reviewId: review.id,
      body: 'Hello',
    });
    expect(reply.statusCode).toBe(404);
  });
});

test('a hidden photo is served only to its author and to moderators', async () => {
  const photo = await postPhoto(author, target);
  await postReports(reporters, 'photo', photo);
  const replies = await Promise.all(
    [guest, reporters[0], author, moderator].map(client => client.send('GET', photo.url)),
  );
  expect(replies.map(reply => reply.statusCode)).toEqual([404, 404, 200, 200]);
});
