import '../../src/store/queries/catalogue.queries';
import { buildHotel, buildMember } from '@nightpin/dev/fake/factories';
import { createFakeBackend } from '@nightpin/dev/fake/fakeBackend';
import { beforeEach, expect, test } from 'vitest';
import { baseQueries } from '../../src/store/queries/baseQueries';
import { selectUnsentReview } from '../../src/store/reviews/review.selectors';
import { draftChanged, getDraftKey } from '../../src/store/reviews/reviewDrafts.slice';
import { submitReview } from '../../src/store/reviews/submitReview';
import { createTestDevice, signInAs } from '../support/testDevice';

const USER_ID = '1';
const TARGET = { targetType: 'hotel', targetId: '1' };
const HOTEL_REQUEST = { id: '1', currency: 'USD' };
const DRAFT = { rating: 4, title: '', body: 'Quiet room, lovely staff.' };
const { endpoints } = baseQueries;

let backend;
let api;
let store;

beforeEach(async () => {
  backend = createFakeBackend({
    hotels: [buildHotel({ id: '1' })],
    members: [buildMember({ id: USER_ID })],
  });
  api = backend.createApi();
  store = await createTestDevice(backend).startApp({ api });
  await signInAs(store, backend, USER_ID);
});

/** The backend handles the call at once, so its reply can be outdated on arrival. */
function delayReplies(callName, delayMs) {
  const sendCall = api[callName];
  api[callName] = async (...args) => {
    const reply = await sendCall(...args);
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return reply;
  };
}

test('a saved draft is discarded', async () => {
  await store.dispatch(submitReview(USER_ID, TARGET, DRAFT));

  expect(selectUnsentReview(store.getState(), TARGET)).toBeNull();
});

test('text typed during a submission remains as a draft', async () => {
  const draft = { ...DRAFT, body: `${DRAFT.body} Good breakfast.` };

  const submission = store.dispatch(submitReview(USER_ID, TARGET, DRAFT));
  store.dispatch(draftChanged({ key: getDraftKey(USER_ID, TARGET), draft }));
  await submission;

  expect(selectUnsentReview(store.getState(), TARGET)).toEqual({
    userId: USER_ID,
    draft,
    submission: undefined,
  });
});

test.each([
  ['getServiceInfo', undefined],
  ['getHotel', HOTEL_REQUEST],
])('a submission during %s ends with the review loaded', async (endpointName, request) => {
  await store.dispatch(endpoints.getHotel.initiate(HOTEL_REQUEST));
  delayReplies('getServiceInfo', 10);
  delayReplies('getHotel', 10);
  store.dispatch(endpoints[endpointName].initiate(request, { forceRefetch: true }));

  await store.dispatch(submitReview(USER_ID, TARGET, DRAFT));

  const hotel = endpoints.getHotel.select(HOTEL_REQUEST)(store.getState()).data;
  expect(hotel.myReview).toMatchObject(DRAFT);
});
