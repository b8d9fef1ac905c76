import { postReports, postReview } from '@nightpin/api/test/support/contentFactories';
import { HOTEL_TARGET } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getButton, getItems, getText } from '../support/locators';

test('Undo after Hide puts the item back in the queue', async ({ page, backend, moderator }) => {
  const author = await backend.createMember('Ana');
  await postReports([moderator], 'review', await postReview(author, HOTEL_TARGET));
  const expectedQueue = await moderator.call('GET', '/moderation');
  await page.goto('/moderate');
  await getButton(page, 'Hide').tap();
  await expect(getText(page, 'The queue is clear')).toBeVisible();

  await getButton(page, 'Undo').tap();

  await expect(getItems(page, 'reported-item')).toBeVisible();
  expect(await moderator.call('GET', '/moderation')).toEqual(expectedQueue);
});
