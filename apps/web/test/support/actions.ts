import { expect } from '@playwright/test';
import { LUMIERE } from './catalogue';
import { getButton, getField, getItems, getMarkers } from './locators';

export const HOTEL_PATH = `/hotel/${LUMIERE.id}`;
export const HOTEL_TARGET = { targetType: 'hotel', targetId: LUMIERE.id };

/** The address of the Map or the List around a city. */
export function getAreaPath(path, { lat, lng }) {
  return `${path}?bbox=${[lng - 0.05, lat - 0.05, lng + 0.05, lat + 0.05].join('_')}`;
}

/** Opens `path` and waits for a member's start-up calls, which would get a 401 if the session ended first. */
export async function openAsMember(page, path) {
  const replies = ['/me', '/me/favourites?*'].map(url => page.waitForResponse(url));
  await page.goto(path);
  await Promise.all(replies);
}

export async function searchFor(page, text) {
  await getButton(page, /^Search: /).click();
  await page.getByRole('searchbox').fill(text);
  await page.keyboard.press('Enter');
}

/** A preview is a static card until the sheet's script has loaded, so this reopens it until then. */
export async function openPreviewSheet(page, pin) {
  await expect(async () => {
    if (await getItems(page, 'hotel-preview').isVisible()) {
      await getButton(page, 'Close preview').press('Enter');
    }
    await pin.press('Enter');
    await expect(getItems(page, 'hotel-preview')).toBeInViewport({ ratio: 1 });
    expect(await page.getByTestId('preview-sheet').count()).toBe(1);
  }).toPass();
}

/** Waits until the map's price labels are `labels`, in any order. */
export async function expectPinLabels(page, labels) {
  const listLabels = async () => (await getMarkers(page, 'price').allTextContents()).sort();
  await expect.poll(listLabels).toEqual(labels.toSorted());
}

/** Completes the open Sign in screen with the code that arrived by SMTP. */
export async function signIn(page, { inbox }, email) {
  await getField(page, 'Email address').fill(email);
  await getButton(page, 'Send code').click();
  await expect(getField(page, 'Sign-in code')).toBeVisible();
  await getField(page, 'Sign-in code').fill(inbox.getCode(email));
}

/** Completes the open Write review screen. */
export async function submitReview(page, { rating, body }) {
  await page.getByRole('radio', { name: `${rating} star` }).click();
  await getField(page, 'Your review').fill(body);
  await getButton(page, 'Submit review').click();
}

export async function saveFavourites(page, hotels) {
  for (const { name } of hotels) await getButton(page, `Save ${name} to favourites`).click();
}

export async function chooseFile(page, buttonName, buffer, mimeType = 'image/jpeg') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles({ name: 'photo', mimeType, buffer });
}

export async function clickInDialog(page, ...buttonNames) {
  for (const name of buttonNames) await getButton(page.getByRole('dialog'), name).click();
}
