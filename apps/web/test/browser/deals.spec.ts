import { AUBERGE } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { getButton, getItems, getScreenTitle, getTab, getText } from '../support/locators';

test("a guest's interests give the budget deal, with its discount, price and expiry", async ({
  page,
}) => {
  await page.goto('/offers');

  await getTab(page, 'My interests').tap();

  await expect(getItems(page, 'deal-card')).toHaveText([
    /Auberge du Canal.*€24.*Ends 15 Jun 2099.*20% off/,
  ]);
});

test("a deal's card opens its hotel", async ({ page }) => {
  await page.goto('/offers');

  await getItems(page, 'deal-card').filter({ hasText: AUBERGE.name }).tap();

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
