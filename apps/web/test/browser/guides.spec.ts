import { postReview, REVIEW_BODY } from '@nightpin/api/test/support/contentFactories';
import { HOTEL_PATH, HOTEL_TARGET, submitReview } from '../support/actions';
import { LOUVRE, TOKYO } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { getButton, getItems, getPin, getScreenTitle, getText } from '../support/locators';

test('the City guide shows its text, rated places and the latest content from across the city', async ({
  page,
  backend,
}) => {
  const author = await backend.createMember('Ana');
  await postReview(author, HOTEL_TARGET);
  await postReview(author, { targetType: 'place', targetId: LOUVRE.id }, { rating: 5 });
  await page.goto(HOTEL_PATH);

  await getButton(page, /^Guide to Paris/).tap();

  await expect(getText(page, 'The capital of France.')).toBeVisible();
  await expect(getText(page, 'Take the métro.')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Review of Hôtel Lumière' })).toBeVisible();
  await expect(getItems(page, 'ranked-place')).toHaveText([
    /Louvre.*1 review.*5\.0/,
    /Chez Odette/,
  ]);
  await getItems(page, 'ranked-place').first().tap();
  await expect(getScreenTitle(page, LOUVRE.name)).toBeVisible();
});

test('a city without a written guide shows typical prices, and "Hotels here" opens the map there', async ({
  page,
}) => {
  await page.goto(`/city/${TOKYO.id}`);
  await expect(getText(page, '€120')).toBeVisible();

  await getButton(page, 'Hotels here').tap();

  await expect(getPin(page, 'Yen Inn')).toBeInViewport();
});

test('Place detail lists the nearest hotels and takes a review', async ({ page, member }) => {
  await page.goto(`/place/${LOUVRE.id}`);
  await expect(getItems(page, 'hotel-row').first()).toHaveText(/Hôtel Lumière.*300 m/);

  await getButton(page, 'Write review').tap();
  await submitReview(page, { rating: 3, body: REVIEW_BODY });

  await expect(getText(page, '3.0/5 Nightpin (1)')).toBeVisible();
  expect((await member.call('GET', '/me/content')).items).toMatchObject([
    { target: { name: LOUVRE.name } },
  ]);
});
