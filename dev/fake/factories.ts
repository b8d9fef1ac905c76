import type {
  CommentRecord,
  CommonItemFields,
  MemberRecord,
  PhotoRecord,
  ReviewRecord,
} from '../world/community/community.types';
import { createIllustrationFileId } from '../world/illustrations/illustrationFileId';
import { createIllustrationUrl, type Illustration } from '../world/illustrations/illustrationUrl';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../world/illustrations/svg';
import type { PlaceRecord } from '../world/world.types';
import type { FakeCity, FakeDeal, FakeHotel } from './fakeWorld.types';

// Records for a test's own world. By default they refer to city 1, hotel 1 and member 1.
// Reviews, photos and comments share one range of ids.

type Overrides<Row> = Partial<Row> & { id: string };

const PARIS = { lat: 48.8566, lng: 2.3522 };
const PAST = new Date('2020-01-01T00:00:00Z');
const FUTURE = new Date('2099-01-01T00:00:00Z');

function describeFacade(id: string): Illustration {
  return { subject: 'facade', landscape: 'city', architecture: 'classic', seed: Number(id) };
}

export function buildCity(overrides: Overrides<FakeCity>): FakeCity {
  return {
    name: 'Paris',
    country: 'FR',
    countryName: 'France',
    regionName: null,
    ...PARIS,
    description: null,
    tips: [],
    ...overrides,
  };
}

export function buildHotel(overrides: Overrides<FakeHotel>): FakeHotel {
  return {
    name: `Hotel ${overrides.id}`,
    cityId: '1',
    ...PARIS,
    stars: 3,
    currency: 'USD',
    minRate: 100,
    maxRate: overrides.minRate === undefined ? 100 : overrides.minRate,
    roomRates: [],
    facilities: ['wifi'],
    photoUrls: [createIllustrationUrl(describeFacade(overrides.id))],
    tips: [],
    externalRating: null,
    description: 'A small hotel on a quiet street.',
    address: '12 rue Colette, Paris',
    phone: null,
    website: null,
    checkIn: '15:00',
    checkOut: '11:00',
    ...overrides,
  };
}

export function buildDeal(overrides: Overrides<FakeDeal>): FakeDeal {
  return {
    hotelId: '1',
    title: `Deal ${overrides.id}`,
    discountPct: 20,
    dealRate: 80,
    interests: ['budget'],
    startsAt: PAST,
    endsAt: FUTURE,
    active: true,
    ...overrides,
  };
}

export function buildPlace(overrides: Overrides<PlaceRecord>): PlaceRecord {
  return {
    name: `Place ${overrides.id}`,
    cityId: '1',
    kind: 'sight',
    ...PARIS,
    description: 'A well-known sight.',
    ...overrides,
  };
}

export function buildMember(overrides: Overrides<MemberRecord>): MemberRecord {
  return {
    address: `member${overrides.id}@nightpin.example`,
    displayName: `Member ${overrides.id}`,
    avatarFileId: null,
    interests: [],
    role: 'member',
    createdAt: PAST,
    ...overrides,
  };
}

const ITEM_DEFAULTS: Omit<CommonItemFields, 'id'> = {
  authorId: '1',
  targetType: 'hotel',
  targetId: '1',
  cityId: '1',
  status: 'published',
  createdAt: PAST,
  editedAt: null,
  firstReportedAt: null,
};

export function buildReview(overrides: Overrides<ReviewRecord>): ReviewRecord {
  const body = 'A quiet room and a very good breakfast.';
  return { ...ITEM_DEFAULTS, itemType: 'review', rating: 4, title: '', body, ...overrides };
}

export function buildPhoto(overrides: Overrides<PhotoRecord>): PhotoRecord {
  return {
    ...ITEM_DEFAULTS,
    itemType: 'photo',
    body: '',
    fileId: createIllustrationFileId(describeFacade(overrides.id)),
    width: CANVAS_WIDTH,
    height: CANVAS_HEIGHT,
    ...overrides,
  };
}

export function buildComment(
  overrides: Overrides<CommentRecord> & { reviewId: string },
): CommentRecord {
  return { ...ITEM_DEFAULTS, itemType: 'comment', body: 'Thanks for the tip.', ...overrides };
}
