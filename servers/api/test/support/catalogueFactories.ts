import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@nightpin/core';

const PARIS = { lat: 48.8566, lng: 2.3522 };

function insertRow(db, table, values) {
  return db
    .insertInto(table)
    .values({ source: 'test', sourceId: randomUUID(), ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function insertCity(db, values = {}) {
  return insertRow(db, 'cities', {
    name: 'Paris',
    country: 'FR',
    ...PARIS,
    population: 2_138_551,
    ...values,
  });
}

export function insertHotel(db, values = {}) {
  return insertRow(db, 'hotels', {
    name: 'Hôtel Lumière',
    ...PARIS,
    stars: 4,
    currency: 'USD',
    minRate: 100,
    maxRate: 180,
    ...values,
  });
}

export function insertPlace(db, values = {}) {
  return insertRow(db, 'places', { name: 'Louvre', kind: 'sight', ...PARIS, ...values });
}

export function insertDeal(db, values) {
  return insertRow(db, 'deals', {
    title: 'Winter offer',
    discountPct: 20,
    dealRate: 80,
    interests: ['budget'],
    startsAt: new Date(Date.now() - DAY_MS),
    endsAt: new Date(Date.now() + DAY_MS),
    ...values,
  });
}

export function insertRoomRate(db, values) {
  return insertRow(db, 'roomRates', {
    roomType: 'Double',
    nightlyRate: 120,
    currency: 'USD',
    validFrom: '2000-01-01',
    validTo: '2100-01-01',
    ...values,
  });
}
