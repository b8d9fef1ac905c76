import { MAX_PHOTO_BYTES, MAX_PHOTOS_PER_DAY } from '@nightpin/core';
import { describe, expect } from 'vitest';
import { expectRefusal, JPEG_FILE, listIds, setUpContractTests } from '../../support/contract';
import {
  ADA,
  BEN,
  CLEO,
  COMMENT_ID,
  DAN,
  LOUVRE,
  MODERATOR,
  PHOTO_ID,
  REVIEW_ID,
  REVIEWED_HOTEL,
} from '../../support/contractWorld';

const testBoth = setUpContractTests();
const REVIEW = { ...REVIEWED_HOTEL, rating: 4, body: 'Quiet, central and spotless.' };
const REPORT = { itemType: 'review', itemId: REVIEW_ID, reason: 'Spam' };

async function reportReview(signIn, memberIds) {
  for (const memberId of memberIds) await (await signIn(memberId)).createReport(REPORT);
}

/** Returns the review's status after the moderator has made `decision` and undone it. */
async function undoDecision(moderator, decision) {
  const [{ reportCount, firstReportedAt }] = (await moderator.listModerationQueue(null)).items;
  await moderator[decision](REVIEW_ID);
  await moderator.reopenReports(REVIEW_ID, { reportCount, firstReportedAt });
  return (await moderator.listModerationQueue(null)).items[0].item.review.status;
}

describe('reviews and comments', () => {
  testBoth('a new review counts in the rating', async ({ signIn }) => {
    const ben = await signIn(BEN);
    const { id } = await ben.saveReview(REVIEW);
    expect(await ben.getHotel('1', 'USD')).toMatchObject({ avgRating: 4.5, myReview: { id } });
  });

  testBoth('a second review edits the first', async ({ signIn }) => {
    const ada = await signIn(ADA);
    expect(await ada.saveReview(REVIEW)).toMatchObject({ id: REVIEW_ID, rating: 4 });
  });

  testBoth('an invalid review is refused', async ({ signIn }) => {
    const ben = await signIn(BEN);
    await expectRefusal(ben.saveReview({ ...REVIEW, body: 'Too short.' }), 'invalid_input');
    await expectRefusal(ben.saveReview({ ...REVIEW, rating: 6 }), 'invalid_input');
    await expectRefusal(ben.saveReview({ ...REVIEW, targetId: '99' }), 'not_found');
  });

  testBoth('a guest cannot post', async ({ guest }) => {
    await expectRefusal(guest.saveReview(REVIEW), 'unauthorized');
    await expectRefusal(guest.createComment(REVIEW_ID, 'Hello'), 'unauthorized');
    await expectRefusal(guest.createReport(REPORT), 'unauthorized');
  });

  testBoth("a member cannot change another's content", async ({ signIn }) => {
    const cleo = await signIn(CLEO);
    await expectRefusal(cleo.deleteReview(REVIEW_ID), 'forbidden');
    await expectRefusal(cleo.updatePhoto(PHOTO_ID, 'Mine'), 'forbidden');
    await expectRefusal(cleo.deleteComment(COMMENT_ID), 'forbidden');
  });

  testBoth('a new review does not shift the next page', async ({ signIn }) => {
    const ben = await signIn(BEN);
    const first = await ben.listReviews(LOUVRE, null);
    await ben.saveReview({ ...REVIEW, ...LOUVRE });
    const second = await ben.listReviews(LOUVRE, first.next);
    expect([first.items.length, second.items.length, second.next]).toEqual([20, 5, null]);
  });

  testBoth('a comment can be added, edited and deleted', async ({ signIn }) => {
    const ben = await signIn(BEN);
    const { id } = await ben.createComment(REVIEW_ID, 'Which flor?');
    await ben.updateComment(id, 'Which floor?');
    await ben.deleteComment(COMMENT_ID);
    expect((await ben.listComments(REVIEW_ID, null)).items).toMatchObject([
      { body: 'Which floor?' },
    ]);
  });

  testBoth('a retried comment returns the first one', async ({ signIn }) => {
    const ben = await signIn(BEN);
    const comment = await ben.createComment(REVIEW_ID, 'Which floor?', 'upload-0001');
    expect(await ben.createComment(REVIEW_ID, 'Which floor?', 'upload-0001')).toEqual(comment);
  });

  testBoth('a comment and a photo can have the same uploadId', async ({ signIn }) => {
    const ben = await signIn(BEN);
    const uploadId = 'upload-0001';
    const comment = await ben.createComment(REVIEW_ID, 'Which floor?', uploadId);
    const photo = await ben.uploadPhoto({ ...REVIEWED_HOTEL, uploadId }, JPEG_FILE);
    expect(photo.id).not.toBe(comment.id);
  });

  testBoth("a review's comment count leaves out a blocked member", async ({ signIn }) => {
    const ada = await signIn(ADA);
    await ada.blockMember(BEN);
    expect((await ada.getHotel('1', 'USD')).myReview.commentCount).toBe(0);
    expect((await ada.saveReview(REVIEW)).commentCount).toBe(0);
  });

  testBoth("a city's activity starts with the newest item", async ({ signIn }) => {
    const cleo = await signIn(CLEO);
    await cleo.createComment(REVIEW_ID, 'Agreed.');
    const { items } = await cleo.listCityActivity('1', null);
    expect(items[0]).toMatchObject({ itemType: 'comment', target: { name: 'Hôtel Lumière' } });
  });
});

