import { buildCity, buildHotel, buildMember } from '@nightpin/dev/fake/factories';
import { createFakeBackend } from '@nightpin/dev/fake/fakeBackend';
import type { FakeWorld } from '@nightpin/dev/fake/fakeWorld.types';

export const MEMBER = buildMember({ id: '1' });
export const MODERATOR = buildMember({ id: '2', role: 'moderator' });
export const OTHER_MEMBERS = ['3', '4', '5'].map(id => buildMember({ id }));

/** Opens Le Marais, which the content factories refer to by default. */
export const HOTEL_LINK = 'nightpin://hotel/1';

const HOTELS = [
  buildHotel({ id: '1', name: 'Le Marais', stars: 3, minRate: 90, maxRate: 140, lat: 48.853 }),
  buildHotel({ id: '2', name: 'Auberge Nord', stars: 1, minRate: 25, maxRate: 49, lat: 48.91 }),
  buildHotel({ id: '3', name: 'Petit Louvre', stars: 2, minRate: 35, maxRate: 50, lat: 48.81 }),
  buildHotel({ id: '4', name: 'Villa Seine', stars: 4, minRate: 120, maxRate: 260, lat: 48.77 }),
  buildHotel({ id: '5', name: 'Grand Palais', stars: 5, minRate: 121, maxRate: 900, lat: 48.73 }),
];

/** Five hotels near the user, and five accounts. */
export function createTestBackend(overrides: Partial<FakeWorld> = {}) {
  return createFakeBackend({
    cities: [buildCity({ id: '1' })],
    hotels: HOTELS,
    members: [MEMBER, MODERATOR, ...OTHER_MEMBERS],
    ...overrides,
  });
}
