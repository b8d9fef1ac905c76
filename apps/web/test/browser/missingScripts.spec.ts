import { saveFavourites } from '../support/actions';
import { LUMIERE } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { getButton, getTab, getText } from '../support/locators';

// The connection can drop before the service worker has saved the scripts that load on demand.
test.beforeEach(async ({ page, allowConsoleMessage }) => {
  allowConsoleMessage(/SwipeToRemove|PhotoViewer/);
  await page.route(/\/assets\/(SwipeToRemove|PhotoViewer)-/, route => route.abort());
});

test('a favourite can be removed without the swipe script', async ({ page }) => {
  await page.goto('/list');
  await saveFavourites(page, [LUMIERE]);
  const importFailure = page.waitForEvent('console', message =>
    message.text().includes('dynamically imported'),
  );
  await getTab(page, 'Favourites').tap();
  await importFailure;

  await getButton(page, `Remove ${LUMIERE.name} from favourites`).tap();
  await expect(getText(page, 'Removed from favourites')).toBeVisible();
});

test('a photo viewer that cannot load says so', async ({ page }) => {
  await page.goto(`/hotel/${LUMIERE.id}`);
  await getButton(page, `Photo 1 of ${LUMIERE.name}`).tap();
  await expect(page.getByText('The photo viewer didn’t load')).toBeVisible();
});
