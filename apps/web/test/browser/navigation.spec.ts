import { getAreaPath, HOTEL_PATH, searchFor } from '../support/actions';
import { LUMIERE, ROME } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getHotelRow,
  getItems,
  getPin,
  getScreenTitle,
  getTab,
  getText,
} from '../support/locators';

/** Returns a row that is far below the List's first screen. */
async function openScrolledList(page) {
  const row = getButton(page, /^Residence 2-100 /);
  await page.goto(`${getAreaPath('/list', ROME)}&sort=price`);
  await getItems(page, 'hotel-row').first().hover();
  const { height } = await getItems(page, 'hotel-row').first().boundingBox();
  await page.mouse.wheel(0, 20 * height);
  await expect(row).toBeInViewport();
  return row;
}

test("the map's address restores its area and filter on another device", async ({ page }) => {
  await page.goto('/');
  await searchFor(page, 'Tokyo');
  await expect(getText(page, '3 hotels')).toBeVisible();
  await getButton(page, '4 stars').tap();
  await page.getByRole('slider', { name: 'Lowest price' }).press('PageUp');
  await expect(page).toHaveURL(/price=50_1000/);

  await page.evaluate(() => localStorage.clear());
  await page.reload();

  await expect(getPin(page, 'Yen Inn')).toBeInViewport();
  await expect(getButton(page, '4 stars')).toHaveAttribute('aria-pressed', 'true');
  await expect(getText(page, /^€50 – €1,000\+/)).toBeVisible();
});

test('Back leads from a linked hotel to the map', async ({ page }) => {
  await page.goto(HOTEL_PATH);
  await expect(page).toHaveTitle('Hôtel Lumière · Nightpin');

  await getButton(page, 'Back').tap();

  await expect(getPin(page, LUMIERE.name)).toBeInViewport();
});

test('Back returns to the same position in the List', async ({ page }) => {
  const row = await openScrolledList(page);
  await row.tap();

  await getButton(page, 'Back').tap();

  await expect(row).toBeInViewport();
});

test('Back shows the rows of a List that was left while it scrolled', async ({ page }) => {
  await page.clock.install();
  const row = await openScrolledList(page);
  await row.evaluate(async button => {
    button.scrollIntoView({ block: 'start' });
    await new Promise(resolve => addEventListener('scrollend', resolve, { capture: true }));
    button.click();
  });
  await expect(getButton(page, 'Directions')).toBeVisible();
  // Runs the timers that follow a scroll while the List is covered.
  await page.clock.runFor(1_000);

  await getButton(page, 'Back').tap();

  await expect(row).toBeInViewport();
});

test("the browser's Back and Forward retrace the screens", async ({ page }) => {
  const landmarks = [
    getPin(page, LUMIERE.name),
    getHotelRow(page, LUMIERE.name),
    getScreenTitle(page, LUMIERE.name),
    getItems(page, 'route-summary'),
  ];
  await page.goto('/');
  await getButton(page, 'List').tap();
  await getHotelRow(page, LUMIERE.name).tap();
  await getButton(page, 'Directions').tap();
  await expect(page).toHaveURL(`${HOTEL_PATH}/directions`);

  for (const landmark of landmarks.toReversed().slice(1)) {
    await page.goBack();
    await expect(landmark).toBeVisible();
  }
  for (const landmark of landmarks.slice(1)) {
    await page.goForward();
    await expect(landmark).toBeVisible();
  }
});

test("the browser's Back returns to the previous tab", async ({ page }) => {
  await page.goto('/offers');
  await getTab(page, 'Favourites').tap();
  await getTab(page, 'Account').tap();
  await expect(page).toHaveURL('/account');

  await page.goBack();

  await expect(getScreenTitle(page, 'Favourites')).toBeVisible();
});

test('a link to an unknown hotel says so', async ({ page, allowConsoleMessage }) => {
  allowConsoleMessage(/status of 404/);

  await page.goto('/hotel/999999');

  await expect(getText(page, 'We can’t find that page')).toBeVisible();
});
