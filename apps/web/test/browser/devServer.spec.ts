import { join } from 'node:path';
import { createServer } from 'vite';
import { openPreviewSheet } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { dragWithTouch, swipeFavouriteAway } from '../support/gestures';
import { getButton, getMarkers, getTab, getText } from '../support/locators';

test.use({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async baseURL({}, use) {
    const server = await createServer({
      configFile: join(import.meta.dirname, '../../../../dev/fake/vite.config.ts'),
      server: { host: '127.0.0.1', port: 0, watch: null },
      logLevel: 'warn',
    });
    await server.listen();
    await use(new URL(server.resolvedUrls.local[0]).origin);
    await server.close();
  },
});

// The dev server pre-bundles the animation libraries, so their worklets are compiled differently.
test('the dev server runs the app on the fake API, with the sheet and the swipe row', async ({
  page,
}) => {
  await page.goto('/');

  await openPreviewSheet(page, getMarkers(page, 'price').first());
  await getButton(page, /^Save .* to favourites$/).tap();
  await getTab(page, 'Favourites').tap();
  await swipeFavouriteAway(page, dragWithTouch);

  await expect(getText(page, /^No favourites yet/)).toBeVisible();
});
