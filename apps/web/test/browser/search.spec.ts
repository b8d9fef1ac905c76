import { searchFor } from '../support/actions';
import { LUMIERE } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { getButton, getItems, getPin, getScreenTitle, getText } from '../support/locators';

test('a suggestion moves the map', async ({ page }) => {
  await page.goto('/find');

  await page.getByRole('searchbox').pressSequentially('tok');
  await getButton(page, /^Tokyo City/).tap();

  await expect(getPin(page, 'Yen Inn')).toBeInViewport();
});

test('a search stays among the recent searches until they are cleared', async ({ page }) => {
  await page.goto('/list');
  await searchFor(page, 'Tokyo');
  await getButton(page, 'Search: Tokyo').tap();
  await expect(getButton(page, /^Tokyo City/)).toBeVisible();

  await getButton(page, 'Clear').tap();

  await expect(getButton(page, /^Tokyo City/)).toBeHidden();
});

test("a hotel's name, typed without accents, opens the hotel", async ({ page }) => {
  await page.goto('/list');

  await searchFor(page, 'hotel lumiere');

  await expect(getScreenTitle(page, LUMIERE.name)).toBeVisible();
});

test('around a sight, the List sorts by the distance from it', async ({ page }) => {
  await page.goto('/list');
  await expect(getText(page, 'Distances are from your location')).toBeVisible();

  await searchFor(page, 'Louvre');
  await getButton(page, 'Distance').tap();

  await expect(getText(page, 'Distances are from Louvre')).toBeVisible();
  await expect(getItems(page, 'hotel-row')).toHaveText([
    /Lumière.*300 m/,
    /Palais/,
    /Auberge/,
    /Maison/,
    /Hostel/,
  ]);
});
