import { PALAIS, PARIS } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { getCentre } from '../support/gestures';
import { getButton, getHotelRow, getItems, getPin } from '../support/locators';

const { lat, lng } = PARIS;
/** So wide that the best-rated hotel's label leaves no room for the other four. */
const WIDE_MAP_PATH = `/?bbox=${[lng - 0.15, lat - 0.15, lng + 0.15, lat + 0.15].join('_')}`;

/** Shows the Palais alone and then among the others. Returns the centre that its label had. */
async function shrinkPinToDot(page) {
  await page.goto(`${WIDE_MAP_PATH}&stars=5`);
  await expect(getPin(page, PALAIS.name)).toBeInViewport();
  const centre = await getCentre(getPin(page, PALAIS.name));
  await getButton(page, '5 stars').tap();
  await expect(getPin(page, PALAIS.name)).toHaveCount(0);
  return centre;
}

test('a label that would cover another becomes a dot at its position', async ({ page }) => {
  const centre = await shrinkPinToDot(page);

  const hasDot = await page
    .locator('.map-dots path')
    .evaluateAll((paths, point) => paths.some(path => path.isPointInFill(point)), centre);

  expect(hasDot).toBe(true);
});

test('a tap on a dot previews its hotel', async ({ page }) => {
  const { x, y } = await shrinkPinToDot(page);

  await page.touchscreen.tap(x, y);

  await expect(getHotelRow(getItems(page, 'hotel-preview'), PALAIS.name)).toBeVisible();
});
