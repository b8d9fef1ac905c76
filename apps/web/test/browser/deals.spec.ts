import { AUBERGE } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { getButton, getItems, getScreenTitle, getTab, getText } from '../support/locators';

test("a guest's interests give budget deals, whose cards open the hotel", async ({ page }) => {
  await page.goto('/offers');

  await getTab(page, 'My interests').tap();

  const card = getItems(page, 'deal-card');
  await expect(card).toHaveCount(1);
  for (const text of [AUBERGE.name, '20% off', '€24', 'Ends 15 Jun 2099']) {
    await expect(card).toContainText(text);
  }
  await card.tap();
  await expect(getScreenTitle(page, AUBERGE.name)).toBeVisible();
  await expect(getText(page, '20% off · Winter offer')).toBeVisible();
});

test('the interests chosen in Account select the deals', async ({ page, member }) => {
  await page.goto('/account');

  await getButton(page, 'Romantic').tap();
  await getTab(page, 'Deals').tap();
  await getTab(page, 'My interests').tap();

  await expect(getItems(page, 'deal-card')).toHaveText([/Palais Royal/]);
  expect((await member.call('GET', '/me')).interests).toEqual(['romantic']);
});
