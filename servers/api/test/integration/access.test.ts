import { subscribe } from 'node:diagnostics_channel';
import { fileURLToPath } from 'node:url';
import { PAGE_PATHS } from '@nightpin/core';
import { afterAll, expect, test } from 'vitest';
import { getCataloguePhotoKey } from '../../src/services/cataloguePhotos/cataloguePhotoPath';
import { createEmailAddress } from '../support/accountFactories';
import {
  createClient,
  readLatestCode,
  signIn,
  signInMembers,
  signInModerator,
} from '../support/apiClient';
import { insertCity, insertPlace } from '../support/catalogueFactories';
import {
  createHotelTarget,
  createUploadForm,
  postComment,
  postPhoto,
  postReports,
  postReview,
  REVIEW_BODY,
  SMALL_JPEG,
} from '../support/contentFactories';
import { createTestServer } from '../support/testServer';

// `member` is the author of the content that a call refers to.
const ANYONE = {
  guest: 'allowed',
  member: 'allowed',
  otherMember: 'allowed',
  moderator: 'allowed',
};
const MEMBERS = { ...ANYONE, guest: 401 };
const AUTHOR = { ...MEMBERS, otherMember: 403, moderator: 403 };
const MODERATORS = { ...MEMBERS, member: 403, otherMember: 403 };

const HOTEL_PHOTO_URL = 'https://photos.nightpin.test/lobby.jpg';

const registeredRoutes = new Set();
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const name of [method].flat()) if (name !== 'HEAD') registeredRoutes.add(`${name} ${url}`);
  });
});

const server = await createTestServer({
  variables: {
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':'),
  },
  webAppDirectory: fileURLToPath(new URL('../fixtures/webApp', import.meta.url)),
  cataloguePhotoFetcher: { isAllowed: () => true, fetchPhoto: async () => SMALL_JPEG },
  router: {
    findRoute: async () => ({ distance: 0, duration: 0, line: [], steps: [], credit: null }),
  },
});
afterAll(() => server.close());

await insertCity(server.db, { id: '1' });
await insertPlace(server.db, { id: '1' });
const target = await createHotelTarget(server, { id: '1', photoUrls: [HOTEL_PHOTO_URL] });
await server.publishCatalogue();

async function createCallers() {
  const [member, otherMember] = await signInMembers(server, 2);
  return {
    guest: createClient(server),
    member,
    otherMember,
    moderator: await signInModerator(server),
  };
}

const sharedCallers = await createCallers();
const { member } = sharedCallers;
const thirdMember = await signIn(server);

// Each of these prepares one call, and returns its path parameters and its `payload`.
const prepareReview = () => postReview(member, target);
const preparePhoto = () => postPhoto(member, target);
const prepareComment = async () => postComment(member, await prepareReview());
const prepareAvatar = async () => {
  const { avatarUrl } = await member.call('PUT', '/me/avatar', createUploadForm());
  return { fileId: avatarUrl.split('/').at(-1) };
};
const prepareCode = async () => {
  const email = createEmailAddress();
  await member.call('POST', '/auth/code', { email });
  return { payload: { email, code: readLatestCode(server, email) } };
};
const prepareReport = async () => {
  const { id } = await postReview(thirdMember, target);
  return { payload: { itemType: 'review', itemId: id, reason: 'Spam' } };
};
const prepareQueueEntry = async () => {
  const comment = await prepareComment();
  await postReports([thirdMember], 'comment', comment);
  return comment;
};

const id = '1';
const userId = thirdMember.id;

