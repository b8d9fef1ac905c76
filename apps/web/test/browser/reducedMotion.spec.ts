import { getAreaPath, openPreviewSheet } from '../support/actions';
import { MAISON, PARIS } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { getButton, getItems, getPin } from '../support/locators';

const FRAME_COUNT = 20;

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.beforeEach(async ({ page }) => {
  await page.goto(getAreaPath('/', PARIS));
  await expect(getPin(page, MAISON.name)).toBeInViewport();
});

/** Counts the positions inside the window at which the element is drawn over the next frames. */
function countDrawnPositions(locator) {
  return locator.evaluate(async (element, frameCount) => {
    const positions = new Set();
    for (let frame = 0; frame < frameCount || positions.size === 0; frame++) {
      await new Promise(requestAnimationFrame);
      const { x, y } = element.getBoundingClientRect();
      if (y < window.innerHeight) positions.add(`${x},${y}`);
    }
    return positions.size;
  }, FRAME_COUNT);
}

test('with reduced motion, the map jumps when it is zoomed or panned', async ({ page }) => {
  const pin = getPin(page, MAISON.name);
  // An animation would never leave its start while the clock stands still.
  await page.clock.setFixedTime(Date.now());

  for (const key of ['+', 'ArrowLeft']) {
    const initialBox = await pin.boundingBox();
    await page.getByRole('application').press(key);
    await expect.poll(() => pin.boundingBox()).not.toEqual(initialBox);
  }
  await expect(getButton(page, 'Search this area')).toBeVisible();
});

test('with reduced motion, the preview appears without sliding', async ({ page }) => {
  await openPreviewSheet(page, getPin(page, MAISON.name));
  await getButton(page, 'Close preview').tap();
  await expect(getItems(page, 'hotel-preview')).toHaveCount(0);
  const positionCount = countDrawnPositions(getItems(page, 'hotel-preview'));

  await getPin(page, MAISON.name).tap();

  expect(await positionCount).toBe(1);
});