describe('photos', () => {
  testBoth('a retried upload returns the first photo', async ({ signIn }) => {
    const ben = await signIn(BEN);
    const fields = { ...REVIEWED_HOTEL, caption: 'The view', uploadId: 'upload-0001' };
    const photo = await ben.uploadPhoto(fields, JPEG_FILE);
    expect(await ben.uploadPhoto(fields, JPEG_FILE)).toEqual(photo);
  });

  testBoth('a caption can be edited', async ({ signIn }) => {
    const ada = await signIn(ADA);
    expect((await ada.updatePhoto(PHOTO_ID, ' At dawn ')).caption).toBe('At dawn');
  });

  testBoth('a deleted photo leaves the gallery', async ({ signIn, guest }) => {
    await (await signIn(ADA)).deletePhoto(PHOTO_ID);
    expect((await guest.listPhotos(REVIEWED_HOTEL, null)).items).toEqual([]);
  });

  testBoth('a file of another type or over 10 MB is refused', async ({ signIn }) => {
    const ben = await signIn(BEN);
    const textFile = new Blob(['text'], { type: 'text/plain' });
    const largeFile = new Blob([new Uint8Array(MAX_PHOTO_BYTES + 1)], { type: 'image/jpeg' });
    await expectRefusal(ben.uploadPhoto(REVIEWED_HOTEL, textFile), 'invalid_input');
    await expectRefusal(ben.uploadPhoto(REVIEWED_HOTEL, largeFile), 'too_large');
  });

  testBoth('a member can add twenty photos a day', async ({ signIn }) => {
    const ben = await signIn(BEN);
    for (let count = 0; count < MAX_PHOTOS_PER_DAY; count++) {
      await ben.uploadPhoto(LOUVRE, JPEG_FILE);
    }
    await expectRefusal(ben.uploadPhoto(LOUVRE, JPEG_FILE), 'too_many_requests');
  });
});

