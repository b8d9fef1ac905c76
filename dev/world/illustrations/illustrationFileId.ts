import { ARCHITECTURES } from '../geography/cultures';
import { LANDSCAPES } from '../world.types';
import { type Illustration, SUBJECTS } from './illustrationUrl';

// An uploaded file's id is 32 random hexadecimal digits, so it never starts with this.
const PREFIX = 'a47'.repeat(7);
const FILE_ID_PATTERN = new RegExp(`^${PREFIX}(\\d)(\\d)(\\d)(\\d{8})`);

/** Encodes an illustration as the id of a traveller's photo, so that it can be drawn on demand. */
export function createIllustrationFileId(illustration: Illustration): string {
  return [
    PREFIX,
    SUBJECTS.indexOf(illustration.subject),
    LANDSCAPES.indexOf(illustration.landscape),
    ARCHITECTURES.indexOf(illustration.architecture),
    String(illustration.seed).padStart(8, '0'),
  ].join('');
}

/** Returns null unless `text` starts with an id from `createIllustrationFileId`. */
export function parseIllustrationFileId(text: string): Illustration | null {
  const match = FILE_ID_PATTERN.exec(text);
  if (match === null) return null;
  const subject = SUBJECTS[Number(match[1])];
  const landscape = LANDSCAPES[Number(match[2])];
  const architecture = ARCHITECTURES[Number(match[3])];
  if (!subject || !landscape || !architecture) return null;
  return { subject, landscape, architecture, seed: Number(match[4]) };
}
