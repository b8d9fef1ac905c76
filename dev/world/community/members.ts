import { INTERESTS } from '@nightpin/core';
import { createIllustrationFileId } from '../illustrations/illustrationFileId';
import { splitList } from '../lists';
import type { Random } from '../random';
import { addDays } from '../time';
import { LANDSCAPES } from '../world.types';
import type { MemberRecord } from './community.types';

type SampleAccount = Pick<MemberRecord, 'id' | 'address' | 'displayName' | 'interests' | 'role'>;

export const SAMPLE_MEMBER: SampleAccount = {
  id: '1',
  address: 'member@nightpin.example',
  displayName: 'Maya Lindqvist',
  interests: ['beach', 'romantic'],
  role: 'member',
};

export const SAMPLE_MODERATOR: SampleAccount = {
  id: '2',
  address: 'moderator@nightpin.example',
  displayName: 'Omar Haddad',
  interests: ['city', 'business'],
  role: 'moderator',
};

const GIVEN_NAMES = splitList(`Aiko, Amara, Anders, Arjun, Beatriz, Callum, Camille, Chloé, Daniel,
  Diego, Elif, Emeka, Freya, Giulia, Hannah, Hugo, Imani, Inês, Jonas, Kenji, Lars, Leila, Liam, Lucía,
  Marek, Mateo, Mei, Nadia, Niamh, Noah, Olivia, Priya, Rafael, Ruth, Samir, Sofia, Tariq, Thandi,
  Tomás, Wei, Yuna, Zoë`);
const FAMILY_NAMES =
  splitList(`A., Bauer, Bennett, Chen, Costa, D., Dubois, Ferrari, García, Haas, Ito,
  J., Kim, Kowalski, M., Mensah, Moreau, Nair, Novák, O’Brien, Okafor, R., Silva, T., Walsh, Yılmaz`);
const UNUSUAL_NAMES = splitList(`佐藤 美咲, 김민준, Ольга Соколова, ليلى منصور, Νίκος Παππάς,
  Maximiliane von Hohenberg-Lichtenstein`);
const MEMBERS_PER_GIVEN_NAME = 6;
const ACCOUNT_AGE_DAYS = 800;

export function createSampleAccounts(now: Date): MemberRecord[] {
  const createdAt = addDays(now, -ACCOUNT_AGE_DAYS);
  return [SAMPLE_MEMBER, SAMPLE_MODERATOR].map(account => ({
    ...account,
    avatarFileId: null,
    createdAt,
  }));
}

/** Generates the members who write the sample content. Their ids follow the sample accounts'. */
export function generateAuthors(random: Random, now: Date): MemberRecord[] {
  const names = GIVEN_NAMES.flatMap(given =>
    random.pickMany(FAMILY_NAMES, MEMBERS_PER_GIVEN_NAME).map(family => `${given} ${family}`),
  );
  return [...names, ...UNUSUAL_NAMES].map((displayName, index) => {
    const id = Number(SAMPLE_MODERATOR.id) + index + 1;
    const landscape = random.pickOne(LANDSCAPES);
    const avatarFileId = createIllustrationFileId({
      subject: 'view',
      landscape,
      architecture: 'classic',
      seed: id,
    });
    return {
      id: String(id),
      address: `traveller${id}@nightpin.example`,
      displayName,
      avatarFileId: random.nextBoolean(0.4) ? avatarFileId : null,
      interests: random.pickMany(INTERESTS, 2),
      role: 'member',
      createdAt: addDays(now, -ACCOUNT_AGE_DAYS),
    };
  });
}
