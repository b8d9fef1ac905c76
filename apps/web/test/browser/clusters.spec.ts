import { getAreaPath, searchFor } from '../support/actions';
import { DUBAI, ROME } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { getButton, getItems, getMarkers, getText } from '../support/locators';
import { recordRequests } from '../support/network';

const ZOOM_BANNER = 'Zoom in to see every hotel';

async function sumClusterCounts(page) {
  const labels = await getMarkers(page, 'cluster').allTextContents();
  return labels.reduce((sum, label) => sum + parseInt(label), 0);
}

test('clusters account for every hotel, and follow the filter without a search', async ({
  page,
}) => {
  await page.goto(getAreaPath('/', ROME));
  await expect.poll(() => sumClusterCounts(page)).toBe(720);
  const searches = recordRequests(page, '/hotels');

  await getButton(page, '5 stars').tap();

  await expect.poll(() => sumClusterCounts(page)).toBe(144);
  await expect(getMarkers(page, 'cluster').first()).toContainText('from €250');
  expect(searches).toEqual([]);
});

test('a tap on a cluster zooms in to price pins, and the banner goes', async ({ page }) => {
  await page.goto(getAreaPath('/', ROME));
  await expect(getText(page, ZOOM_BANNER)).toBeVisible();

  await getMarkers(page, 'cluster').first().tap();

  await expect(getMarkers(page, 'cluster')).toHaveCount(0);
  await expect(getMarkers(page, 'price').first()).toBeInViewport();
  await expect(getText(page, ZOOM_BANNER)).toBeHidden();
});

test('the List says how many it shows, and offers the rest after a filter change', async ({
  page,
}) => {
  await page.goto(`${getAreaPath('/list', ROME)}&sort=price`);
  await expect(getText(page, /^Showing \d+ of 720\./)).toBeVisible();

  await getButton(page, '5 stars').tap();
  await expect(getText(page, /^\d+ more hotels match$/)).toBeVisible();
  await getButton(page, 'Search this area').tap();

  await expect(getText(page, /^Showing \d+ of 144\./)).toBeVisible();
  await expect(getItems(page, 'hotel-row').first()).toContainText('€250');
});

test('a big city opens on price pins, and one tap widens it to all its hotels', async ({
  page,
}) => {
  await page.goto('/');
  await searchFor(page, 'Rome');
  await expect(getButton(page, 'All 720 in Rome')).toBeVisible();
  await expect(getMarkers(page, 'price').filter({ hasText: '€250' }).first()).toBeVisible();
  await expect(getMarkers(page, 'cluster')).toHaveCount(0);

  await getButton(page, 'All 720 in Rome').tap();

  await expect.poll(() => sumClusterCounts(page)).toBe(720);
});

test('501 hotels at one position open as a List', async ({ page }) => {
  await page.goto(getAreaPath('/', DUBAI));

  await getButton(page, '501 hotels from €50').tap();

  await expect(getText(page, /^Showing \d+ of 501\./)).toBeVisible();
  await expect(getItems(page, 'hotel-row').first()).toBeVisible();
});
