import { LUMIERE } from '../support/catalogue';
import { DESKTOP } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { getMarkers, getPin } from '../support/locators';

test.use(DESKTOP);

test('Sign in, opened by its address, has the results map beside it', async ({ page }) => {
  await page.goto('/sign-in');

  await expect(getPin(page, LUMIERE.name)).toBeVisible();
});

test("Add photo has its hotel's map beside it", async ({ page }) => {
  await page.goto(`/add-photo/hotel/${LUMIERE.id}`);

  await expect(getMarkers(page, 'destination')).toHaveText(LUMIERE.name);
});
