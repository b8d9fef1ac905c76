import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { lockUser } from '../../../src/db/repositories/account/user.repository';
import { lockItem } from '../../../src/db/repositories/community/contentItem.repository';
import { countStatuses, createClient, signIn, signInMembers } from '../../support/apiClient';
import {
  createHotelTarget,
  createImage,
  createUploadForm,
  listStoredFiles,
  postComment,
  postPhoto,
  postReview,
} from '../../support/contentFactories';
import { createTestServer } from '../../support/testServer';

const server = await createTestServer();
const guest = createClient(server);
let member, otherMember, target;

beforeEach(async () => {
  [member, otherMember] = await signInMembers(server, 2);
  target = await createHotelTarget(server);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

test('deletion ends the sessions on all devices', async () => {
  const otherDevice = await signIn(server, member.email);
  await member.call('DELETE', '/me');
  expect((await otherDevice.send('GET', '/me')).statusCode).toBe(401);
});

test('photo and avatar addresses answer 404, and the files are gone', async () => {
  const file = await createImage(700, 500).jpeg().toBuffer();
  const { url } = await postPhoto(member, target, file);
  const { avatarUrl } = await member.call('PUT', '/me/avatar', createUploadForm({}, file));
  await member.call('DELETE', '/me');
  expect((await guest.send('GET', url)).statusCode).toBe(404);
  expect((await guest.send('GET', avatarUrl)).statusCode).toBe(404);
  expect(await listStoredFiles(server)).toEqual([]);
});

test("the member's comments are removed", async () => {
  const review = await postReview(otherMember, target);
  await postComment(member, review);
  await member.call('DELETE', '/me');
  expect(await guest.listItems(`/comments?reviewId=${review.id}`)).toEqual([]);
});

test("others' comments under the member's reviews are removed", async () => {
  await postComment(otherMember, await postReview(member, target));
  await member.call('DELETE', '/me');
  expect(await otherMember.listItems('/me/content')).toEqual([]);
});

test('signing in again starts an account without the favourites', async () => {
  await member.call('PUT', `/me/favourites/${target.targetId}`);
  await member.call('DELETE', '/me');
  const newAccount = await signIn(server, member.email);
  expect(await newAccount.listItems('/me/favourites')).toEqual([]);
});

test.each([
  ['POST', '/photos'],
  ['PUT', '/me/avatar'],
])('deletion during %s %s leaves no file', async (method, url) => {
  const { writeFile } = server.photoStore;
  vi.spyOn(server.photoStore, 'writeFile').mockImplementationOnce(async (key, data) => {
    await member.call('DELETE', '/me');
    await writeFile(key, data);
  });
  expect((await member.send(method, url, createUploadForm(target))).statusCode).toBe(401);
  expect(await listStoredFiles(server)).toEqual([]);
});

test("members who commented on each other's reviews can all delete their accounts at once", async () => {
  const members = await signInMembers(server, 6);
  for (const author of members) {
    const review = await postReview(author, target);
    await Promise.all(members.map(commenter => postComment(commenter, review)));
  }
  const replies = await Promise.all(members.map(client => client.send('DELETE', '/me')));
  expect(countStatuses(replies)).toEqual({ 204: 6 });
  expect((await guest.call('GET', `/hotels/${target.targetId}`)).ratingCount).toBe(0);
});

test('a deletion that loses a deadlock is retried', async () => {
  const review = await postReview(member, target);
  const countLockWaits = async () =>
    (
      await server.pool.query(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      )
    ).rowCount;
  let deletion;
  await server.db
    .transaction()
    .execute(async transaction => {
      await lockItem(transaction, review.id);
      deletion = member.call('DELETE', '/me');
      await expect.poll(countLockWaits, { timeout: 30_000 }).toBe(1);
      await lockUser(transaction, member.id);
    })
    // On a stalled machine, PostgreSQL may abort this side of the deadlock instead.
    .catch(error => expect(error.code).toBe('40P01'));
  await deletion;
  expect((await member.send('GET', '/me')).statusCode).toBe(401);
});
