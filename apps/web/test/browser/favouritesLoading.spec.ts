import { LUMIERE } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { getButton, getHotelRow } from '../support/locators';
import { interceptNextRequest } from '../support/network';

test("a member's favourites that failed to load can be retried", async ({
  page,
  member,
  allowConsoleMessage,
}) => {
  allowConsoleMessage(/status of 500/);
  await member.call('PUT', `/me/favourites/${LUMIERE.id}`);
  await interceptNextRequest(page, '/me/favourites', route =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Something went wrong.' } }),
  );
  await page.goto('/favourites');

  await getButton(page, 'Try again').tap();

  await expect(getHotelRow(page, LUMIERE.name)).toBeVisible();
});
