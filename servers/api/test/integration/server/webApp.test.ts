import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { PAGE_PATHS } from '@nightpin/core';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { signInMember } from '../../support/apiClient';
import { insertCity, insertHotel, insertPlace } from '../../support/catalogueFactories';
import { postReview } from '../../support/contentFactories';
import { createTestServer } from '../../support/testServer';

const SCRIPT = 'console.log("Nightpin");';
const FINGERPRINT = Array(32).fill('AB').join(':');
const APP_ROOT = '<div id="root">';

let server;
let webAppDirectory;
let city;
let hotel;
let place;

beforeAll(async () => {
  webAppDirectory = await mkdtemp(join(tmpdir(), 'nightpin-web-'));
  await cp(new URL('../../fixtures/webApp', import.meta.url), webAppDirectory, { recursive: true });
  await mkdir(join(webAppDirectory, 'assets'));
  await writeFile(join(webAppDirectory, 'sw.js'), SCRIPT);
  await writeFile(join(webAppDirectory, 'assets/app-1a2b.js'), SCRIPT);
  await writeFile(join(webAppDirectory, 'assets/app-1a2b.js.br'), brotliCompressSync(SCRIPT));

  const variables = { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_FINGERPRINTS: FINGERPRINT };
  server = await createTestServer({ webAppDirectory, variables });
  city = await insertCity(server.db);
  place = await insertPlace(server.db, { cityId: city.id });
  hotel = await insertHotel(server.db, {
    cityId: city.id,
    photoUrls: ['https://photos.nightpin.test/front.jpg'],
    externalRating: 8.6,
    externalRatingScale: 10,
    externalRatingSource: 'Example Travel',
  });
  await server.publishCatalogue();
});
afterAll(async () => {
  await server.close();
  await rm(webAppDirectory, { recursive: true });
});

async function getPreviewTags(path) {
  const { body } = await server.app.inject(path);
  const matches = [...body.matchAll(/<meta property="([^"]*)" content="([^"]*)" \/>/g)];
  return Object.fromEntries(matches.map(([, property, content]) => [property, content]));
}

describe('pages', () => {
  test.each(Object.values(PAGE_PATHS))('%s opens the app and is revalidated', async path => {
    const reply = await server.app.inject(path.replaceAll(/:\w+/g, '1'));
    expect([reply.statusCode, reply.headers['cache-control']]).toEqual([200, 'no-cache']);
    expect(reply.body).toContain(APP_ROOT);
  });

  test.each(['/hotel/999', '/hotel/abc'])('%s opens the app with status 404', async path => {
    const reply = await server.app.inject(path);
    expect(reply.statusCode).toBe(404);
    expect(reply.body).toContain(APP_ROOT);
  });

  test.each(['/unknown', '/assets/missing.js', '/assets/../../package.json'])(
    '%s is the JSON 404',
    async path => {
      const reply = await server.app.inject(path);
      expect([reply.statusCode, reply.json().code]).toEqual([404, 'not_found']);
    },
  );
});

describe('static files', () => {
  const getHeaders = async path => (await server.app.inject(path)).headers;

  test('a hashed file is immutable', async () => {
    expect((await getHeaders('/assets/app-1a2b.js'))['cache-control']).toContain('immutable');
  });

  test.each(['/sw.js', '/index.html'])('%s is revalidated', async path => {
    expect((await getHeaders(path))['cache-control']).toBe('no-cache');
  });

  test('a precompressed copy is sent to a client that accepts it', async () => {
    const headers = { 'accept-encoding': 'br' };
    const reply = await server.app.inject({ url: '/assets/app-1a2b.js', headers });
    expect(reply.headers['content-encoding']).toBe('br');
    expect(reply.rawPayload).toEqual(brotliCompressSync(SCRIPT));
  });

  test('files count against the rate limit for assets', async () => {
    const limit = Number((await getHeaders('/sw.js'))['x-ratelimit-limit']);
    expect(limit).toBeGreaterThan(server.settings.RATE_LIMIT_PER_MINUTE);
  });
});

describe('preview tags', () => {
  test('a hotel has its name, rating and photo', async () => {
    expect(await getPreviewTags(`/hotel/${hotel.id}`)).toMatchObject({
      'og:url': `http://nightpin.test/hotel/${hotel.id}`,
      'og:title': 'Hôtel Lumière',
      'og:description': '4-star hotel · Paris · 8.6/10 on Example Travel',
      'og:image': expect.stringMatching(/^http:\/\/nightpin\.test\/media\/.+\?width=1280$/),
    });
  });

  test('a city without photos has the app icon', async () => {
    expect(await getPreviewTags(`/city/${city.id}`)).toMatchObject({
      'og:title': 'Paris',
      'og:image': 'http://nightpin.test/icon-512.png',
    });
  });

  test('a place has its community rating', async () => {
    await postReview(await signInMember(server), { targetType: 'place', targetId: place.id });
    expect(await getPreviewTags(`/place/${place.id}`)).toMatchObject({
      'og:title': 'Louvre',
      'og:description': 'Place to visit · Paris · 4.0/5 from 1 Nightpin review',
    });
  });

  test('markup in a name stays text', async () => {
    const { id } = await insertHotel(server.db, { name: '"><script></title>' });
    const { body } = await server.app.inject(`/hotel/${id}`);
    expect(body).toContain('content="&quot;&gt;&lt;script&gt;&lt;/title&gt;"');
    expect(body).not.toContain('<script>');
  });

  test('a replacement pattern in a name stays text', async () => {
    const { id } = await insertHotel(server.db, { name: 'Cheap $$ $` Inn' });
    expect((await getPreviewTags(`/hotel/${id}`))['og:title']).toBe('Cheap $$ $` Inn');
  });
});

describe('app links', () => {
  test("Apple's file names the app and the shared pages", async () => {
    const reply = await server.app.inject('/.well-known/apple-app-site-association');
    expect(reply.json().applinks.details).toEqual([
      {
        appIDs: ['ABCDE12345.app.nightpin'],
        components: [{ '/': '/hotel/*' }, { '/': '/city/*' }, { '/': '/place/*' }],
      },
    ]);
  });

  test("Android's file names the app and its certificates", async () => {
    const [statement] = (await server.app.inject('/.well-known/assetlinks.json')).json();
    expect(statement.target).toEqual({
      namespace: 'android_app',
      package_name: 'app.nightpin',
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });

  test('neither file exists without its setting', async () => {
    const { app, close } = await createTestServer();
    onTestFinished(close);
    expect((await app.inject('/.well-known/apple-app-site-association')).statusCode).toBe(404);
    expect((await app.inject('/.well-known/assetlinks.json')).statusCode).toBe(404);
  });
});
