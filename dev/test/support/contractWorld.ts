import {
  buildCity,
  buildComment,
  buildDeal,
  buildHotel,
  buildMember,
  buildPhoto,
  buildPlace,
  buildReview,
} from '../../fake/factories';
import { SAMPLE_EXCHANGE_RATES } from '../../world/geography/exchangeRates';
import { FEATURED_DESTINATIONS } from '../../world/geography/featuredDestinations';
import { offsetPosition } from '../../world/geography/positions';
import { generateHotels } from '../../world/hotels/generateHotels';
import { createArray } from '../../world/lists';
import { addDays } from '../../world/time';

export const START_TIME = new Date('2030-03-01T12:00:00Z');
export const PARIS = { lat: 48.8566, lng: 2.3522 };
export const TOKYO = { lat: 35.6895, lng: 139.69171 };
export const [ADA, BEN, CLEO, DAN, MODERATOR] = ['1', '2', '3', '4', '5'];

/** Has Ada's review, with Ben's comment under it, and Ada's photo. */
export const REVIEWED_HOTEL = { targetType: 'hotel', targetId: '1' };
export const [REVIEW_ID, COMMENT_ID, PHOTO_ID] = ['1', '2', '3'];
/** Has 25 reviews. */
export const LOUVRE = { targetType: 'place', targetId: '1' };

const tokyo = FEATURED_DESTINATIONS.find(({ name }) => name === 'Tokyo');
const tokyoHotels = generateHotels(
  { ...tokyo, hotelCount: 600 },
  { now: START_TIME, isOnLand: () => true },
).map((hotel, index) => ({ ...hotel, id: String(100 + index), cityId: '2' }));
const visitors = createArray(25, index => buildMember({ id: String(100 + index) }));

export const CONTRACT_WORLD = {
  exchangeRates: SAMPLE_EXCHANGE_RATES,
  cities: [
    buildCity({ id: '1', description: 'On the Seine.', tips: ['Walk.'] }),
    buildCity({ id: '2', name: 'Tokyo', country: 'JP', countryName: 'Japan', ...TOKYO }),
  ],
  hotels: [
    buildHotel({ id: '1', name: 'Hôtel Lumière', currency: 'EUR', minRate: 92, maxRate: 184 }),
    buildHotel({ id: '2', ...offsetPosition(PARIS, 49_900, 0), cityId: null }),
    buildHotel({ id: '3', ...offsetPosition(PARIS, 50_100, 0), cityId: null }),
    buildHotel({
      id: '4',
      ...offsetPosition(PARIS, 300, 0),
      stars: null,
      minRate: null,
      photoUrls: [],
    }),
    buildHotel({ id: '5', lat: -17, lng: 179.9, cityId: null }),
    buildHotel({ id: '6', lat: -17, lng: -179.9, cityId: null }),
    ...tokyoHotels,
  ],
  deals: [
    buildDeal({ id: '1', hotelId: '1', discountPct: 10, endsAt: addDays(START_TIME, 1) }),
    buildDeal({ id: '2', hotelId: '2', discountPct: 30, interests: ['luxury'] }),
    buildDeal({ id: '3', hotelId: '3', interests: ['beach'] }),
    buildDeal({ id: '4', hotelId: '1', discountPct: 50, active: false }),
    ...tokyoHotels
      .slice(0, 25)
      .map(({ id }) => buildDeal({ id, hotelId: id, interests: ['city'] })),
  ],
  places: [
    buildPlace({ id: '1', name: 'Louvre' }),
    buildPlace({ id: '2', name: 'Chez Mirabelle', kind: 'restaurant' }),
  ],
  members: [
    ...[ADA, BEN, CLEO, DAN].map(id => buildMember({ id })),
    buildMember({ id: MODERATOR, role: 'moderator' }),
    ...visitors,
  ],
  items: [
    buildReview({ id: REVIEW_ID, authorId: ADA, rating: 5 }),
    buildComment({ id: COMMENT_ID, authorId: BEN, reviewId: REVIEW_ID }),
    buildPhoto({ id: PHOTO_ID, authorId: ADA }),
    ...visitors.map(({ id }) => buildReview({ id, authorId: id, ...LOUVRE })),
  ],
};
