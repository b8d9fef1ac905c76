import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

/** Sends a GET request that must succeed, and returns the reply's body. */
export async function getJson(server, path, query = {}) {
  const reply = await server.app.inject(`${path}?${new URLSearchParams(query)}`);
  expect(reply.statusCode, reply.body.slice(0, 200)).toBe(200);
  return reply.json();
}

export function listIds(items) {
  return items.map(item => item.id);
}

export function insertHotels(db, hotels) {
  const rows = hotels.map(hotel => ({
    source: 'test',
    sourceId: randomUUID(),
    name: 'Hotel',
    ...hotel,
  }));
  return db.insertInto('hotels').values(rows).returningAll().execute();
}

export function insertExchangeRates(db, perUsdByCurrency) {
  const rows = Object.entries(perUsdByCurrency).map(([currency, perUsd]) => ({ currency, perUsd }));
  return db.insertInto('exchangeRates').values(rows).execute();
}

/** Inserts one review for each of `ratings`, each by a new member. */
export async function insertRatings(db, targetType, targetId, ratings) {
  const authors = await db
    .insertInto('users')
    .values(ratings.map(() => ({ address: `${randomUUID()}@nightpin.test` })))
    .returning('id')
    .execute();
  const reviews = authors.map((author, index) => ({
    itemType: 'review',
    authorId: author.id,
    targetType,
    targetId,
    rating: ratings[index],
  }));
  await db.insertInto('contentItems').values(reviews).execute();
}
