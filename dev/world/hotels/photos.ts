import type { Facility } from '@nightpin/core';
import { createIllustrationUrl, type Subject } from '../illustrations/illustrationUrl';
import type { Random } from '../random';
import type { HotelProfile } from './hotelProfile';

const COVER_WEIGHTS: Record<Subject, number> = {
  facade: 10,
  room: 8,
  pool: 9,
  lobby: 7,
  view: 3,
  breakfast: 1,
};

export function generatePhotoUrls(
  random: Random,
  { country, destination, stars }: HotelProfile,
  facilities: Facility[],
): string[] {
  const subjects: [Subject, ...Subject[]] = ['facade', 'room', 'view'];
  if (facilities.includes('pool')) subjects.push('pool');
  if (stars >= 4) subjects.push('lobby');
  if (stars >= 3 && facilities.includes('breakfast')) subjects.push('breakfast');

  const weights = subjects.map(subject => COVER_WEIGHTS[subject]);
  const cover = random.pickWeighted(subjects, weights);
  const { landscape } = destination;
  const { architecture } = country.culture;
  const seed = random.nextInteger(0, 99_999);
  return [cover, ...subjects.filter(subject => subject !== cover)].map(subject =>
    createIllustrationUrl({ subject, landscape, architecture, seed }),
  );
}
