import { postComment, postReview } from '@nightpin/api/test/support/contentFactories';
import { clickInDialog, HOTEL_PATH, HOTEL_TARGET } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getItems } from '../support/locators';

async function openOwnCommentMenu(page, member) {
  await postComment(member, await postReview(member, HOTEL_TARGET));
  await page.goto(HOTEL_PATH);
  await getButton(page, '1 comment').tap();
  await getButton(page, 'Options for Mia’s comment').tap();
}

test('a member posts a comment', async ({ page, backend, member }) => {
  await postReview(await backend.createMember('Ana'), HOTEL_TARGET);
  await page.goto(HOTEL_PATH);

  await getButton(page, 'Comment').tap();
  await getField(page, 'Your comment').fill('Which floor?');
  await getButton(page, 'Post comment').tap();

  await expect(getButton(page, '1 comment')).toBeVisible();
  await expect(getField(page, 'Your comment')).toBeEmpty();
  expect((await member.call('GET', '/me/content')).items).toMatchObject([
    { comment: { body: 'Which floor?' } },
  ]);
});

test('a member edits their comment', async ({ page, member }) => {
  await openOwnCommentMenu(page, member);

  await clickInDialog(page, 'Edit');
  await getField(page.getByRole('dialog'), 'Your comment').fill('Which room?');
  await clickInDialog(page, 'Save');

  await expect(getItems(page, 'comment')).toHaveText([/Which room\?/]);
});

test('a member deletes their comment', async ({ page, member }) => {
  await openOwnCommentMenu(page, member);

  await clickInDialog(page, 'Delete', 'Delete');

  await expect(getItems(page, 'comment')).toHaveCount(0);
  expect((await member.call('GET', '/me/content')).items).toMatchObject([{ itemType: 'review' }]);
});
