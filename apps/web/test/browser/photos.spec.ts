import { createImage, SMALL_JPEG } from '@nightpin/api/test/support/contentFactories';
import { MAX_PHOTO_BYTES } from '@nightpin/core';
import { chooseFile, HOTEL_PATH } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getText } from '../support/locators';
import { interceptNextRequest, recordRequests } from '../support/network';

const ADD_PHOTO_PATH = `/add-photo${HOTEL_PATH}`;

async function listOwnPhotos(member) {
  return (await member.call('GET', '/me/content')).items.map(item => item.photo);
}

/** Playwright cannot replay a file upload, so the DevTools protocol holds back the reply. */
async function uploadWithHeldReply(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/photos', requestStage: 'Response' }],
  });
  const heldReply = new Promise(resolve => session.once('Fetch.requestPaused', resolve));
  await chooseFile(page, 'Library', SMALL_JPEG);
  await getButton(page, 'Upload photo').tap();
  return { session, requestId: (await heldReply).requestId };
}

test('a photo is turned upright and resized before upload, then joins the gallery', async ({
  page,
  member,
}) => {
  const sidewaysPhoto = await createImage(3000, 1500)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await page.goto(HOTEL_PATH);
  await getButton(page, 'Add photo').tap();

  await chooseFile(page, 'Library', sidewaysPhoto);
  await expect(page.getByAltText('The photo that you chose')).toHaveJSProperty(
    'naturalHeight',
    2048,
  );
  await getField(page, 'Caption (optional)').fill('The courtyard');
  await getButton(page, 'Upload photo').tap();

  await expect(getButton(page, 'The courtyard · Photo by Mia')).toBeInViewport();
  expect(await listOwnPhotos(member)).toMatchObject([{ width: 1024, height: 2048 }]);
});

test('retrying an upload whose reply was lost adds no duplicate', async ({
  page,
  member,
  allowConsoleMessage,
}) => {
  allowConsoleMessage(/status of 503/);
  const uploads = recordRequests(page, '/photos');
  await page.goto(ADD_PHOTO_PATH);
  const { session, requestId } = await uploadWithHeldReply(page);

  const body = btoa(JSON.stringify({ code: 'unavailable', message: 'The reply was lost.' }));
  await session.send('Fetch.fulfillRequest', {
    requestId,
    responseCode: 503,
    responseHeaders: [{ name: 'content-type', value: 'application/json' }],
    body,
  });
  await session.send('Fetch.disable');
  await getButton(page, 'Try again').tap();

  await expect(getText(page, 'Your photo is published')).toBeVisible();
  expect(uploads).toHaveLength(2);
  expect(await listOwnPhotos(member)).toHaveLength(1);
});

test('a photo that is being saved cannot be cancelled', async ({ page, member }) => {
  await page.goto(HOTEL_PATH);
  await getButton(page, 'Add photo').tap();
  const { session } = await uploadWithHeldReply(page);

  await expect(getText(page, 'Saving…')).toBeVisible();
  await expect(getButton(page, 'Cancel')).toBeDisabled();
  await getButton(page, 'Back').tap();
  await expect(getText(page, 'Saving…')).toBeHidden();
  await session.send('Fetch.disable');

  await expect(getButton(page, 'Photo by Mia')).toBeVisible();
  expect(await listOwnPhotos(member)).toHaveLength(1);
});

test('a failed upload keeps the photo and its caption for a retry', async ({
  page,
  member,
  allowConsoleMessage,
}) => {
  allowConsoleMessage(/status of 500/);
  const json = { code: 'internal', message: 'The photo could not be stored.' };
  await interceptNextRequest(page, '/photos', route => route.fulfill({ status: 500, json }));
  await page.goto(ADD_PHOTO_PATH);
  await chooseFile(page, 'Camera', SMALL_JPEG);
  await getField(page, 'Caption (optional)').fill('The lobby');

  await getButton(page, 'Upload photo').tap();
  await expect(page.getByRole('alert')).toHaveText(json.message);
  await getButton(page, 'Try again').tap();

  await expect.poll(() => listOwnPhotos(member)).toMatchObject([{ caption: 'The lobby' }]);
});

for (const [description, buffer, mimeType, expectedMessage] of [
  ['of another type', SMALL_JPEG, 'image/heic', 'JPEG or PNG'],
  ['over 10 MB', Buffer.alloc(MAX_PHOTO_BYTES + 1), 'image/jpeg', 'over 10 MB'],
  ['that is no image', Buffer.from('plain text'), 'image/jpeg', 'couldn’t be read'],
]) {
  test(`a file ${description} is refused`, async ({ page }) => {
    await page.goto(ADD_PHOTO_PATH);

    await chooseFile(page, 'Library', buffer, mimeType);

    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    await expect(getButton(page, 'Upload photo')).toBeDisabled();
  });
}
