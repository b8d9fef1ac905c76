import { postReview, REVIEW_BODY } from '@nightpin/api/test/support/contentFactories';
import { HOTEL_PATH, HOTEL_TARGET, signIn, submitReview } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getItems, getScreenTitle, getText } from '../support/locators';
import { holdNextRequest, interceptNextRequest } from '../support/network';

async function writeReview(page) {
  await getButton(page, 'Write review').tap();
  await submitReview(page, { rating: 4, body: REVIEW_BODY });
}

async function listOwnContent(member) {
  return (await member.call('GET', '/me/content')).items;
}

test('a review is pending until the server has published it', async ({ page, member }) => {
  const releaseRequest = await holdNextRequest(page, '/reviews');
  await page.goto(HOTEL_PATH);

  await writeReview(page);
  await expect(getText(page, 'Pending')).toBeInViewport();
  releaseRequest();

  await expect(getText(page, 'Published')).toBeInViewport();
  await expect(getText(page, 'Pending')).toBeHidden();
  expect(await listOwnContent(member)).toHaveLength(1);
});

test('a review that fails to send survives a restart', async ({
  page,
  member,
  allowConsoleMessage,
}) => {
  allowConsoleMessage(/ERR_FAILED.*\/reviews/);
  await interceptNextRequest(page, '/reviews', route => route.abort());
  await page.goto(HOTEL_PATH);
  await writeReview(page);
  await expect(getText(page, 'Not sent')).toBeVisible();

  await expect(page).toHaveURL(HOTEL_PATH);
  await page.reload();
  await getButton(page, 'Keep editing').tap();
  await getButton(page, 'Submit review').tap();

  await expect(getText(page, 'Published')).toBeVisible();
  expect(await listOwnContent(member)).toMatchObject([
    { review: { rating: 4, body: REVIEW_BODY } },
  ]);
});

test('a 401 leads to sign-in and keeps the draft', async ({
  page,
  backend,
  member,
  allowConsoleMessage,
}) => {
  allowConsoleMessage(/status of 401/);
  await interceptNextRequest(page, '/reviews', async route => {
    await backend.db.deleteFrom('sessions').execute();
    await route.continue();
  });
  await page.goto(HOTEL_PATH);
  await writeReview(page);

  await signIn(page, backend, member.email);
  await getButton(page, 'Try again').tap();

  await expect(getItems(page, 'review')).toHaveText([new RegExp(`Published.*${REVIEW_BODY}`)]);
});

test("a 403 shows the server's message and saves nothing", async ({
  page,
  backend,
  member,
  allowConsoleMessage,
}) => {
  allowConsoleMessage(/status of 403/);
  await interceptNextRequest(page, '/reviews', async route => {
    await backend.db.updateTable('users').set({ suspendedAt: new Date() }).execute();
    await route.continue();
  });
  await page.goto(HOTEL_PATH);

  await writeReview(page);

  await expect(page.getByRole('alert')).toContainText('suspended');
  expect(await listOwnContent(member)).toEqual([]);
});

test('a guest who taps Write review signs in and carries on', async ({ page, backend }) => {
  const { email } = await backend.createMember('Mia');
  await page.goto(HOTEL_PATH);

  await getButton(page, 'Write review').tap();
  await signIn(page, backend, email);

  await expect(getScreenTitle(page, 'Write review')).toBeVisible();
  await expect(page).toHaveURL(`/write-review${HOTEL_PATH}`);
});

test('a second review edits the first', async ({ page, member }) => {
  await postReview(member, HOTEL_TARGET);
  await page.goto(HOTEL_PATH);

  await getButton(page, 'Edit your review').tap();
  await expect(getField(page, 'Your review')).toHaveValue(REVIEW_BODY);
  await submitReview(page, { rating: 2, body: 'The second night was <b>loud</b>.' });

  await expect(getItems(page, 'review')).toHaveText([
    /edited.*The second night was <b>loud<\/b>\./,
  ]);
  await expect(getText(page, '2.0/5 Nightpin (1)')).toBeVisible();
});

test('reviews load as the user scrolls, newest first', async ({ page, backend: { db } }) => {
  const names = Array.from({ length: 27 }, (_, index) => `Author ${index}.`);
  const users = names.map(displayName => ({ address: displayName, displayName }));
  const authors = await db.insertInto('users').values(users).returning('id as authorId').execute();
  const review = { ...HOTEL_TARGET, itemType: 'review', rating: 4, body: REVIEW_BODY };
  await db
    .insertInto('contentItems')
    .values(authors.map(author => ({ ...review, ...author })))
    .execute();
  await page.goto(HOTEL_PATH);

  await getButton(page, 'All reviews').tap();
  for (const lastIndex of [4, 24]) {
    await getItems(page, 'review').nth(lastIndex).scrollIntoViewIfNeeded();
  }

  await expect(getItems(page, 'review')).toHaveCount(names.length);
  await expect(getItems(page, 'review')).toContainText(names.toReversed());
  await expect(getButton(page, 'Show more')).toBeHidden();
});
