import { getAreaPath, HOTEL_PATH } from '../support/actions';
import { TOKYO } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { dragWithTouch } from '../support/gestures';
import { getButton, getItems, getTab, getText } from '../support/locators';

const SHARE_MESSAGE = 'Hôtel Lumière, rated 8.6/10 on Guestbook';

test('Hotel detail shows the stars, room rates, facilities, rating, tips and address', async ({
  page,
}) => {
  await page.goto(HOTEL_PATH);

  await expect(page.getByRole('img', { name: '4 stars' })).toBeVisible();
  await expect(getButton(page, /^1 Market Street, Paris/)).toBeVisible();
  for (const text of [
    '€120 – €150',
    '€180',
    'Wi-Fi',
    'Pool',
    '8.6/10 Guestbook (120)',
    'Ask for a courtyard room.',
  ]) {
    await expect(getText(page, text)).toBeVisible();
  }
});

test('the carousel swipes, and opens the viewer at its current photo', async ({ page }) => {
  await page.goto(HOTEL_PATH);
  await expect(getText(page, '1 / 3')).toBeVisible();

  await dragWithTouch(page, { x: 370, y: 180 }, { x: -350 });
  await expect(getText(page, '2 / 3')).toBeVisible();
  await getButton(page, 'Photo 2 of Hôtel Lumière').click();

  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });
  await expect(viewer.getByAltText('Photo 2 of')).toHaveJSProperty('naturalWidth', 32);
  await expect(viewer.getByAltText('Photo 2 of')).toBeInViewport({ ratio: 0.9 });
  await getButton(viewer, 'Next photo').tap();
  await expect(viewer.getByAltText('Photo 3 of')).toBeInViewport({ ratio: 0.9 });
  await getButton(viewer, 'Close').tap();
  await expect(viewer).toBeHidden();
});

test('Share sends the name, the rating and the link to the share sheet', async ({
  page,
  baseURL,
}) => {
  const sharedContents = [];
  await page.exposeFunction('recordShare', content => sharedContents.push(content));
  await page.addInitScript(() => (navigator.share = content => window.recordShare(content)));
  await page.goto(HOTEL_PATH);

  await getButton(page, 'Share').tap();

  await expect
    .poll(() => sharedContents)
    .toEqual([{ title: 'Hôtel Lumière', text: SHARE_MESSAGE, url: baseURL + HOTEL_PATH }]);
});

test('Share copies the link in a browser without a share sheet', async ({
  page,
  context,
  baseURL,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await page.goto(HOTEL_PATH);

  await getButton(page, 'Share').tap();

  await expect(getText(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${SHARE_MESSAGE} ${baseURL}${HOTEL_PATH}`,
  );
});

test("a foreign rate keeps its currency's decimals, is marked, and sorts by its converted value", async ({
  page,
}) => {
  await page.goto(`${getAreaPath('/list', TOKYO)}&sort=price`);

  await expect(getItems(page, 'hotel-row')).toHaveText([
    /¥16,000≈€80/,
    /IDR\s2,400,000≈€120/,
    /KWD\s60\.125≈€160/,
  ]);
  await expect(page.getByRole('img', { name: 'Priced in another currency' })).toHaveCount(3);
});

test('a new display currency reprices the results', async ({ page }) => {
  await page.goto(`${getAreaPath('/list', TOKYO)}&sort=price`);

  await getTab(page, 'Account').tap();
  await getButton(page, 'GBP').tap();
  await getTab(page, 'Explore').tap();

  await expect(getItems(page, 'hotel-row')).toHaveText([/≈£60/, /≈£90/, /≈£120/]);
});