describe('moderation', () => {
  testBoth('three reports hide a review and queue it', async ({ signIn, guest }) => {
    await reportReview(signIn, [BEN, CLEO, DAN]);
    const queue = await (await signIn(MODERATOR)).listModerationQueue(null);
    expect(queue.items).toMatchObject([{ itemId: REVIEW_ID, reportCount: 3 }]);
    expect(await guest.getHotel('1', 'USD')).toMatchObject({
      avgRating: null,
      reviews: { items: [] },
    });
    expect((await guest.listComments(REVIEW_ID, null)).items).toEqual([]);
  });

  testBoth("a member's repeated reports count once", async ({ signIn }) => {
    await reportReview(signIn, [BEN, BEN]);
    const queue = await (await signIn(MODERATOR)).listModerationQueue(null);
    expect(queue.items).toMatchObject([{ reportCount: 1 }]);
  });

  testBoth('members cannot report their own content', async ({ signIn }) => {
    await expectRefusal(reportReview(signIn, [ADA]), 'forbidden');
  });

  testBoth('dismissing the reports restores a review', async ({ signIn, guest }) => {
    await reportReview(signIn, [BEN, CLEO, DAN]);
    const moderator = await signIn(MODERATOR);
    await moderator.dismissReports(REVIEW_ID);
    expect((await moderator.listModerationQueue(null)).items).toEqual([]);
    expect(listIds((await guest.listReviews(REVIEWED_HOTEL, null)).items)).toEqual([REVIEW_ID]);
  });

  testBoth('reopening the reports restores the queue entry', async ({ signIn }) => {
    await reportReview(signIn, [BEN]);
    const moderator = await signIn(MODERATOR);
    const queue = await moderator.listModerationQueue(null);
    const { reportCount, firstReportedAt } = queue.items[0];
    await moderator.hideReportedItem(REVIEW_ID);
    await moderator.reopenReports(REVIEW_ID, { reportCount, firstReportedAt });
    expect(await moderator.listModerationQueue(null)).toEqual(queue);
  });

  testBoth('reopening keeps a review published despite a deleted reporter', async ({ signIn }) => {
    await reportReview(signIn, [BEN]);
    await (await signIn(BEN)).deleteMe();
    await reportReview(signIn, [CLEO, DAN]);
    expect(await undoDecision(await signIn(MODERATOR), 'hideReportedItem')).toBe('published');
  });

  testBoth('reopening keeps a review hidden despite a deleted reporter', async ({ signIn }) => {
    await reportReview(signIn, [BEN, CLEO, DAN]);
    await (await signIn(BEN)).deleteMe();
    expect(await undoDecision(await signIn(MODERATOR), 'dismissReports')).toBe('hidden');
  });

  testBoth('a hidden review stays hidden when deleted and posted again', async ({ signIn }) => {
    await reportReview(signIn, [BEN]);
    await (await signIn(MODERATOR)).hideReportedItem(REVIEW_ID);
    const ada = await signIn(ADA);
    await ada.deleteReview(REVIEW_ID);
    expect((await ada.saveReview(REVIEW)).status).toBe('hidden');
  });

  testBoth('a suspended member cannot post until reinstated', async ({ signIn }) => {
    const [ben, moderator] = [await signIn(BEN), await signIn(MODERATOR)];
    await moderator.suspendMember(BEN);
    expect(listIds((await moderator.listSuspendedMembers(null)).items)).toEqual([BEN]);
    await expectRefusal(ben.saveReview(REVIEW), 'forbidden');
    await moderator.reinstateMember(BEN);
    expect((await ben.saveReview(REVIEW)).status).toBe('published');
  });

  testBoth('a suspension outlives the deletion of its account', async ({ signIn }) => {
    await (await signIn(MODERATOR)).suspendMember(BEN);
    await (await signIn(BEN)).deleteMe();
    const newAccount = await signIn(BEN);
    expect((await newAccount.getMe()).suspended).toBe(true);
  });

  testBoth('members cannot moderate', async ({ signIn }) => {
    const ben = await signIn(BEN);
    await expectRefusal(ben.listModerationQueue(null), 'forbidden');
    await expectRefusal(ben.hideReportedItem(REVIEW_ID), 'forbidden');
    await expectRefusal(ben.suspendMember(ADA), 'forbidden');
  });
});
