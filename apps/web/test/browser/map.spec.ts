import { expectPinLabels, getAreaPath, openPreviewSheet, searchFor } from '../support/actions';
import { LUMIERE, PARIS, TOKYO } from '../support/catalogue';
import { DESKTOP, PHONE } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { dragWithMouse, dragWithTouch, getCentre } from '../support/gestures';
import {
  getButton,
  getHotelRow,
  getItems,
  getMarkers,
  getPin,
  getScreenTitle,
  getText,
} from '../support/locators';
import { holdNextRequest, recordRequests } from '../support/network';

const PARIS_MAP_PATH = getAreaPath('/', PARIS);
const SLIDER_STEP_COUNT = 42;

async function dragThumb(page, drag, name, stepCount) {
  const track = await page.getByRole('slider', { name }).locator('..').boundingBox();
  const start = await getCentre(page.getByRole('slider', { name }));
  await drag(page, start, { x: (track.width / SLIDER_STEP_COUNT) * stepCount });
}

test('dragging the slider filters the pins without a search', async ({ page }) => {
  await page.goto(PARIS_MAP_PATH);
  await expect(getText(page, '5 hotels')).toBeVisible();
  const searches = recordRequests(page, '/hotels');

  await dragThumb(page, dragWithTouch, 'Lowest price', 5);
  await dragThumb(page, dragWithMouse, 'Highest price', -30);

  await expect(getText(page, /^€50 – €120/)).toBeVisible();
  await expect(getText(page, '3 hotels')).toBeVisible();
  await expectPinLabels(page, ['€30', '€80', '€120']);
  expect(searches).toEqual([]);
});

test('a pan searches only after "Search this area"', async ({ page }) => {
  await page.goto(PARIS_MAP_PATH);
  await expect(getMarkers(page, 'price')).toHaveCount(5);
  const searches = recordRequests(page, '/hotels');

  await dragWithTouch(page, { x: 380, y: 160 }, { x: -370 });
  await expect(getButton(page, 'Search this area')).toBeVisible();
  expect(searches).toEqual([]);
  await getButton(page, 'Search this area').tap();

  await expect(getText(page, 'No hotels in this area')).toBeVisible();
  expect(searches).toHaveLength(1);
});

test('turning the phone keeps the area that the user moved to', async ({ page }) => {
  await page.goto(PARIS_MAP_PATH);
  await expect(getMarkers(page, 'user')).toBeInViewport();
  await dragWithTouch(page, { x: 30, y: 100 }, { y: 700 });
  await getButton(page, 'Search this area').tap();
  await expect(getText(page, '0 hotels')).toBeVisible();

  await page.setViewportSize({ width: PHONE.viewport.height, height: PHONE.viewport.width });

  await expect(page.getByRole('banner')).toBeVisible();
  await expect(getMarkers(page, 'user')).toBeAttached();
  await expect(getMarkers(page, 'user')).not.toBeInViewport();
});

test('the location button searches around the user', async ({ page }) => {
  await page.goto(getAreaPath('/', TOKYO));
  await expect(getText(page, '3 hotels')).toBeVisible();

  await getButton(page, 'Show my location').tap();

  await expect(getMarkers(page, 'user')).toBeInViewport();
  await expect(getPin(page, LUMIERE.name)).toBeInViewport();
});

test('a pin opens the preview, and the preview opens the hotel', async ({ page }) => {
  await page.goto(PARIS_MAP_PATH);

  await getPin(page, LUMIERE.name).tap();
  const preview = getHotelRow(getItems(page, 'hotel-preview'), LUMIERE.name);
  await expect(preview).toHaveAccessibleName(/4 stars.*8\.6\/10.*€120/);
  await preview.tap();

  await expect(getScreenTitle(page, LUMIERE.name)).toBeVisible();
});

test('a drag downwards closes the preview', async ({ page }) => {
  await page.goto(PARIS_MAP_PATH);
  await openPreviewSheet(page, getPin(page, LUMIERE.name));

  await dragWithTouch(page, await getCentre(getItems(page, 'hotel-preview')), { y: 130 });

  await expect(getItems(page, 'hotel-preview')).toHaveCount(0);
  await expect(getPin(page, LUMIERE.name)).toBeVisible();
});

test('the preview steps through three hotels at one position', async ({ page }) => {
  await page.goto(getAreaPath('/', TOKYO));

  await getMarkers(page, 'price').tap();

  for (const [index, name] of ['Yen Inn', 'Rupiah Lodge', 'Dinar House'].entries()) {
    await expect(getItems(page, 'hotel-preview')).toHaveText(
      new RegExp(`${name}.*${index + 1} of 3`),
    );
    await getButton(page, 'Next hotel').tap();
  }
});

test('the late reply to an earlier search is dropped', async ({ page }) => {
  const releaseFirstSearch = await holdNextRequest(page, '/hotels');
  const firstSearch = page.waitForRequest('/hotels?*');
  await page.goto(PARIS_MAP_PATH);
  const firstRequest = await firstSearch;
  await searchFor(page, 'Tokyo');
  await expect(getText(page, '3 hotels')).toBeVisible();

  releaseFirstSearch();
  await (await firstRequest.response()).finished();

  await getButton(page, 'List').tap();
  await expect(getItems(page, 'hotel-row')).toHaveCount(3);
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('the map first opens on the world', async ({ page }) => {
    await page.goto('/');

    await expect(getText(page, '1,229 hotels')).toBeVisible();
  });

  test('the map later opens on the last viewed area', async ({ page }) => {
    await page.goto(getAreaPath('/', TOKYO));
    await expect(getText(page, '3 hotels')).toBeVisible();

    await page.goto('/');

    await expect(getPin(page, 'Yen Inn')).toBeInViewport();
  });
});

test.describe('on a desktop', () => {
  test.use(DESKTOP);

  test('a hotel opens beside the map, with its pin highlighted', async ({ page }) => {
    await page.goto('/');

    await getHotelRow(page, LUMIERE.name).click();

    await expect(getScreenTitle(page, LUMIERE.name)).toBeVisible();
    await expect(getMarkers(page, 'selected')).toHaveText('€120');
  });
});
