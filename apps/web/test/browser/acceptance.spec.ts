import {
  postPhoto,
  postReports,
  postReview,
  REVIEW_BODY,
} from '@nightpin/api/test/support/contentFactories';
import {
  clickInDialog,
  expectPinLabels,
  getAreaPath,
  HOTEL_PATH,
  HOTEL_TARGET,
  saveFavourites,
  searchFor,
  signIn,
  submitReview,
} from '../support/actions';
import { AUBERGE, LUMIERE, PALAIS, PARIS } from '../support/catalogue';
import { PHONE } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { getCentre } from '../support/gestures';
import {
  getButton,
  getField,
  getHotelRow,
  getItems,
  getMarkers,
  getTab,
  getText,
} from '../support/locators';
import { recordRequests, reloadOffline } from '../support/network';

function hasPaintedPixels(canvas) {
  // Reads a copy, because Chromium logs a warning when one canvas is read repeatedly.
  const context = new OffscreenCanvas(canvas.width, canvas.height).getContext('2d');
  context.drawImage(canvas, 0, 0);
  const { data } = context.getImageData(0, 0, canvas.width, canvas.height);
  return data.some(channel => channel > 0);
}

test('check 1: the map centres on the user and shows hotel pins with prices', async ({ page }) => {
  await page.goto('/');

  await expectPinLabels(page, ['€20', '€30', '€80', '€120', '€420']);
  const userMarker = await getCentre(getMarkers(page, 'user'));
  const searchBar = await getCentre(getButton(page, /^Search: /));
  const filterBar = await getCentre(getText(page, '5 hotels'));
  expect(Math.abs(userMarker.x - PHONE.viewport.width / 2)).toBeLessThan(2);
  expect(Math.abs(userMarker.y - (searchBar.y + filterBar.y) / 2)).toBeLessThan(20);
});

test('check 2: stars 4 and 5 leave only those pins, with no network call', async ({ page }) => {
  await Promise.all([page.waitForResponse('/about'), page.goto('/')]);
  await expect(getMarkers(page, 'price')).toHaveCount(5);
  const apiCalls = [];
  page.on('request', request => request.resourceType() === 'xhr' && apiCalls.push(request.url()));

  await getButton(page, '4 stars').tap();
  await getButton(page, '5 stars').tap();

  await expectPinLabels(page, ['€120', '€420']);
  await expect(page).toHaveURL(/stars=4_5/);
  expect(apiCalls).toEqual([]);
});

test('check 3: at 50–120 the List has the overlapping rates in ascending order', async ({
  page,
}) => {
  await page.goto(`${getAreaPath('/', PARIS)}&price=50_120`);

  await getButton(page, 'List').tap();
  await getButton(page, 'Price').tap();

  // 30–50 and 120–180 touch the range at its ends; 20–40 and 420–900 lie outside it.
  await expect(getItems(page, 'hotel-row')).toHaveText([
    /Auberge du Canal.*€30/,
    /Maison Marais.*€80/,
    /Hôtel Lumière.*€120/,
  ]);
});

test("check 4: a guest's favourite is listed and survives a restart", async ({ page }) => {
  await page.goto(HOTEL_PATH);

  await saveFavourites(page, [LUMIERE]);
  await getButton(page, 'Back').tap();
  await getTab(page, 'Favourites').tap();
  await expect(getItems(page, 'hotel-row')).toHaveText([/Hôtel Lumière/]);

  await expect(page).toHaveURL('/favourites');
  await page.reload();
  await expect(getItems(page, 'hotel-row')).toHaveText([/Hôtel Lumière/]);
});

test('check 5: a review of 25 characters is published and counts in the rating', async ({
  page,
  backend,
}) => {
  await postReview(await backend.createMember('Ana'), HOTEL_TARGET, { rating: 5 });
  await page.goto('/sign-in');
  await signIn(page, backend, 'mia@example.com');
  await getField(page, 'Display name').fill('Mia');
  await getButton(page, 'Continue').tap();
  await getButton(page, 'List').tap();
  await getHotelRow(page, LUMIERE.name).tap();

  await getButton(page, 'Write review').tap();
  await submitReview(page, { rating: 4, body: 'Lovely stay by the river.' });

  await expect(getItems(page, 'review').first()).toHaveText(
    /Mia.*Published.*Lovely stay by the river\./,
  );
  await expect(getText(page, '4.5/5 Nightpin (2)')).toBeVisible();
});

