import { LUMIERE, PALAIS } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { getButton, getPin } from '../support/locators';

test("a tap on the map removes the keyboard's focus ring from the preview", async ({ page }) => {
  const handle = getButton(page, 'Close preview');
  await page.goto('/');
  await getPin(page, LUMIERE.name).press('Enter');
  await expect(handle).toHaveCSS('outline-style', 'solid');

  await getPin(page, PALAIS.name).tap();

  await expect(handle).toHaveCSS('outline-style', 'none');
});
