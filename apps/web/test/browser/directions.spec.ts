import { HOTEL_PATH } from '../support/actions';
import { LUMIERE } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { getButton, getItems, getText } from '../support/locators';

test.use({ permissions: [] });

async function openDirectionsFrom(page, startName) {
  await page.goto(`${HOTEL_PATH}/directions`);
  await expect(getText(page, 'Where do you start?')).toBeVisible();
  await page.getByRole('searchbox').fill(startName);
  await getButton(page, new RegExp(`^${startName}`)).tap();
}

test('without a location, the route begins at the start that the user picks', async ({ page }) => {
  await openDirectionsFrom(page, 'Louvre');

  await expect(getItems(page, 'route-summary')).toContainText('300 m');
});

test('a failed route offers the maps app, with the destination and the mode', async ({
  page,
  allowConsoleMessage,
}) => {
  allowConsoleMessage(/Failed to load resource.*\/route\?/);
  const openedUrls = [];
  await page.exposeFunction('recordUrl', url => openedUrls.push(decodeURIComponent(url)));
  await page.addInitScript(() => (window.open = url => window.recordUrl(url)));
  await openDirectionsFrom(page, 'Rome');

  await getButton(page, 'Walking').tap();
  await expect(getText(page, 'Directions unavailable')).toBeVisible();
  await getButton(page, 'Open in maps app').tap();

  await expect.poll(() => openedUrls).toHaveLength(1);
  expect(openedUrls[0]).toContain(`${LUMIERE.lat},${LUMIERE.lng}`);
  expect(openedUrls[0]).toMatch(/travelmode=walking|dirflg=w/);
});
