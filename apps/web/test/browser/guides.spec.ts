import { postReview, REVIEW_BODY } from '@nightpin/api/test/support/contentFactories';
import { HOTEL_PATH, HOTEL_TARGET, submitReview } from '../support/actions';
import { LOUVRE, PARIS, TOKYO } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { getButton, getItems, getPin, getScreenTitle, getText } from '../support/locators';

test("a hotel leads to its city's guide, with the description and the tips", async ({ page }) => {
  await page.goto(HOTEL_PATH);

  await getButton(page, /^Guide to Paris/).tap();

  await expect(getText(page, 'The capital of France.')).toBeVisible();
  await expect(getText(page, 'Take the métro.')).toBeVisible();
});

test("the City guide shows the latest review of one of the city's hotels", async ({
  page,
  backend,
}) => {
  await postReview(await backend.createMember('Ana'), HOTEL_TARGET);

  await page.goto(`/city/${PARIS.id}`);

  await expect(page.getByRole('link', { name: 'Review of Hôtel Lumière' })).toBeVisible();
});

test("the City guide's rated places open Place detail", async ({ page, backend }) => {
  const target = { targetType: 'place', targetId: LOUVRE.id };
  await postReview(await backend.createMember('Ana'), target, { rating: 5 });
  await page.goto(`/city/${PARIS.id}`);
  const places = getItems(page, 'ranked-place');
  await expect(places).toHaveText([/Louvre.*1 review.*5\.0/, /Chez Odette/]);

  await places.first().tap();

  await expect(getScreenTitle(page, LOUVRE.name)).toBeVisible();
});

test('a city without a written guide shows typical prices', async ({ page }) => {
  await page.goto(`/city/${TOKYO.id}`);

  await expect(getText(page, '€120')).toBeVisible();
});

test('"Hotels here" opens the map at the city', async ({ page }) => {
  await page.goto(`/city/${TOKYO.id}`);

  await getButton(page, 'Hotels here').tap();

  await expect(getPin(page, 'Yen Inn')).toBeInViewport();
});

test('Place detail lists the nearest hotels', async ({ page }) => {
  await page.goto(`/place/${LOUVRE.id}`);

  await expect(getItems(page, 'hotel-row').first()).toHaveText(/Hôtel Lumière.*300 m/);
});

test('a member reviews a place', async ({ page, member }) => {
  await page.goto(`/place/${LOUVRE.id}`);

  await getButton(page, 'Write review').tap();
  await submitReview(page, { rating: 3, body: REVIEW_BODY });

  await expect(getText(page, '3.0/5 Nightpin (1)')).toBeVisible();
  expect((await member.call('GET', '/me/content')).items).toMatchObject([
    { target: { name: LOUVRE.name } },
  ]);
});
