import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { signInMember } from '../../support/apiClient';
import { createHotelTarget, createUploadForm, postPhoto } from '../../support/contentFactories';
import { createTestServer } from '../../support/testServer';

const { REAL_DATA_DIR } = process.env;
const fileNames = REAL_DATA_DIR
  ? readdirSync(join(REAL_DATA_DIR, 'photos'), { recursive: true })
  : [];
const photoNames = fileNames.filter(name => /\.(jpg|png)$/.test(name));
const readPhoto = name => readFileSync(join(REAL_DATA_DIR, 'photos', name));

/** On a scale of 255. It allows for the loss in JPEG encoding. */
const MAX_MEAN_DIFFERENCE = 6;

/** The mean difference between two images' colour values, each shown upright on white at 8 by 8 px. */
async function measureDifference(...images) {
  const [first, second] = await Promise.all(
    images.map(image =>
      sharp(image, { autoOrient: true })
        .flatten({ background: 'white' })
        .resize(8, 8, { fit: 'fill' })
        .raw()
        .toBuffer(),
    ),
  );
  return (
    first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length
  );
}

describe.skipIf(!REAL_DATA_DIR)('real photos', () => {
  const servedImages = new Map();
  let server, target;

  beforeAll(async () => {
    server = await createTestServer();
    target = await createHotelTarget(server);
    for (const name of photoNames) {
      const member = await signInMember(server);
      const { url } = await postPhoto(member, target, readPhoto(name));
      servedImages.set(name, (await member.send('GET', url)).rawPayload);
    }
  });
  afterAll(() => server.close());

  test.each(photoNames)('%s is served as an sRGB JPEG without metadata', async name => {
    const { format, space, exif, icc, iptc, xmp } = await sharp(servedImages.get(name)).metadata();
    expect({ format, space, exif, icc, iptc, xmp }).toEqual({ format: 'jpeg', space: 'srgb' });
  });

  test.each(photoNames)('%s keeps its appearance', async name => {
    expect(await measureDifference(servedImages.get(name), readPhoto(name))).toBeLessThan(
      MAX_MEAN_DIFFERENCE,
    );
  });

  test.each(photoNames.filter(name => name.startsWith('orientation')))(
    '%s matches the upright original',
    async name => {
      const uprightOriginal = readPhoto(name.replace(/_\d/, '_1'));
      expect(await measureDifference(servedImages.get(name), uprightOriginal)).toBeLessThan(
        MAX_MEAN_DIFFERENCE,
      );
    },
  );

  test('a HEIC file is refused', async () => {
    const member = await signInMember(server);
    const form = createUploadForm(target, readPhoto('camera/IMG_5195.HEIC'));
    expect((await member.send('POST', '/photos', form)).json()).toEqual({
      code: 'invalid_input',
      message: 'Photos must be JPEG or PNG files.',
    });
  });
});
