import { clickInDialog } from '../support/actions';
import { HOSTEL, PALAIS } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getItems, getMarkers, getPin, getText } from '../support/locators';

test.describe('on a small phone on its side', () => {
  test.use({ viewport: { width: 667, height: 375 } });

  test("the map's Filters button filters the pins", async ({ page }) => {
    await page.goto('/');
    await expect(getPin(page, HOSTEL.name)).toBeVisible();

    await getButton(page, /^Filters/).tap();
    await clickInDialog(page, `${PALAIS.stars} stars`, 'Done');

    await expect(getPin(page, HOSTEL.name)).toBeHidden();
    await expect(getPin(page, PALAIS.name)).toBeVisible();
  });

  test('submitting a review without a rating scrolls to the error', async ({ page, member }) => {
    await page.goto(`/write-review/hotel/${PALAIS.id}`);
    await getField(page, 'Your review').fill('A quiet room and kind staff.');

    await getButton(page, 'Submit review').tap();

    await expect(getText(page, 'Choose a rating from 1 to 5.')).toBeInViewport();
    expect((await member.call('GET', '/me/content')).items).toEqual([]);
  });
});

test.describe('with 200% text', () => {
  test.beforeEach(async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  });

  test("the filter card leaves the basemap's credit uncovered", async ({ page }) => {
    await page.goto('/');
    await expect(getMarkers(page, 'price').first()).toBeVisible();
    await expect(page.locator('.ol-attribution')).toBeVisible();

    const credit = await page.locator('.ol-attribution').boundingBox();
    const card = await getItems(page, 'filter-card').boundingBox();
    expect(credit.y + credit.height).toBeLessThanOrEqual(card.y);
  });

  test('the preview covers less than half of a small phone', async ({ page }) => {
    const viewport = { width: 320, height: 568 };
    await page.setViewportSize(viewport);
    await page.goto('/');

    await getMarkers(page, 'price').first().press('Enter');

    const preview = await getItems(page, 'hotel-preview').boundingBox();
    expect(preview.height).toBeLessThan(viewport.height / 2);
  });
});
