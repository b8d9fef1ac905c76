import { type Architecture, ARCHITECTURES } from '../geography/cultures';
import { type Landscape, LANDSCAPES } from '../world.types';

export const SUBJECTS = ['facade', 'room', 'pool', 'lobby', 'breakfast', 'view'] as const;
export type Subject = (typeof SUBJECTS)[number];

/** Determines one picture. Pictures with the same `seed` share a palette, as one hotel's do. */
export interface Illustration {
  subject: Subject;
  landscape: Landscape;
  architecture: Architecture;
  seed: number;
}

const URL_PATTERN = /^art:(\w+)\/(\w+)\/(\w+)\/(\d+)$/;

export function createIllustrationUrl(illustration: Illustration): string {
  const { subject, landscape, architecture, seed } = illustration;
  return `art:${subject}/${landscape}/${architecture}/${seed}`;
}

/** Returns null unless `url` came from `createIllustrationUrl`. */
export function parseIllustrationUrl(url: string): Illustration | null {
  const match = URL_PATTERN.exec(url);
  if (match === null) return null;
  const subject = SUBJECTS.find(value => value === match[1]);
  const landscape = LANDSCAPES.find(value => value === match[2]);
  const architecture = ARCHITECTURES.find(value => value === match[3]);
  if (!subject || !landscape || !architecture) return null;
  return { subject, landscape, architecture, seed: Number(match[4]) };
}
