import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createClient, runInParallel, signInMember } from '../../support/apiClient';
import {
  createHotelTarget,
  createImage,
  createUploadForm,
  getListUrl,
  listStoredFiles,
  postReview,
} from '../../support/contentFactories';
import { createTestServer } from '../../support/testServer';

const server = await createTestServer();
const guest = createClient(server);
let member;

beforeEach(async () => {
  member = await signInMember(server);
});
afterAll(() => server.close());

test('choosing a display name clears needsDisplayName', async () => {
  await member.call('PATCH', '/me', { displayName: ' Ada ' });
  expect(await member.call('GET', '/me')).toMatchObject({
    displayName: 'Ada',
    needsDisplayName: false,
  });
});

test('a change leaves the other fields as they are', async () => {
  await member.call('PATCH', '/me', { interests: ['beach', 'luxury'] });
  const user = await member.call('PATCH', '/me', { displayName: 'Ada' });
  expect(user.interests).toEqual(['beach', 'luxury']);
});

test('a member cannot change their own role', async () => {
  expect((await member.call('PATCH', '/me', { role: 'moderator' })).role).toBe('member');
});

test.each([{ displayName: '  ' }, { displayName: 'a'.repeat(41) }, { interests: ['skiing'] }])(
  '%j is refused',
  async changes => {
    expect((await member.send('PATCH', '/me', changes)).statusCode).toBe(422);
  },
);

test('others see only the id, the display name and the avatar', async () => {
  const target = await createHotelTarget(server);
  await postReview(member, target);
  const [review] = await guest.listItems(getListUrl('/reviews', target));
  expect(review.author).toEqual({ id: member.id, displayName: 'Traveller', avatarUrl: null });
});

describe('an avatar', () => {
  const uploadAvatar = (file?) => member.call('PUT', '/me/avatar', createUploadForm({}, file));

  test('is cropped to a square of 320 px', async () => {
    const { avatarUrl } = await uploadAvatar(await createImage(900, 600).png().toBuffer());
    const { rawPayload } = await guest.send('GET', avatarUrl);
    expect(await sharp(rawPayload).metadata()).toMatchObject({ width: 320, height: 320 });
  });

  test('leaves one file after parallel replacements', async () => {
    const previousFiles = await listStoredFiles(server);
    await runInParallel(4, () => uploadAvatar());
    expect(await listStoredFiles(server)).toHaveLength(previousFiles.length + 1);
  });

  test('is not served once removed', async () => {
    const { avatarUrl } = await uploadAvatar();
    expect((await member.call('DELETE', '/me/avatar')).avatarUrl).toBeNull();
    expect((await guest.send('GET', avatarUrl)).statusCode).toBe(404);
  });
});
