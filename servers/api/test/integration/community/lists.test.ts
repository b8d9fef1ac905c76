import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createClient, signInMember, signInMembers } from '../../support/apiClient';
import { insertCity, insertPlace } from '../../support/catalogueFactories';
import { listIds } from '../../support/catalogueRequests';
import {
  createHotelTarget,
  getListUrl,
  listAllItems,
  postComment,
  postPhoto,
  postReports,
  postReview,
} from '../../support/contentFactories';
import { createTestServer } from '../../support/testServer';

const server = await createTestServer();
const guest = createClient(server);
const members = await signInMembers(server, 24);
afterAll(() => server.close());

describe('paging through 23 reviews with one timestamp', () => {
  const [lateAuthor, ...authors] = members;
  const expectedIds = [];
  let target, url;

  beforeAll(async () => {
    server.clock.setNow(new Date());
    target = await createHotelTarget(server);
    url = getListUrl('/reviews', target);
    for (const author of authors) expectedIds.unshift((await postReview(author, target)).id);
  });

  test('lists each once, newest first', async () => {
    expect(listIds(await listAllItems(guest, url))).toEqual(expectedIds);
  });

  test("continues from the reviews on the hotel's page", async () => {
    const { reviews } = await guest.call('GET', `/hotels/${target.targetId}`);
    const remainingReviews = await guest.listItems(`${url}&cursor=${reviews.next}`);
    expect(listIds([...reviews.items, ...remainingReviews])).toEqual(expectedIds);
  });

  test('repeats none when a review arrives between two pages', async () => {
    const { next } = await guest.call('GET', url);
    const lateReview = await postReview(lateAuthor, target);
    expect(listIds(await guest.listItems(`${url}&cursor=${next}`))).toEqual(expectedIds.slice(20));
    await lateAuthor.call('DELETE', `/reviews/${lateReview.id}`);
  });

  test.each(['abc', '1-', `${'9'.repeat(20)}-1`, `1-${'9'.repeat(20)}`])(
    'refuses the cursor %s',
    async cursor => {
      expect((await guest.send('GET', `${url}&cursor=${cursor}`)).statusCode).toBe(422);
    },
  );
});

test('my content lists reviews, photos and comments with their targets, newest first', async () => {
  const author = await signInMember(server);
  const hotelTarget = await createHotelTarget(server, { name: 'Hôtel Azur' });
  const review = await postReview(author, hotelTarget);
  const photo = await postPhoto(author, hotelTarget);
  const comment = await postComment(author, await postReview(members[0], hotelTarget));
  const target = { ...hotelTarget, name: 'Hôtel Azur' };
  expect(await author.listItems('/me/content')).toEqual([
    { itemType: 'comment', target, comment },
    { itemType: 'photo', target, photo },
    { itemType: 'review', target, review },
  ]);
});

describe("a city's activity", () => {
  const [author, ...reporters] = members.slice(0, 4);
  let city, hotelTarget;
  const listActivity = ({ id }) => guest.listItems(`/cities/${id}/activity`);

  beforeEach(async () => {
    city = await insertCity(server.db, { name: 'Paris' });
    hotelTarget = await createHotelTarget(server, { name: 'Hôtel Azur', cityId: city.id });
  });

  test('covers the city, its hotels and its places, and nothing else', async () => {
    const place = await insertPlace(server.db, { name: 'Louvre', cityId: city.id });
    await postReview(author, { targetType: 'city', targetId: city.id });
    await postPhoto(author, { targetType: 'place', targetId: place.id });
    await postComment(author, await postReview(author, hotelTarget));
    await postReview(author, await createHotelTarget(server));
    expect((await listActivity(city)).map(item => [item.itemType, item.target.name])).toEqual([
      ['comment', 'Hôtel Azur'],
      ['review', 'Hôtel Azur'],
      ['photo', 'Louvre'],
      ['review', 'Paris'],
    ]);
  });

  test('leaves out a hidden review and its comments', async () => {
    const review = await postReview(author, hotelTarget);
    await postComment(author, review);
    await postReports(reporters, 'review', review);
    expect(await listActivity(city)).toEqual([]);
  });

  test('follows a hotel that is reassigned to another city', async () => {
    const review = await postReview(author, hotelTarget);
    const otherCity = await insertCity(server.db);
    await server.db
      .updateTable('hotels')
      .set({ cityId: otherCity.id })
      .where('id', '=', hotelTarget.targetId)
      .execute();
    expect(await listActivity(city)).toEqual([]);
    expect(await listActivity(otherCity)).toMatchObject([{ review }]);
  });

  test('is 404 for an unknown city', async () => {
    expect((await guest.send('GET', '/cities/999999/activity')).statusCode).toBe(404);
  });
});
