import {
  postComment,
  postPhoto,
  postReports,
  postReview,
  SMALL_JPEG,
} from '@nightpin/api/test/support/contentFactories';
import {
  chooseFile,
  clickInDialog,
  HOTEL_PATH,
  HOTEL_TARGET,
  openPreviewSheet,
  saveFavourites,
} from '../support/actions';
import { expectNoViolations } from '../support/axe';
import { AUBERGE, LUMIERE, PALAIS } from '../support/catalogue';
import { DESKTOP, PHONE } from '../support/devices';
import { test } from '../support/fixtures';
import {
  getButton,
  getField,
  getItems,
  getMarkers,
  getPin,
  getTab,
  getText,
} from '../support/locators';

for (const [deviceName, device] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test.describe(`on a ${deviceName}, light and dark, axe finds no violation in`, () => {
    test.use(device);

    test('the Map, the preview and Search', async ({ page }) => {
      await page.goto('/');
      await expectNoViolations(getMarkers(page, 'price'));
      await getButton(page, /^Change the currency/).click();
      await expectNoViolations(page.getByRole('dialog'));
      await page.keyboard.press('Escape');
      await openPreviewSheet(page, getPin(page, PALAIS.name));
      await expectNoViolations(getItems(page, 'hotel-preview'));
      await getButton(page, /^Search: /).click();
      await page.getByRole('searchbox').fill('Dubai');
      await expectNoViolations(getButton(page, /^Dubai/));
      await getButton(page, /^Dubai/).click();
      await expectNoViolations(getMarkers(page, 'cluster'));
    });

    test('the List, Deals, Favourites and Compare', async ({ page }) => {
      await page.goto('/list');
      await saveFavourites(page, [LUMIERE, AUBERGE]);
      await expectNoViolations(getItems(page, 'hotel-row'));
      await getTab(page, 'Deals').click();
      await expectNoViolations(getItems(page, 'deal-card'));
      await getButton(page, 'Change').click();
      await expectNoViolations(getText(page, 'Pick a city'));
      await getTab(page, 'Favourites').click();
      await expectNoViolations(getItems(page, 'swipeable-row'));
      await getButton(page, 'Compare').click();
      await expectNoViolations(page.getByRole('checkbox'));
      await getButton(page, 'Compare 2 hotels').click();
      await expectNoViolations(getText(page, 'Lowest'));
    });

    test('Hotel detail, the viewer, Directions, the City guide and Place detail', async ({
      page,
      member,
    }) => {
      await postComment(member, await postReview(member, HOTEL_TARGET));
      await postPhoto(member, HOTEL_TARGET);
      await page.goto(HOTEL_PATH);
      await getButton(page, '1 comment').click();
      await expectNoViolations(getItems(page, 'comment'));
      await getButton(page, 'Photo 1 of Hôtel Lumière').click();
      await expectNoViolations(page.getByRole('dialog'));
      await clickInDialog(page, 'Close');
      await getButton(page, 'Directions').click();
      await expectNoViolations(getItems(page, 'route-step'));
      await getButton(page, 'Back').click();
      await getButton(page, /^Guide to Paris/).click();
      await expectNoViolations(page.getByRole('link', { name: 'Review of' }));
      await getItems(page, 'ranked-place').first().click();
      await expectNoViolations(getText(page, 'An art museum.'));
    });

    test("Write review, Add photo and a review's dialogs", async ({ page, backend, member }) => {
      await postComment(member, await postReview(await backend.createMember('Ana'), HOTEL_TARGET));
      await page.goto(HOTEL_PATH);
      await getButton(page, 'Options for Ana’s review').click();
      await expectNoViolations(page.getByRole('dialog'));
      await clickInDialog(page, 'Report');
      await expectNoViolations(page.getByRole('radio'));
      await clickInDialog(page, 'Cancel');
      await getButton(page, 'Write review').click();
      await getButton(page, 'Submit review').click();
      await expectNoViolations(page.getByRole('alert'));
      await getButton(page, 'Back').click();
      await getTab(page, 'Photos').click();
      await getButton(page, 'Add photo').click();
      await chooseFile(page, 'Library', SMALL_JPEG);
      await expectNoViolations(page.getByAltText('The photo that you chose'));
    });

    test('the empty, error and offline states', async ({ page, allowConsoleMessage }) => {
      allowConsoleMessage(/ERR_FAILED/);
      await page.route(/\/(hotels|deals|health|about|tiles\.json)(\?|$)/, route => route.abort());
      await page.goto('/list');
      await expectNoViolations(getText(page, 'No results yet'));
      await getTab(page, 'Deals').click();
      await expectNoViolations(getButton(page, 'Try again'));
      await getTab(page, 'Favourites').click();
      await expectNoViolations(getText(page, /^No favourites yet/));
    });

    test("a guest's Account and Sign in", async ({ page, backend }) => {
      await page.goto('/account');
      await expectNoViolations(getButton(page, 'Sign in'));
      await getButton(page, 'Sign in').click();
      await getField(page, 'Email address').fill('mia@example.com');
      await expectNoViolations(getButton(page, 'Send code'));
      await getButton(page, 'Send code').click();
      await expectNoViolations(getField(page, 'Sign-in code'));
      await getField(page, 'Sign-in code').fill(backend.inbox.getCode('mia@example.com'));
      await expectNoViolations(getField(page, 'Display name'));
    });

    test('Moderation, Account, its dialogs and its lists', async ({ page, backend, moderator }) => {
      const author = await backend.createMember('Ana');
      await postReports([moderator], 'review', await postReview(author, HOTEL_TARGET));
      await postPhoto(moderator, HOTEL_TARGET);
      await moderator.call('PUT', `/me/blocks/${author.id}`);
      await page.goto('/moderate');
      await expectNoViolations(getItems(page, 'reported-item'));
      await getTab(page, 'Account').click();
      await expectNoViolations(getButton(page, 'My content'));
      for (const name of ['Change your name', 'Delete account']) {
        await getButton(page, name).click();
        await expectNoViolations(page.getByRole('dialog'));
        await clickInDialog(page, 'Cancel');
      }
      await getButton(page, 'My content').click();
      await expectNoViolations(getItems(page, 'my-content'));
      await getButton(page, 'Back').click();
      await getButton(page, 'Blocked members').click();
      await expectNoViolations(getButton(page, 'Unblock'));
    });
  });
}

test("axe finds no violation in a hotel's enlarged map, which only a phone has", async ({
  page,
}) => {
  await page.goto(HOTEL_PATH);
  await getButton(page, 'Enlarge the map').click();
  await expectNoViolations(page.getByRole('dialog'));
});

test('axe finds no violation in the Filters dialog, which only a short window has', async ({
  page,
}) => {
  await page.setViewportSize({ width: 667, height: 375 });
  await page.goto('/');
  await getButton(page, /^Filters · /).click();
  await expectNoViolations(page.getByRole('dialog'));
});
