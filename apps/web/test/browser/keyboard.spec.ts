import { postReview, REVIEW_BODY } from '@nightpin/api/test/support/contentFactories';
import { getAreaPath, HOTEL_PATH, HOTEL_TARGET } from '../support/actions';
import { LUMIERE, PARIS, ROME } from '../support/catalogue';
import { DESKTOP } from '../support/devices';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getField,
  getHotelRow,
  getItems,
  getPin,
  getScreenTitle,
  getTab,
  getText,
} from '../support/locators';

const MAX_TAB_PRESSES = 60;

test.use(DESKTOP);

/** Presses Tab until `control` has the focus. */
async function tabTo(control) {
  await expect(control).toBeVisible();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await control.evaluate(element => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${control} was not reached within ${MAX_TAB_PRESSES} presses of Tab`);
}

async function activateControl(control, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

test('the slider follows the keys, and its thumbs cannot cross', async ({ page }) => {
  const lowThumb = page.getByRole('slider', { name: 'Lowest price' });
  const highThumb = page.getByRole('slider', { name: 'Highest price' });
  await page.goto('/');

  await activateControl(lowThumb, 'PageUp');
  await page.keyboard.press('ArrowRight');
  await activateControl(highThumb, 'Home');

  await expect(lowThumb).toHaveAttribute('aria-valuetext', '€60');
  await expect(highThumb).toHaveAttribute('aria-valuetext', '€70');
  await expect(getText(page, '0 hotels')).toBeVisible();
});

test('a pushed screen takes the focus, and Back returns it to the row', async ({ page }) => {
  await page.goto('/');

  await activateControl(getHotelRow(page, LUMIERE.name));
  await expect(getScreenTitle(page, LUMIERE.name)).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Space');

  await expect(getHotelRow(page, LUMIERE.name)).toBeFocused();
});

test('Search starts in its field, and returns the focus to the search bar', async ({ page }) => {
  await page.goto('/');

  await activateControl(getButton(page, /^Search: /));
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('Tokyo\n');

  await expect(getButton(page, 'Search: Tokyo')).toBeFocused();
});

test('Tab follows the order of a long List while its rows are recycled', async ({ page }) => {
  await page.goto(`${getAreaPath('/', ROME)}&sort=price`);
  await tabTo(getItems(page, 'hotel-row').getByRole('button').first());

  for (let rowIndex = 0; rowIndex < 20; rowIndex++) {
    const getRow = offset =>
      getButton(page, new RegExp(`^Residence 2-${(rowIndex + offset) * 5} `));
    await expect(getRow(0)).toBeFocused();
    await expect(getRow(1)).toBeAttached();
    // The row's heart lies between.
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
  }
});

test('the preview takes the focus, and Escape returns it to the pin', async ({ page }) => {
  await page.goto('/');

  await activateControl(getPin(page, LUMIERE.name));
  await expect(getButton(page, 'Close preview')).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(getItems(page, 'hotel-preview')).toHaveCount(0);
  await expect(getPin(page, LUMIERE.name)).toBeFocused();
});

test('the photo viewer follows the arrow keys, and Escape returns the focus', async ({ page }) => {
  const photo = getButton(page, 'Photo 1 of Hôtel Lumière');
  const viewer = page.getByRole('dialog');
  await page.goto(HOTEL_PATH);

  await activateControl(photo);
  await expect(getButton(viewer, 'Close')).toBeFocused();
  await page.keyboard.press('ArrowLeft');
  await expect(viewer.getByRole('status')).toHaveText('3 / 3');
  await page.keyboard.press('Escape');

  await expect(photo).toBeFocused();
});

test('a dialog keeps the focus through its steps, and Escape returns it', async ({
  page,
  member,
}) => {
  await postReview(member, HOTEL_TARGET);
  const menuButton = getButton(page, 'Options for Mia’s review');
  const dialog = page.getByRole('dialog');
  await page.goto(HOTEL_PATH);

  await activateControl(menuButton);
  await activateControl(getButton(dialog, 'Delete'));
  await expect(dialog.getByRole('heading', { name: 'Delete this review?' })).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(menuButton).toBeFocused();
});

test('Escape discards an edit and returns the focus from its field', async ({ page, member }) => {
  await page.goto('/account');

  await activateControl(getButton(page, 'Change your name'));
  await expect(getField(page.getByRole('dialog'), 'Display name')).toBeFocused();
  await page.keyboard.insertText('Lind');
  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Change your name')).toBeFocused();
  expect((await member.call('GET', '/me')).displayName).toBe('Mia');
});

for (const key of ['Space', 'Enter']) {
  test(`${key} activates the tab, the buttons and the rating that a review needs`, async ({
    page,
    member,
  }) => {
    await page.goto(`/city/${PARIS.id}`);

    await activateControl(getTab(page, 'Reviews'), key);
    await expect(getTab(page, 'Reviews')).toHaveAttribute('aria-selected', 'true');
    await activateControl(getButton(page, 'Write review'), key);
    await activateControl(page.getByRole('radio', { name: '5 stars' }), key);
    await tabTo(getField(page, 'Your review'));
    await page.keyboard.insertText(REVIEW_BODY);
    await activateControl(getButton(page, 'Submit review'), key);

    await expect
      .poll(() => member.call('GET', '/me/content'))
      .toMatchObject({ items: [{ review: { rating: 5 } }] });
  });
}

test('Enter follows a link', async ({ page, member }) => {
  await postReview(member, HOTEL_TARGET);
  await page.goto('/account/content');

  await activateControl(page.getByRole('link', { name: 'Review of Hôtel Lumière' }));

  await expect(getScreenTitle(page, LUMIERE.name)).toBeVisible();
});