test('check 6: a body of 10 characters states the minimum and saves nothing', async ({
  page,
  member,
}) => {
  const reviewRequests = recordRequests(page, '/reviews');
  await page.goto(`/write-review${HOTEL_PATH}`);

  await submitReview(page, { rating: 4, body: 'Very nice.' });

  await expect(page.getByRole('alert')).toHaveText('Write at least 20 characters.');
  expect((await member.call('GET', '/me/content')).items).toEqual([]);
  expect(reviewRequests).toEqual([]);
});

test('check 7: walking directions show a route line, a distance and a duration', async ({
  page,
}) => {
  await page.goto(HOTEL_PATH);
  await getButton(page, 'Directions').tap();
  await getButton(page, 'Driving').tap();
  await expect(getItems(page, 'route-summary')).toContainText('600 m');

  await getButton(page, 'Walking').tap();

  // The footpath is the diagonal of a 300 m block.
  await expect(getItems(page, 'route-summary')).toHaveText(/5 min.*430 m/);
  await expect(getItems(page, 'route-step').first()).toContainText('Garden Path');
  await expect
    .poll(() => page.locator('.map-route canvas:visible').evaluate(hasPaintedPixels))
    .toBe(true);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('check 8: offline, the saved results and the banner show, and Write review is disabled', async ({
    page,
    allowConsoleMessage,
  }) => {
    allowConsoleMessage(/ERR_INTERNET_DISCONNECTED/);
    await page.goto('/list');
    await searchFor(page, 'Tokyo');
    await getHotelRow(page, 'Yen Inn').tap();
    await expect(getButton(page, 'Write review')).toBeEnabled();
    await page.goBack();

    await reloadOffline(page);

    await expect(getText(page, 'Offline — showing saved results')).toBeVisible();
    await expect(getItems(page, 'hotel-row')).toHaveCount(3);
    await getHotelRow(page, 'Yen Inn').tap();
    await expect(getButton(page, 'Write review')).toBeDisabled();
  });
});

test.describe(() => {
  test.use({ permissions: [] });

  test('check 9: with location denied, Deals shows a city picker', async ({ page }) => {
    await page.goto('/');

    await getTab(page, 'Deals').tap();
    await expect(getText(page, 'Pick a city')).toBeVisible();
    await expect(getItems(page, 'deal-card')).toHaveCount(0);

    await page.getByRole('searchbox').fill('par');
    await getButton(page, /^Paris/).tap();
    await expect(getItems(page, 'deal-card')).toHaveCount(2);
  });
});

test("check 10: a photo deleted in Account leaves the hotel's gallery", async ({
  page,
  member,
}) => {
  await postPhoto(member, HOTEL_TARGET);
  await page.goto('/list');
  await getHotelRow(page, LUMIERE.name).tap();
  await expect(getItems(page, 'community-photo')).toHaveCount(1);
  await getButton(page, 'Back').tap();

  await getTab(page, 'Account').tap();
  await getButton(page, 'My content').tap();
  await getButton(page, 'Delete').tap();
  await clickInDialog(page, 'Delete');
  await expect(getText(page, 'Nothing here yet')).toBeVisible();

  await getButton(page, 'Back').tap();
  await getTab(page, 'Explore').tap();
  await getHotelRow(page, LUMIERE.name).tap();
  await expect(getText(page, 'No photos from travellers yet.')).toBeVisible();
});

test('check 11: a review with three reports is hidden and queued for moderation', async ({
  page,
  backend,
  moderator,
}) => {
  const [author, ...reporters] = await Promise.all(
    ['Ana', 'Ben', 'Cleo'].map(name => backend.createMember(name)),
  );
  await postReports([...reporters, moderator], 'review', await postReview(author, HOTEL_TARGET));

  await page.goto(HOTEL_PATH);
  await expect(getText(page, /^No reviews yet/)).toBeVisible();
  await expect(getItems(page, 'review')).toHaveCount(0);

  await getButton(page, 'Back').tap();
  await getTab(page, 'Moderation').tap();
  await expect(getItems(page, 'reported-item')).toHaveText([
    new RegExp(`3 reports.*Hidden.*${REVIEW_BODY}`),
  ]);
});

test('check 12: a deal that has ended is not listed', async ({ page }) => {
  await page.goto('/offers');

  // The third deal in Paris, at Maison Marais, ended in 2020.
  await expect(getItems(page, 'deal-card')).toHaveText([
    new RegExp(PALAIS.name),
    new RegExp(AUBERGE.name),
  ]);
});
