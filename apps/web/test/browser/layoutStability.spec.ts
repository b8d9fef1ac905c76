import { getAreaPath } from '../support/actions';
import { ROME } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { getItems, getText } from '../support/locators';
import { holdNextRequest } from '../support/network';

/** Runs in the page. Collects the vertical distance of each later layout shift in `shiftDistances`. */
async function recordLayoutShifts() {
  await document.fonts.ready;
  window.shiftDistances = [];
  new PerformanceObserver(entries => {
    for (const source of entries.getEntries().flatMap(entry => entry.sources)) {
      window.shiftDistances.push(Math.abs(source.currentRect.y - source.previousRect.y));
    }
  }).observe({ type: 'layout-shift' });
}

/** Runs in the page. An observer receives a shift only after its frame has been painted. */
async function listLayoutShifts() {
  await new Promise(requestAnimationFrame);
  await new Promise(resolve => requestIdleCallback(resolve));
  return window.shiftDistances;
}

test("the List's notes arrive without moving its content", async ({ page }) => {
  const noteLineHeight = 16;
  const releaseSearch = await holdNextRequest(page, '/hotels');
  await page.goto(getAreaPath('/list', ROME));
  await expect(getText(page, 'Sort by')).toBeVisible();
  await page.evaluate(recordLayoutShifts);

  releaseSearch();

  await getItems(page, 'hotel-row').first().scrollIntoViewIfNeeded();
  const distances = await page.evaluate(listLayoutShifts);
  expect(distances.filter(distance => distance >= noteLineHeight)).toEqual([]);
});
