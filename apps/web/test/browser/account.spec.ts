import { postReview, SMALL_JPEG } from '@nightpin/api/test/support/contentFactories';
import { chooseFile, clickInDialog, HOTEL_TARGET, openAsMember } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getTab } from '../support/locators';

/** Opens Sign in, requests a code, and returns the one that arrived. */
async function requestCode(page, { inbox }) {
  await page.goto('/sign-in');
  await getField(page, 'Email address').fill('mia@example.com');
  await getButton(page, 'Send code').tap();
  await expect(getButton(page, /^Resend in/)).toBeDisabled();
  return inbox.getCode('mia@example.com');
}

test("a wrong code shows the server's message", async ({ page, backend, allowConsoleMessage }) => {
  allowConsoleMessage(/status of 422/);
  const code = await requestCode(page, backend);
  const refusal = page.waitForResponse('/auth/session');

  await getField(page, 'Sign-in code').fill(code === '000000' ? '111111' : '000000');

  await expect(page.getByRole('alert')).toHaveText((await (await refusal).json()).message);
});

test('a pasted code with a space signs in', async ({ page, backend }) => {
  const code = await requestCode(page, backend);

  await getField(page, 'Sign-in code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(getField(page, 'Display name')).toBeFocused();
});

test('a member changes their name', async ({ page, member }) => {
  await page.goto('/account');

  await getButton(page, 'Change your name').tap();
  await getField(page, 'Display name').fill('美亜');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: '美亜' })).toBeVisible();
  expect((await member.call('GET', '/me')).displayName).toBe('美亜');
});

test('a member sets and removes their avatar', async ({ page, member }) => {
  const avatar = page.locator('img[src*="/media/"]');
  await page.goto('/account');

  await chooseFile(page, 'Change picture', SMALL_JPEG);
  await expect.poll(() => avatar.evaluate(image => image.naturalWidth)).toBeGreaterThan(0);
  await getButton(page, 'Remove picture').tap();

  await expect(avatar).toHaveCount(0);
  expect((await member.call('GET', '/me')).avatarUrl).toBeNull();
});

test('deleting the account asks first, signs out and removes its content', async ({
  page,
  backend,
  member,
}) => {
  await postReview(member, HOTEL_TARGET);
  await openAsMember(page, '/account');

  await getButton(page, 'Delete account').tap();
  await clickInDialog(page, 'Delete');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  for (const table of ['users', 'contentItems']) {
    expect(await backend.db.selectFrom(table).select('id').execute()).toEqual([]);
  }
});

test("Moderation's address takes a member to the map, with no such tab", async ({
  page,
  member,
}) => {
  expect((await member.call('GET', '/me')).role).toBe('member');

  await page.goto('/moderate');

  await expect(getTab(page, 'Explore')).toHaveAttribute('aria-selected', 'true');
  await expect(getTab(page, 'Moderation')).toBeHidden();
});
