import { describe, expect, jest, test } from '@jest/globals';
import { ApiError } from '@nightpin/core';
import { buildComment, buildMember, buildPlace, buildReview } from '@nightpin/dev/fake/factories';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { advanceTime, launchApp, openLink } from '../support/launchApp';
import { createTestBackend, HOTEL_LINK, MEMBER } from '../support/testBackend';
import { fillField, pressButton, signIn } from '../support/userActions';

test.each(['hotel', 'city', 'place'] as const)('pull to refresh reloads a %s', async targetType => {
  const backend = createTestBackend({ places: [buildPlace({ id: '1' })] });
  await launchApp(backend.createApi(), { link: `nightpin://${targetType}/1` });
  await screen.findByText(/^No reviews yet/);
  const authorApi = backend.createApi();
  authorApi.setToken(backend.createSession(MEMBER.id).token);
  const body = 'Written on another device.';
  await authorApi.saveReview({ targetType, targetId: '1', rating: 4, body });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();

  expect(screen.getByTestId('review')).toHaveTextContent(body, { exact: false });
});

describe('the Reviews tab', () => {
  const CONTENT_HEIGHT = 5000;
  const VIEWPORT_HEIGHT = 800;

  async function openReviewsTab() {
    const ids = Array.from({ length: 7 }, (_, index) => String(index + 1));
    const backend = createTestBackend({
      members: ids.map(id => buildMember({ id })),
      items: ids.map(id => buildReview({ id, authorId: id })),
    });
    await launchApp(backend.createApi(), { link: HOTEL_LINK });
    await pressButton('All reviews');
    return backend;
  }

  async function scrollReviews({ distanceToEnd }: { distanceToEnd: number }) {
    fireEvent.scroll(screen.getByTestId('rating-breakdown'), {
      nativeEvent: {
        contentOffset: { y: CONTENT_HEIGHT - VIEWPORT_HEIGHT - distanceToEnd },
        contentSize: { height: CONTENT_HEIGHT },
        layoutMeasurement: { height: VIEWPORT_HEIGHT },
      },
    });
    await advanceTime();
  }

  test('loads the next page only near its end', async () => {
    await openReviewsTab();

    await scrollReviews({ distanceToEnd: 2000 });
    expect(screen.getAllByTestId('review')).toHaveLength(5);

    await scrollReviews({ distanceToEnd: 100 });
    expect(screen.getAllByTestId('review')).toHaveLength(7);
  });

  test('retries a failed page only through its button', async () => {
    const backend = await openReviewsTab();
    backend.setModes({ error: { code: 'internal', message: 'The page failed.' } });
    await scrollReviews({ distanceToEnd: 100 });
    backend.setModes({ error: null });

    await scrollReviews({ distanceToEnd: 0 });
    expect(screen.getAllByTestId('review')).toHaveLength(5);

    await pressButton('Try again');
    expect(screen.getAllByTestId('review')).toHaveLength(7);
  });
});

describe('a new comment', () => {
  async function openThread(commentCount: number) {
    const comments = Array.from({ length: commentCount }, (_, index) =>
      buildComment({ id: String(index + 2), reviewId: '1', authorId: '3' }),
    );
    const backend = createTestBackend({ items: [buildReview({ id: '1' }), ...comments] });
    const api = backend.createApi();
    await launchApp(api);
    await signIn(backend, MEMBER.address);
    await openLink(HOTEL_LINK);
    await pressButton(`${commentCount} comments`);
    return api;
  }

  test('is shown to its author while the last page is not loaded', async () => {
    await openThread(25);

    await fillField('Your comment', 'Which floor?');
    await pressButton('Post comment');
    expect(screen.getAllByTestId('comment').at(-1)).toHaveTextContent(/Which floor\?/);

    await pressButton('Show more');
    expect(screen.getAllByTestId('comment')).toHaveLength(26);
  });

  test('is stored once when retried after a lost reply', async () => {
    const api = await openThread(2);
    const createComment = api.createComment.bind(api);
    jest.spyOn(api, 'createComment').mockImplementationOnce(async (...args) => {
      await createComment(...args);
      throw new ApiError('unavailable', 'The reply was lost.');
    });

    await fillField('Your comment', 'Which floor?');
    await pressButton('Post comment');
    await pressButton('Post comment');

    expect(screen.getAllByText('Which floor?')).toHaveLength(1);
  });
});
