import { afterAll, beforeEach, expect, test } from 'vitest';
import { runInParallel, signIn, signInMember } from '../../support/apiClient';
import { insertHotel } from '../../support/catalogueFactories';
import { listIds } from '../../support/catalogueRequests';
import { listAllItems } from '../../support/contentFactories';
import { createTestServer } from '../../support/testServer';

const server = await createTestServer();
const hotel = await insertHotel(server.db);
const favouriteUrl = `/me/favourites/${hotel.id}`;
let member;

beforeEach(async () => {
  member = await signInMember(server);
});
afterAll(() => server.close());

test('a favourite follows the member to another device', async () => {
  await member.call('PUT', favouriteUrl);
  const otherDevice = await signIn(server, member.email);
  expect(await otherDevice.listItems('/me/favourites')).toMatchObject([
    { hotelId: hotel.id, hotel: { name: hotel.name } },
  ]);
});

test('another member does not see it', async () => {
  await member.call('PUT', favouriteUrl);
  const otherMember = await signInMember(server);
  expect(await otherMember.listItems('/me/favourites')).toEqual([]);
});

test('adding is idempotent', async () => {
  await runInParallel(3, () => member.call('PUT', favouriteUrl));
  expect(await member.listItems('/me/favourites')).toHaveLength(1);
});

test('removing is idempotent', async () => {
  await member.call('PUT', favouriteUrl);
  await runInParallel(3, () => member.call('DELETE', favouriteUrl));
  expect(await member.listItems('/me/favourites')).toEqual([]);
});

test('an unknown hotel gets 404', async () => {
  expect((await member.send('PUT', '/me/favourites/999999')).statusCode).toBe(404);
});

test('the pages list every favourite once, newest first', async () => {
  const hotels = await runInParallel(105, () => insertHotel(server.db));
  const rows = hotels.map(({ id }, index) => ({
    userId: member.id,
    hotelId: id,
    addedAt: new Date(index),
  }));
  await server.db.insertInto('favourites').values(rows).execute();
  const favourites = await listAllItems(member, '/me/favourites');
  expect(favourites.map(favourite => favourite.hotelId)).toEqual(listIds(hotels).reverse());
});
