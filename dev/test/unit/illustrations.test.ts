import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ARCHITECTURES } from '../../world/geography/cultures';
import { drawIllustration } from '../../world/illustrations/drawIllustration';
import {
  createIllustrationFileId,
  parseIllustrationFileId,
} from '../../world/illustrations/illustrationFileId';
import {
  createIllustrationUrl,
  parseIllustrationUrl,
  SUBJECTS,
} from '../../world/illustrations/illustrationUrl';
import { LANDSCAPES } from '../../world/world.types';

const illustrations = fc.record({
  subject: fc.constantFrom(...SUBJECTS),
  landscape: fc.constantFrom(...LANDSCAPES),
  architecture: fc.constantFrom(...ARCHITECTURES),
  seed: fc.nat(999_999),
});

test('an illustration survives a round trip through its URL', () => {
  fc.assert(
    fc.property(illustrations, illustration => {
      expect(parseIllustrationUrl(createIllustrationUrl(illustration))).toEqual(illustration);
    }),
  );
});

test('an illustration survives a round trip through its file id', () => {
  fc.assert(
    fc.property(illustrations, illustration => {
      expect(parseIllustrationFileId(createIllustrationFileId(illustration))).toEqual(illustration);
    }),
  );
});

test('every number and colour in a drawing is valid', () => {
  fc.assert(
    fc.property(illustrations, illustration => {
      expect(drawIllustration(illustration)).not.toMatch(/NaN|undefined|--|"#[0-9a-f]{9}/);
    }),
  );
});

test('a drawing covers its whole canvas', async () => {
  await fc.assert(
    fc.asyncProperty(illustrations, async illustration => {
      const image = sharp(Buffer.from(drawIllustration(illustration)));
      const alphaValues = await image.resize(120, 80).extractChannel('alpha').raw().toBuffer();
      // Antialiasing leaves the seam between two adjacent shapes slightly transparent.
      expect(Math.min(...alphaValues)).toBeGreaterThan(160);
    }),
    { numRuns: 40 },
  );
});
