import { executeSql } from './sql';

/** Every added member has reviewed this hotel: 50,000 reviews at full scale. */
export const MOST_REVIEWED_HOTEL_ID = '1';

const HOTELS_PER_MEMBER = 18;
const REVIEWS_PER_MEMBER = 40;

/**
 * Adds members who each review the most reviewed hotel, a place and 38 hotels with odd ids: two
 * million reviews at full scale. Hotels with even ids get none.
 */
export async function insertReviews(databaseUrl: string, hotelCount: number): Promise<void> {
  const otherHotelCount = REVIEWS_PER_MEMBER - 2;
  const oddIdCount = Math.floor(hotelCount / 2) - 1;
  const stride = Math.floor(oddIdCount / otherHotelCount);
  await executeSql(
    databaseUrl,
    `set work_mem = '256MB';
     with members as (
       insert into users (address, display_name)
       select 'member' || number || '@bench.nightpin.test', 'Member ' || number
       from generate_series(1, ${Math.round(hotelCount / HOTELS_PER_MEMBER)}) as number
       returning id
     ),
     hotel_reviews (author_id, id) as (
       select id, ${MOST_REVIEWED_HOTEL_ID} from members
       union all
       select id, 3 + 2 * ((abs(hashint8(id)::bigint) + step * ${stride}) % ${oddIdCount})
       from members, generate_series(1, ${otherHotelCount}) as step
     ),
     reviews (author_id, target_type, target_id, city_id) as (
       select author_id, 'hotel', id, city_id from hotel_reviews join hotels using (id)
       union all
       select members.id, 'place', places.id, city_id
       from members join places on places.id = 1 + members.id % (select max(id) from places)
     )
     insert into content_items
       (item_type, author_id, target_type, target_id, city_id, rating, title, body, created_at)
     select 'review', author_id, target_type, target_id, city_id, least(5, 1 + hash % 7),
       'A good stay', 'Friendly staff, a quiet room and a short walk to everything we came to see.',
       now() - hash % 100000000 * interval '1 second'
     from reviews, abs(hashint8(author_id * 1000003 + target_id)::bigint) as hash
     order by target_id`,
  );
}
