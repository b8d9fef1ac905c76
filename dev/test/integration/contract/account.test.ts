import { DAY_MS } from '@nightpin/core';
import { expect } from 'vitest';
import { expectRefusal, JPEG_FILE, listIds, setUpContractTests } from '../../support/contract';
import { ADA, BEN, REVIEW_ID, REVIEWED_HOTEL } from '../../support/contractWorld';

const testBoth = setUpContractTests();
const email = 'new@nightpin.example';

testBoth('the first sign-in creates an account that needs a name', async ({ guest, outbox }) => {
  await guest.requestCode({ email: ' New@Nightpin.example ' });
  const { user } = await guest.createSession({ email }, outbox.getLatestCode(email));
  expect(user).toMatchObject({ needsDisplayName: true, role: 'member' });
});

testBoth('a phone number signs in', async ({ guest, outbox }) => {
  const address = { phone: '+1 202 555 0142' };
  await guest.requestCode(address);
  const { user } = await guest.createSession(address, outbox.getLatestCode('+12025550142'));
  expect(user.role).toBe('member');
});

testBoth('an invalid address is refused', async ({ guest }) => {
  await expectRefusal(guest.requestCode({ email: 'nobody' }), 'invalid_input');
});

testBoth('a code works once', async ({ guest, outbox }) => {
  await guest.requestCode({ email });
  await guest.createSession({ email }, outbox.getLatestCode(email));
  await expectRefusal(guest.createSession({ email }, outbox.getLatestCode(email)), 'invalid_input');
});

testBoth('a code expires after ten minutes', async ({ guest, outbox, advanceTime }) => {
  await guest.requestCode({ email });
  advanceTime(600_000);
  await expectRefusal(guest.createSession({ email }, outbox.getLatestCode(email)), 'invalid_input');
});

testBoth('five wrong attempts use up a code', async ({ guest, outbox }) => {
  await guest.requestCode({ email });
  for (let attempt = 0; attempt < 5; attempt++) {
    await expectRefusal(guest.createSession({ email }, 'wrong'), 'invalid_input');
  }
  await expectRefusal(guest.createSession({ email }, outbox.getLatestCode(email)), 'invalid_input');
});

testBoth('an address gets five codes an hour', async ({ guest }) => {
  for (let count = 0; count < 5; count++) await guest.requestCode({ email });
  await expectRefusal(guest.requestCode({ email }), 'too_many_requests');
});

testBoth('signing out ends the session', async ({ signIn }) => {
  const ada = await signIn(ADA);
  await ada.deleteSession();
  await expectRefusal(ada.getMe(), 'unauthorized');
});

testBoth('a session ends after 30 days unused', async ({ signIn, advanceTime }) => {
  const ada = await signIn(ADA);
  advanceTime(29 * DAY_MS);
  await ada.getMe();
  advanceTime(30 * DAY_MS);
  await expectRefusal(ada.getMe(), 'unauthorized');
});

testBoth('a profile change keeps the fields that it leaves out', async ({ signIn }) => {
  const ada = await signIn(ADA);
  await ada.updateMe({ displayName: ' Ada ' });
  await ada.updateMe({ interests: ['beach'] });
  expect(await ada.getMe()).toMatchObject({ displayName: 'Ada', interests: ['beach'] });
});

testBoth('an avatar can be set and removed', async ({ signIn }) => {
  const ada = await signIn(ADA);
  expect((await ada.uploadAvatar(JPEG_FILE)).avatarUrl).not.toBeNull();
  expect((await ada.deleteAvatar()).avatarUrl).toBeNull();
});

testBoth('repeated favourite changes reach another device once', async ({ signIn }) => {
  const phone = await signIn(ADA);
  for (const hotelId of ['1', '2', '2']) await phone.addFavourite(hotelId);
  for (const hotelId of ['1', '1']) await phone.removeFavourite(hotelId);
  const laptop = await signIn(ADA);
  expect((await laptop.listFavourites('EUR', null)).items).toMatchObject([{ hotelId: '2' }]);
});

testBoth('an unknown hotel cannot be a favourite', async ({ signIn }) => {
  const ada = await signIn(ADA);
  await expectRefusal(ada.addFavourite('99'), 'not_found');
});

testBoth("blocking hides a member's content until it is undone", async ({ signIn }) => {
  const ben = await signIn(BEN);
  await ben.blockMember(ADA);
  expect(listIds((await ben.listBlockedMembers(null)).items)).toEqual([ADA]);
  expect((await ben.listReviews(REVIEWED_HOTEL, null)).items).toEqual([]);
  await ben.unblockMember(ADA);
  expect(listIds((await ben.listReviews(REVIEWED_HOTEL, null)).items)).toEqual([REVIEW_ID]);
});

testBoth('members cannot block themselves', async ({ signIn }) => {
  const ben = await signIn(BEN);
  await expectRefusal(ben.blockMember(BEN), 'invalid_input');
});

testBoth(
  'deleting an account removes its content and the comments under it',
  async ({ signIn }) => {
    const [ada, ben] = [await signIn(ADA), await signIn(BEN)];
    await ada.deleteMe();
    await expectRefusal(ada.getMe(), 'unauthorized');
    expect(await ben.getHotel('1', 'USD')).toMatchObject({ ratingCount: 0, photos: { items: [] } });
    expect((await ben.listMyContent(null)).items).toEqual([]);
  },
);
