import { updateSearchIndex } from '@nightpin/api/services/search/searchIndexing.service';
import {
  insertCity,
  insertDeal,
  insertHotel,
  insertPlace,
  insertRoomRate,
} from '@nightpin/api/test/support/catalogueFactories';
import { getStreetNetworkPositions } from '@nightpin/api/test/support/streetNetwork';

/** Five hotels, one of each star class, and the test street network. */
export const PARIS = { id: '1', name: 'Paris', country: 'FR', lat: 48.8566, lng: 2.3522 };
/** 720 hotels on a grid. */
export const ROME = { id: '2', name: 'Rome', country: 'IT', lat: 41.9, lng: 12.5 };
/** Three hotels at one position, in three currencies. */
export const TOKYO = { id: '3', name: 'Tokyo', country: 'JP', lat: 35.68, lng: 139.76 };
/** 501 hotels at one position. */
export const DUBAI = { id: '4', name: 'Dubai', country: 'AE', lat: 25.2, lng: 55.3 };

const { southWestCorner, marketStreetExit } = getStreetNetworkPositions(PARIS);
export const USER_POSITION = southWestCorner;
export const LOUVRE = { id: '1', name: 'Louvre', ...marketStreetExit };

// prettier-ignore
export const [HOSTEL, AUBERGE, MAISON, LUMIERE, PALAIS] = [
  { id: '9001', name: 'Hostel Bastille',  stars: 1, minRate: 20,  maxRate: 40,  lat: 48.84, lng: 2.37 },
  { id: '9002', name: 'Auberge du Canal', stars: 2, minRate: 30,  maxRate: 50,  lat: 48.87, lng: 2.37 },
  { id: '9003', name: 'Maison Marais',    stars: 3, minRate: 80,  maxRate: 140, lat: 48.84, lng: 2.33 },
  { id: '9004', name: 'Hôtel Lumière',    stars: 4, minRate: 120, maxRate: 180, lat: PARIS.lat, lng: PARIS.lng },
  { id: '9005', name: 'Palais Royal',     stars: 5, minRate: 420, maxRate: 900, lat: 48.87, lng: 2.33 },
];

const EXCHANGE_RATES = { USD: 1, EUR: 0.8, GBP: 0.6, JPY: 160, IDR: 16_000, KWD: 0.3 };

async function insertParis(db, photoOrigin) {
  const inParis = { cityId: PARIS.id, currency: 'EUR' };
  await insertCity(db, {
    ...PARIS,
    description: 'The capital of France.',
    tips: ['Take the métro.'],
  });
  for (const hotel of [HOSTEL, AUBERGE, MAISON, PALAIS]) {
    await insertHotel(db, { ...hotel, ...inParis });
  }
  await insertHotel(db, {
    ...LUMIERE,
    ...inParis,
    address: '1 Market Street, Paris',
    facilities: ['wifi', 'pool'],
    tips: ['Ask for a courtyard room.'],
    photoUrls: [1, 2, 3].map(number => `${photoOrigin}/${number}.jpg`),
    externalRating: 8.6,
    externalRatingScale: 10,
    externalRatingCount: 120,
    externalRatingSource: 'Guestbook',
  });
  const room = { hotelId: LUMIERE.id, currency: 'EUR' };
  await insertRoomRate(db, { ...room, roomType: 'Double', nightlyRate: 120 });
  await insertRoomRate(db, { ...room, roomType: 'Double', nightlyRate: 150 });
  await insertRoomRate(db, { ...room, roomType: 'Suite', nightlyRate: 180 });

  await insertPlace(db, { ...LOUVRE, cityId: PARIS.id, description: 'An art museum.' });
  await insertPlace(db, { id: '2', name: 'Chez Odette', kind: 'restaurant', cityId: PARIS.id });

  await insertDeal(db, { hotelId: AUBERGE.id, dealRate: 24, endsAt: '2099-06-15T12:00Z' });
  await insertDeal(db, {
    hotelId: PALAIS.id,
    discountPct: 50,
    dealRate: 210,
    interests: ['romantic'],
  });
  await insertDeal(db, {
    hotelId: MAISON.id,
    startsAt: '2020-01-01T00:00Z',
    endsAt: '2020-02-01T00:00Z',
  });
}

async function insertTokyo(db) {
  const position = { cityId: TOKYO.id, lat: TOKYO.lat, lng: TOKYO.lng };
  await insertCity(db, TOKYO);
  for (const [name, currency, rate] of [
    ['Yen Inn', 'JPY', 16_000],
    ['Rupiah Lodge', 'IDR', 2_400_000],
    ['Dinar House', 'KWD', 60.125],
  ]) {
    await insertHotel(db, { ...position, name, currency, minRate: rate, maxRate: rate });
  }
}

/** Lays the hotels out in rows of 30. Star classes repeat from 1 to 5, and each star costs €50. */
async function insertHotelGrid(db, city, hotelCount, spacingDegrees) {
  await insertCity(db, city);
  const hotels = Array.from({ length: hotelCount }, (_, index) => {
    const name = `Residence ${city.id}-${index}`;
    const stars = (index % 5) + 1;
    return {
      source: 'test',
      sourceId: name,
      name,
      cityId: city.id,
      lat: city.lat + (Math.floor(index / 30) - 12) * spacingDegrees,
      lng: city.lng + ((index % 30) - 15) * spacingDegrees,
      stars,
      currency: 'EUR',
      minRate: stars * 50,
      maxRate: stars * 50,
    };
  });
  await db.insertInto('hotels').values(hotels).execute();
}

/** Fills a migrated database. `photoOrigin` serves the hotels' photos. */
export async function insertCatalogue(db, photoOrigin) {
  const rates = Object.entries(EXCHANGE_RATES).map(([currency, perUsd]) => ({ currency, perUsd }));
  await db.insertInto('exchangeRates').values(rates).execute();
  await insertParis(db, photoOrigin);
  await insertTokyo(db);
  await insertHotelGrid(db, ROME, 720, 0.002);
  await insertHotelGrid(db, DUBAI, 501, 0);
  for (const table of ['cities', 'hotels', 'places']) await updateSearchIndex(db, table);
}
