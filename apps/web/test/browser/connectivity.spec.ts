import { REQUEST_TIMEOUT_MS } from '@nightpin/core';
import { HOTEL_PATH, saveFavourites } from '../support/actions';
import { AUBERGE, LUMIERE } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { getButton, getHotelRow, getScreenTitle, getText } from '../support/locators';
import { interceptNextRequest, reloadOffline } from '../support/network';

const OFFLINE_BANNER = 'Offline — showing saved results';
const TILE_SET_PATH = '/basemap/tiles.json';

test('a slow call shows a spinner, times out after 15 s and can be retried', async ({ page }) => {
  await page.clock.install();
  const hotelRequest = page.waitForRequest(`/hotels/${LUMIERE.id}?*`);
  await interceptNextRequest(page, `/hotels/${LUMIERE.id}`, () => {});
  // Any reply after the timeout would make the app repeat the call by itself.
  await page.route(/\/(health|about)$/, () => {});
  await page.goto(HOTEL_PATH);
  await hotelRequest;
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

  await page.clock.fastForward(REQUEST_TIMEOUT_MS);

  await expect(getText(page, /^That took too long\./)).toBeVisible();
  await getButton(page, 'Try again').tap();
  await expect(getScreenTitle(page, LUMIERE.name)).toBeVisible();
});

test('a photo that failed to load appears after reconnecting', async ({
  page,
  context,
  allowConsoleMessage,
}) => {
  allowConsoleMessage(/ERR_INTERNET_DISCONNECTED/);
  await page.route('/media/**', route => route.abort('internetdisconnected'));
  await Promise.all([page.waitForEvent('requestfailed'), page.goto('/list')]);
  const photo = getHotelRow(page, LUMIERE.name).locator('img');
  await expect(photo).toHaveCount(0);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  await page.unroute('/media/**');

  await context.setOffline(false);

  await expect.poll(() => photo.evaluate(image => image.naturalWidth)).toBeGreaterThan(0);
});

test('the basemap is requested again after reconnecting', async ({
  page,
  context,
  allowConsoleMessage,
}) => {
  allowConsoleMessage(/ERR_INTERNET_DISCONNECTED/);
  await Promise.all([page.waitForResponse(TILE_SET_PATH), page.goto('/')]);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();

  const [response] = await Promise.all([
    page.waitForResponse(TILE_SET_PATH),
    context.setOffline(false),
  ]);

  expect(response.ok()).toBe(true);
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });
  test.beforeEach(({ allowConsoleMessage }) =>
    allowConsoleMessage(/ERR_INTERNET_DISCONNECTED|ERR_FAILED.*\/media\//),
  );

  test('a favourite that was never opened still shows its address', async ({ page, member }) => {
    await member.call('PUT', `/me/favourites/${LUMIERE.id}`);
    await page.goto('/favourites');
    await page.waitForFunction(key => key in localStorage, `nightpin/hotel/${LUMIERE.id}`);

    await reloadOffline(page);
    await getHotelRow(page, LUMIERE.name).tap();

    await expect(getButton(page, /^1 Market Street, Paris/)).toBeVisible();
  });

  test("the map finds the basemap in the browser's cache", async ({ page }) => {
    await Promise.all([page.waitForResponse(TILE_SET_PATH), page.goto('/')]);

    const [response] = await Promise.all([
      page.waitForResponse(TILE_SET_PATH),
      reloadOffline(page),
    ]);

    expect(response.ok()).toBe(true);
  });

  test('favourite changes survive a restart, and reach the server without a tap', async ({
    page,
    context,
    member,
  }) => {
    await member.call('PUT', `/me/favourites/${LUMIERE.id}`);
    await page.goto('/list');
    await expect(getButton(page, `Remove ${LUMIERE.name} from favourites`)).toBeVisible();
    await reloadOffline(page);
    await saveFavourites(page, [AUBERGE]);
    await getButton(page, `Remove ${LUMIERE.name} from favourites`).tap();
    await expect(getButton(page, `Save ${LUMIERE.name} to favourites`)).toBeVisible();
    await page.reload();
    await expect(getText(page, OFFLINE_BANNER)).toBeVisible();

    await context.setOffline(false);

    await expect
      .poll(() => member.call('GET', '/me/favourites'))
      .toMatchObject({ items: [{ hotelId: AUBERGE.id }] });
    await expect(getText(page, OFFLINE_BANNER)).toBeHidden();
  });
});