/** Route, expected access, and the call's path parameters, `query`, `payload` and `prepare`. */
const ACCESS_TABLE = [
  ['GET /health', ANYONE],
  ['GET /health/live', ANYONE],
  ['GET /health/ready', ANYONE],
  ['GET /about', ANYONE],
  ['GET /docs', ANYONE],
  ['GET /docs/json', ANYONE],
  ['GET /docs/yaml', ANYONE],
  ['GET /docs/static/index.html', ANYONE],
  ['GET /docs/static/swagger-initializer.js', ANYONE],
  ['GET /docs/static/*', ANYONE, { '*': 'swagger-ui.css' }],
  ['GET /.well-known/apple-app-site-association', ANYONE],
  ['GET /.well-known/assetlinks.json', ANYONE],
  ['GET /index.html', ANYONE],
  ...Object.values(PAGE_PATHS).map(path => [`GET ${path}`, ANYONE, { id, ...target }]),

  ['GET /hotels', ANYONE, { query: { bbox: '2,48,3,49' } }],
  ['GET /hotels/:id', ANYONE, { id }],
  ['GET /cities/:id', ANYONE, { id }],
  ['GET /cities/:id/activity', ANYONE, { id }],
  ['GET /places/:id', ANYONE, { id }],
  ['GET /deals', ANYONE, { query: { interests: 'budget' } }],
  ['GET /search', ANYONE, { query: { q: 'Paris' } }],
  ['GET /route', ANYONE, { query: { from: '48,2', to: '48.1,2', mode: 'walking' } }],
  ['GET /basemap/tiles.json', ANYONE],
  ['GET /basemap/:z/:x/:y.mvt', ANYONE, { z: 0, x: 0, y: 0 }],
  [
    'GET /media/hotels/:hotelId/:photoKey',
    ANYONE,
    { hotelId: id, photoKey: getCataloguePhotoKey(HOTEL_PHOTO_URL) },
  ],
  ['GET /media/photos/:fileId', ANYONE, { prepare: preparePhoto }],
  ['GET /media/avatars/:fileId', ANYONE, { prepare: prepareAvatar }],

  ['POST /auth/code', ANYONE, { payload: { email: createEmailAddress() } }],
  ['POST /auth/session', ANYONE, { prepare: prepareCode }],
  ['DELETE /auth/session', MEMBERS, { endsSession: true }],
  ['GET /me', MEMBERS],
  ['PATCH /me', MEMBERS, { payload: { displayName: 'Ada' } }],
  ['DELETE /me', MEMBERS, { endsSession: true }],
  ['PUT /me/avatar', MEMBERS, { payload: createUploadForm() }],
  ['DELETE /me/avatar', MEMBERS],
  ['GET /me/content', MEMBERS],
  ['GET /me/favourites', MEMBERS],
  ['PUT /me/favourites/:hotelId', MEMBERS, { hotelId: id }],
  ['DELETE /me/favourites/:hotelId', MEMBERS, { hotelId: id }],
  ['GET /me/blocks', MEMBERS],
  ['PUT /me/blocks/:userId', MEMBERS, { userId }],
  ['DELETE /me/blocks/:userId', MEMBERS, { userId }],

  ['GET /reviews', ANYONE, { query: target }],
  ['POST /reviews', MEMBERS, { payload: { ...target, rating: 4, body: REVIEW_BODY } }],
  ['DELETE /reviews/:id', AUTHOR, { prepare: prepareReview }],
  ['GET /photos', ANYONE, { query: target }],
  ['POST /photos', MEMBERS, { payload: createUploadForm(target) }],
  ['PATCH /photos/:id', AUTHOR, { prepare: preparePhoto, payload: { caption: 'The pool' } }],
  ['DELETE /photos/:id', AUTHOR, { prepare: preparePhoto }],
  ['GET /comments', ANYONE, { query: { reviewId: id } }],
  [
    'POST /comments',
    MEMBERS,
    {
      prepare: async () => ({ payload: { reviewId: (await prepareReview()).id, body: 'Thanks' } }),
    },
  ],
  ['PATCH /comments/:id', AUTHOR, { prepare: prepareComment, payload: { body: 'Thanks' } }],
  ['DELETE /comments/:id', AUTHOR, { prepare: prepareComment }],

  ['POST /reports', MEMBERS, { prepare: prepareReport }],
  ['GET /moderation', MODERATORS],
  ['POST /moderation/:id/hide', MODERATORS, { prepare: prepareQueueEntry }],
  ['POST /moderation/:id/dismiss', MODERATORS, { prepare: prepareQueueEntry }],
  [
    'POST /moderation/:id/reopen',
    MODERATORS,
    {
      prepare: prepareQueueEntry,
      payload: { reportCount: 1, firstReportedAt: '2020-01-01T00:00:00Z' },
    },
  ],
  ['GET /moderation/suspensions', MODERATORS],
  [
    'PUT /moderation/suspensions/:userId',
    MODERATORS,
    { prepare: async () => ({ userId: (await signIn(server)).id }) },
  ],
  ['DELETE /moderation/suspensions/:userId', MODERATORS, { userId }],
];

async function callRoute(client, route, { prepare, ...fixedValues }) {
  const { query, payload, ...parameters } = { ...fixedValues, ...(await prepare?.()) };
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:\w+|\*/g, name => parameters[name.replace(':', '')]);
  const { statusCode } = await client.send(
    method,
    `${path}?${new URLSearchParams(query)}`,
    payload,
  );
  return statusCode < 400 ? 'allowed' : statusCode;
}

test('the table lists every route of the app', () => {
  expect(ACCESS_TABLE.map(([route]) => route).sort()).toEqual([...registeredRoutes].sort());
});

test.for(ACCESS_TABLE)('%s', async ([route, expectedAccess, call = {}]) => {
  const callers = call.endsSession ? await createCallers() : sharedCallers;
  const access = {};
  for (const [name, client] of Object.entries(callers)) {
    access[name] = await callRoute(client, route, call);
  }
  expect(access).toEqual(expectedAccess);
});
