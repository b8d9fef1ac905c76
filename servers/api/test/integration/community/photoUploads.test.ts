import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createClient, signInMember } from '../../support/apiClient';
import {
  createHotelTarget,
  createImage,
  createUploadForm,
  getListUrl,
  postPhoto,
  SMALL_JPEG,
} from '../../support/contentFactories';
import { createTestServer } from '../../support/testServer';

const MEGABYTE = 1024 * 1024;

const server = await createTestServer();
const guest = createClient(server);
let member, target;

beforeEach(async () => {
  member = await signInMember(server);
  target = await createHotelTarget(server);
});
afterAll(() => server.close());

const downloadImage = async url => sharp((await guest.send('GET', url)).rawPayload);
const padJpeg = byteCount => Buffer.concat([SMALL_JPEG], byteCount);

/** Rewrites the dimensions and the checksum in a small PNG's header chunk. */
async function createPngDeclaring(edgePixels) {
  const file = await createImage().png().toBuffer();
  file.writeUInt32BE(edgePixels, 16);
  file.writeUInt32BE(edgePixels, 20);
  file.writeUInt32BE(crc32(file.subarray(12, 29)), 29);
  return file;
}

describe('an accepted photo', () => {
  test('appears in the gallery with its caption', async () => {
    await postPhoto(member, { ...target, caption: ' Vue sur la cour 🌿 ' });
    expect(await guest.listItems(getListUrl('/photos', target))).toMatchObject([
      { caption: 'Vue sur la cour 🌿', status: 'published' },
    ]);
  });

  test.each(['', null])('loses its caption when it is set to %j', async caption => {
    const { id } = await postPhoto(member, { ...target, caption: 'The pool' });
    expect((await member.call('PATCH', `/photos/${id}`, { caption })).caption).toBeNull();
  });

  test('may precede its fields in the form', async () => {
    const form = createUploadForm();
    for (const [name, value] of Object.entries(target)) form.append(name, value);
    expect(await member.call('POST', '/photos', form)).toMatchObject(target);
  });

  test('is reduced to 2,048 px on its longest edge', async () => {
    const photo = await postPhoto(member, target, await createImage(256, 4096).jpeg().toBuffer());
    expect(photo).toMatchObject({ width: 128, height: 2048 });
  });

  test.each([
    ['', 700],
    ['?width=160', 160],
    ['?width=640', 640],
    ['?width=2048', 700],
  ])('of 700 px is served for "%s" at %i px', async (query, expectedWidth) => {
    const { url } = await postPhoto(member, target, await createImage(700, 70).png().toBuffer());
    const image = await downloadImage(url + query);
    expect((await image.metadata()).width).toBe(expectedWidth);
  });

  test('with GPS tags and orientation 6 is upright and has no metadata', async () => {
    const file = await createImage(40, 20)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 24/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const image = await downloadImage((await postPhoto(member, target, file)).url);
    const { width, height, exif, orientation } = await image.metadata();
    expect({ width, height, exif, orientation }).toEqual({ width: 20, height: 40 });
  });

  test('has its transparent pixels turned white', async () => {
    const file = await createImage().ensureAlpha(0).png().toBuffer();
    const image = await downloadImage((await postPhoto(member, target, file)).url);
    expect(new Set(await image.raw().toBuffer())).toEqual(new Set([255]));
  });

  test('may have exactly 10 MB', async () => {
    expect((await postPhoto(member, target, padJpeg(10 * MEGABYTE))).status).toBe('published');
  });
});

describe('an upload is refused', () => {
  test.each([
    ['a renamed text file', () => Buffer.from('Not a photo'), 422, 'JPEG or PNG'],
    ['an empty file', () => Buffer.alloc(0), 422, 'JPEG or PNG'],
    ['a WebP image', () => createImage().webp().toBuffer(), 422, 'JPEG or PNG'],
    ['a JPEG cut off in its header', () => SMALL_JPEG.subarray(0, 40), 422, 'damaged'],
    [
      'a JPEG cut off in its pixels',
      async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 2000),
      422,
      'damaged',
    ],
    ['a PNG of 50,000 by 50,000 px', () => createPngDeclaring(50_000), 422, 'megapixels'],
    ['11 MB', () => padJpeg(11 * MEGABYTE), 413, '10 MB'],
  ])('for %s', async (_name, createFile, expectedStatus, expectedText) => {
    const reply = await member.send(
      'POST',
      '/photos',
      createUploadForm(target, await createFile()),
    );
    expect([reply.statusCode, reply.json().message]).toEqual([
      expectedStatus,
      expect.stringContaining(expectedText),
    ]);
  });

  test.each([
    ['a caption of 141 characters', { caption: 'a'.repeat(141) }, 422],
    ['a caption that is short once cut off', { caption: `a${' '.repeat(5000)}b` }, 422],
    ['an unknown target type', { targetType: 'planet' }, 422],
    ['an unknown target', { targetId: '999999' }, 404],
  ])('for %s', async (_name, fields, expectedStatus) => {
    const reply = await member.send('POST', '/photos', createUploadForm({ ...target, ...fields }));
    expect(reply.statusCode).toBe(expectedStatus);
  });

  test('for text in place of the file', async () => {
    const form = createUploadForm(target);
    form.set('file', 'photo.jpg');
    expect((await member.send('POST', '/photos', form)).statusCode).toBe(422);
  });

  test('for a JSON body', async () => {
    expect((await member.send('POST', '/photos', target)).statusCode).toBe(422);
  });
});
