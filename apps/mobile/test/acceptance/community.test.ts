import { expect, test } from '@jest/globals';
import { buildPhoto, buildReview } from '@nightpin/dev/fake/factories';
import type { FakeBackend } from '@nightpin/dev/fake/fakeBackend';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { advanceTime, launchApp, openLink } from '../support/launchApp';
import {
  createTestBackend,
  HOTEL_LINK,
  MEMBER,
  MODERATOR,
  OTHER_MEMBERS,
} from '../support/testBackend';
import { fillField, openTab, pressButton, pressControl, signIn } from '../support/userActions';

async function launchSignedIn(backend: FakeBackend, address: string) {
  await launchApp(backend.createApi());
  await signIn(backend, address);
}

async function submitReview(body: string) {
  await openLink(HOTEL_LINK);
  await pressButton('Write review');
  await pressControl('radio', '4 stars');
  await fillField('Your review', body);
  await pressButton('Submit review');
}

test("check 5: a review is published and counts in the hotel's rating", async () => {
  const earlierReview = buildReview({ id: '1', authorId: '3', rating: 5 });
  await launchSignedIn(createTestBackend({ items: [earlierReview] }), MEMBER.address);

  await submitReview('Quiet room, lovely staff.');

  const [ownReview] = screen.getAllByTestId('review');
  expect(ownReview).toHaveTextContent(/Quiet room, lovely staff\./);
  expect(ownReview).toHaveTextContent(/Published/);
  expect(screen.getByTestId('rating-breakdown')).toHaveTextContent(/^4\.5.*2 reviews/);
});

test('check 6: a review of 10 characters is refused and not saved', async () => {
  const backend = createTestBackend();
  await launchSignedIn(backend, MEMBER.address);

  await submitReview('Too short.');

  expect(screen.getByText('Write at least 20 characters.')).toBeOnTheScreen();
  expect(backend.calls).not.toContain('saveReview');
});

test('Write review is busy while a review is pending', async () => {
  const backend = createTestBackend();
  await launchApp({ ...backend.createApi(), saveReview: () => new Promise(() => undefined) });
  await signIn(backend, MEMBER.address);
  await submitReview('Quiet room, lovely staff.');

  expect(screen.getByRole('button', { name: 'Write review' })).toBeBusy();
});

test("check 10: a photo deleted in Account is gone from the hotel's gallery", async () => {
  await launchSignedIn(createTestBackend({ items: [buildPhoto({ id: '1' })] }), MEMBER.address);
  await openLink(HOTEL_LINK);
  expect(screen.getByTestId('community-photo')).toBeOnTheScreen();

  await openLink('nightpin://account');
  await pressButton('My content');
  await pressButton('Delete');
  const dialog = within(screen.getByLabelText('Delete this photo?'));
  fireEvent.press(dialog.getByRole('button', { name: 'Delete' }));
  await advanceTime();
  await openLink(HOTEL_LINK);

  expect(screen.getByText('No photos from travellers yet.')).toBeOnTheScreen();
});

test('check 11: a review with three reports is hidden and in the Moderation queue', async () => {
  const review = buildReview({ id: '1' });
  const backend = createTestBackend({ items: [review] });
  for (const reporter of OTHER_MEMBERS) {
    const api = backend.createApi();
    api.setToken(backend.createSession(reporter.id).token);
    await api.createReport({ itemType: 'review', itemId: review.id, reason: 'Spam' });
  }
  await launchSignedIn(backend, MODERATOR.address);

  await openTab('Moderation');
  expect(screen.getByTestId('reported-item')).toHaveTextContent(review.body, { exact: false });

  await openLink(HOTEL_LINK);
  expect(screen.getByText(/^No reviews yet/)).toBeOnTheScreen();
  expect(screen.queryByText(review.body)).toBeNull();
});
