import { openAsMember, saveFavourites, signIn } from '../support/actions';
import { AUBERGE, LUMIERE, PALAIS } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { dragWithMouse, dragWithTouch, swipeFavouriteAway } from '../support/gestures';
import { getButton, getItems, getTab, getText } from '../support/locators';

const EMPTY_TEXT = 'No favourites yet — tap the heart on any hotel.';

for (const [pointerName, drag] of Object.entries({ touch: dragWithTouch, mouse: dragWithMouse })) {
  test(`a ${pointerName} swipe removes a favourite, and Undo restores it`, async ({ page }) => {
    await page.goto('/list');
    await saveFavourites(page, [LUMIERE]);
    await getTab(page, 'Favourites').tap();

    await swipeFavouriteAway(page, drag);
    await expect(getText(page, EMPTY_TEXT)).toBeVisible();
    await getButton(page, 'Undo').click();

    await expect(getItems(page, 'hotel-row')).toBeInViewport({ ratio: 0.9 });
  });
}

test("a guest's favourites merge into the account at sign-in", async ({ page, backend }) => {
  const account = await backend.createMember('Mia');
  await account.call('PUT', `/me/favourites/${PALAIS.id}`);
  await page.goto('/list');
  await saveFavourites(page, [LUMIERE]);

  await getTab(page, 'Account').tap();
  await getButton(page, 'Sign in').tap();
  await signIn(page, backend, account.email);

  await getTab(page, 'Favourites').tap();
  await expect(getItems(page, 'hotel-row')).toHaveText([/Lumière/, /Palais/]);
  expect((await account.call('GET', '/me/favourites')).items).toHaveLength(2);
});

test("sign-out removes the account's favourites from the device only", async ({
  page,
  backend,
  member,
}) => {
  await member.call('PUT', `/me/favourites/${PALAIS.id}`);
  await openAsMember(page, '/favourites');
  await expect(getItems(page, 'hotel-row')).toHaveText([/Palais/]);

  await getTab(page, 'Account').tap();
  await getButton(page, 'Sign out').tap();

  await getTab(page, 'Favourites').tap();
  await expect(getText(page, EMPTY_TEXT)).toBeVisible();
  expect(await backend.db.selectFrom('favourites').select('hotelId').execute()).toEqual([
    { hotelId: PALAIS.id },
  ]);
});

test("two browser tabs keep each other's favourites", async ({ page, context }) => {
  const otherPage = await context.newPage();
  await otherPage.goto('/list');
  await expect(getItems(otherPage, 'hotel-row').first()).toBeVisible();
  await page.goto('/list');

  await saveFavourites(page, [LUMIERE]);
  await expect(getButton(otherPage, `Remove ${LUMIERE.name} from favourites`)).toBeVisible();
  await saveFavourites(otherPage, [AUBERGE]);

  await getTab(page, 'Favourites').tap();
  await expect(getItems(page, 'hotel-row')).toHaveText([/Auberge/, /Lumière/]);
});

test('Compare shows the picked favourites side by side', async ({ page }) => {
  await page.goto('/list');
  await saveFavourites(page, [LUMIERE, AUBERGE, PALAIS]);
  await getTab(page, 'Favourites').tap();

  await getButton(page, 'Compare').tap();
  await page.getByRole('checkbox', { name: PALAIS.name }).uncheck();
  await getButton(page, 'Compare 2 hotels').tap();

  await expect(page).toHaveURL(new RegExp(`/compare\\?ids=${AUBERGE.id}\\D.*${LUMIERE.id}$`));
  for (const text of ['€30', 'Lowest', '€120', '20% off', '8.6/10 Guestbook (120)']) {
    await expect(getText(page, text)).toBeVisible();
  }
  for (const name of ['2 stars', '4 stars']) {
    await expect(page.getByRole('img', { name })).toBeVisible();
  }
  await expect(page.getByRole('img', { name: 'Hôtel Lumière has this' })).toHaveCount(2);
});
