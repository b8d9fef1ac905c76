import { once } from 'node:events';
import { createServer } from 'node:http';
import { MAX_PHOTO_BYTES } from '@nightpin/core';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createHttpCataloguePhotoFetcher } from '../../src/adapters/cataloguePhotos/httpCataloguePhotoFetcher';
import {
  getCataloguePhotoKey,
  getCataloguePhotoPath,
} from '../../src/services/cataloguePhotos/cataloguePhotoPath';
import { insertHotel } from '../support/catalogueFactories';
import { createTestServer } from '../support/testServer';

const PHOTO = await sharp({ create: { width: 800, height: 400, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();

let allowedVendor;
let otherVendor;
let server;

/** Replies according to the request's path; a query string keeps each test's URL apart. */
async function startVendor() {
  const requestedUrls = [];
  const replies = {
    '/photo': response => response.end(PHOTO),
    '/redirect': (response, query) => response.writeHead(302, { location: query.get('to') }).end(),
    '/loop': response => response.writeHead(302, { location: '/loop' }).end(),
    '/missing': response => response.writeHead(404).end(),
    '/huge': response => response.end(Buffer.concat([PHOTO, Buffer.alloc(MAX_PHOTO_BYTES)])),
    '/truncated': response => response.end(PHOTO.subarray(0, 200)),
    '/svg': response =>
      response.end('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    '/stalled': response => response.write(PHOTO),
  };
  const httpServer = createServer((request, response) => {
    const url = new URL(request.url, `http://${request.headers.host}`);
    requestedUrls.push(url.href);
    replies[url.pathname](response, url.searchParams);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${httpServer.address().port}`;
  return {
    host,
    origin: `http://${host}`,
    requestedUrls,
    close: () => httpServer.close().closeAllConnections(),
  };
}

async function requestPhoto(photoUrl, query = '') {
  const hotel = await insertHotel(server.db, { photoUrls: [photoUrl] });
  return server.app.inject(getCataloguePhotoPath(hotel.id, getCataloguePhotoKey(photoUrl)) + query);
}

function countVendorRequests(photoUrl) {
  return allowedVendor.requestedUrls.filter(url => url === photoUrl).length;
}

beforeAll(async () => {
  [allowedVendor, otherVendor] = await Promise.all([startVendor(), startVendor()]);
  server = await createTestServer({
    cataloguePhotoFetcher: createHttpCataloguePhotoFetcher([allowedVendor.host]),
  });
});
afterAll(async () => {
  await server.close();
  allowedVendor.close();
  otherVendor.close();
});

it("serves the path in a hotel's record as a cacheable JPEG", async () => {
  const { id } = await insertHotel(server.db, { photoUrls: [`${allowedVendor.origin}/photo`] });
  const { photoUrls } = (await server.app.inject(`/hotels/${id}`)).json();
  const reply = await server.app.inject(photoUrls[0]);
  expect(reply.headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': expect.stringContaining('public'),
  });
});

it.each([
  [320, 320],
  [1280, 800],
])('answers width=%i for an 800 px photo with %i px', async (requestedWidth, width) => {
  const reply = await requestPhoto(`${allowedVendor.origin}/photo`, `?width=${requestedWidth}`);
  expect(await sharp(reply.rawPayload).metadata()).toMatchObject({ format: 'jpeg', width });
});

it('asks the vendor once for concurrent and later requests of any size', async () => {
  const photoUrl = `${allowedVendor.origin}/photo?once`;
  await Promise.all([160, 160, 640].map(width => requestPhoto(photoUrl, `?width=${width}`)));
  await requestPhoto(photoUrl, '?width=320');
  expect(countVendorRequests(photoUrl)).toBe(1);
});

it('does not retry a dead link on the next request', async () => {
  const photoUrl = `${allowedVendor.origin}/missing?once`;
  await requestPhoto(photoUrl);
  await requestPhoto(photoUrl);
  expect(countVendorRequests(photoUrl)).toBe(1);
});

it('follows a redirect within the allowed hosts', async () => {
  expect((await requestPhoto(`${allowedVendor.origin}/redirect?to=/photo`)).statusCode).toBe(200);
});

it('never contacts another host', async () => {
  const reply = await requestPhoto(`${otherVendor.origin}/photo`);
  expect([reply.statusCode, otherVendor.requestedUrls]).toEqual([404, []]);
});

it('never follows a redirect to another host', async () => {
  const reply = await requestPhoto(
    `${allowedVendor.origin}/redirect?to=${otherVendor.origin}/photo`,
  );
  expect([reply.statusCode, otherVendor.requestedUrls]).toEqual([404, []]);
});

it.each(['/missing', '/loop', '/huge', '/truncated', '/svg'])(
  "answers 404 for the vendor's %s",
  async path => {
    expect((await requestPhoto(allowedVendor.origin + path)).statusCode).toBe(404);
  },
);

it("answers 404 for a key that is not the hotel's", async () => {
  const { id } = await insertHotel(server.db);
  const path = getCataloguePhotoPath(id, getCataloguePhotoKey(`${allowedVendor.origin}/photo`));
  expect((await server.app.inject(path)).statusCode).toBe(404);
});

it('times out on a reply that never ends', async () => {
  const fetcher = createHttpCataloguePhotoFetcher([allowedVendor.host], { timeoutMs: 100 });
  await expect(fetcher.fetchPhoto(`${allowedVendor.origin}/stalled`)).rejects.toThrow('timeout');
});
