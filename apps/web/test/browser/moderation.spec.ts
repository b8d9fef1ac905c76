import { postPhoto, postReports, postReview } from '@nightpin/api/test/support/contentFactories';
import { clickInDialog, HOTEL_PATH, HOTEL_TARGET, signIn } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getItems, getTab, getText } from '../support/locators';

async function getOwnItem(author) {
  return (await author.call('GET', '/me/content')).items[0];
}

test('a guest who reports a review signs in, and the reason reaches the queue', async ({
  page,
  backend,
}) => {
  await postReview(await backend.createMember('Ana'), HOTEL_TARGET);
  const reporter = await backend.createMember('Morgan', 'moderator');
  await page.goto(HOTEL_PATH);

  await getButton(page, 'Options for Ana’s review').tap();
  await clickInDialog(page, 'Report');
  await signIn(page, backend, reporter.email);
  await page.getByRole('radio', { name: 'Something else' }).tap();
  await getField(page, 'What is wrong?').fill('It is about another hotel.');
  await clickInDialog(page, 'Send report');

  await expect(getText(page, /^Thank you\./)).toBeVisible();
  expect((await reporter.call('GET', '/moderation')).items).toMatchObject([
    { reasons: ['It is about another hotel.'] },
  ]);
});

test("blocking hides a member's content", async ({ page, backend, member }) => {
  await postReview(await backend.createMember('Ana'), HOTEL_TARGET);
  await page.goto(HOTEL_PATH);

  await getButton(page, 'Options for Ana’s review').tap();
  await clickInDialog(page, 'Block Ana', 'Block');

  await expect(getItems(page, 'review')).toHaveCount(0);
  expect((await member.call('GET', '/me/blocks')).items).toMatchObject([{ displayName: 'Ana' }]);
});

test('Unblock ends a block', async ({ page, backend, member }) => {
  const author = await backend.createMember('Ana');
  await member.call('PUT', `/me/blocks/${author.id}`);
  await page.goto('/account/blocked');

  await getButton(page, 'Unblock').tap();

  await expect(getText(page, 'You haven’t blocked anyone')).toBeVisible();
  expect((await member.call('GET', '/me/blocks')).items).toEqual([]);
});

test('Hide takes a review from the queue and hides it', async ({ page, backend, moderator }) => {
  const author = await backend.createMember('Ana');
  await postReports([moderator], 'review', await postReview(author, HOTEL_TARGET));
  await page.goto('/moderate');

  await getButton(page, 'Hide').tap();

  await expect(getText(page, 'The queue is clear')).toBeVisible();
  expect((await getOwnItem(author)).review.status).toBe('hidden');
});

test('a moderator sees a hidden photo, and Dismiss restores it', async ({
  page,
  backend,
  moderator,
}) => {
  const [author, ...reporters] = await Promise.all(
    ['Ana', 'Ben', 'Cleo'].map(name => backend.createMember(name)),
  );
  await postReports([...reporters, moderator], 'photo', await postPhoto(author, HOTEL_TARGET));
  await page.goto('/moderate');
  await expect(getItems(page, 'reported-item').locator('img')).toHaveJSProperty('naturalWidth', 32);

  await getButton(page, 'Dismiss').tap();

  await expect(getText(page, 'The queue is clear')).toBeVisible();
  expect((await getOwnItem(author)).photo.status).toBe('published');
});

test("a moderator suspends a reported item's author", async ({ page, backend, moderator }) => {
  const author = await backend.createMember('Ana');
  await postReports([moderator], 'review', await postReview(author, HOTEL_TARGET));
  await page.goto('/moderate');

  await getButton(page, 'Suspend Ana').tap();
  await clickInDialog(page, 'Suspend');

  await expect.poll(() => author.call('GET', '/me')).toMatchObject({ suspended: true });
});

test('a moderator reinstates a suspended member', async ({ page, backend, moderator }) => {
  const author = await backend.createMember('Ana');
  await moderator.call('PUT', `/moderation/suspensions/${author.id}`);
  await page.goto('/moderate');

  await getTab(page, 'Suspended').tap();
  await getButton(page, 'Reinstate').tap();

  await expect(getText(page, 'Nobody is suspended')).toBeVisible();
  expect((await author.call('GET', '/me')).suspended).toBe(false);
});
