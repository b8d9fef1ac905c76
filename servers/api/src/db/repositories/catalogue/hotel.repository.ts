import type { HotelDetail, RoomRateRange } from '@nightpin/core';
import type { Pool } from 'pg';
import { HOTEL_ROW_COLUMNS, type StoredHotelRow } from './hotelRow';

export interface HotelWithRoomsRow extends StoredHotelRow {
  /** The rate range of each room type on the requested date, cheapest first. */
  rooms: Omit<RoomRateRange, 'displayPrice'>[];
  ratingBreakdown: number[] | null;
}

interface HotelDetailRow extends HotelWithRoomsRow {
  updatedAt: Date;
  details: Pick<
    HotelDetail,
    | 'facilities'
    | 'tips'
    | 'description'
    | 'address'
    | 'phone'
    | 'website'
    | 'checkIn'
    | 'checkOut'
    | 'externalPlaceId'
    | 'credit'
    | 'retired'
  >;
}

interface HotelRepository {
  /** In the order of `ids`; unknown ids are left out. */
  listHotels: (ids: string[], date: string) => Promise<HotelWithRoomsRow[]>;
  findHotel: (id: string, date: string) => Promise<HotelDetailRow | undefined>;
}

const HOTEL_WITH_ROOMS_COLUMNS = `
  ${HOTEL_ROW_COLUMNS},
  (select breakdown from rating_summaries
   where target_type = 'hotel' and target_id = hotels.id) as "ratingBreakdown",
  (select coalesce(json_agg(room order by currency, "minRate", "roomType"), '[]')
   from (
     select room_type as "roomType", currency,
       min(nightly_rate) as "minRate", max(nightly_rate) as "maxRate"
     from room_rates
     where hotel_id = hotels.id and $2::date between valid_from and valid_to
     group by room_type, currency
   ) as room) as rooms`;

const LIST_HOTELS = {
  name: 'catalogue_list_hotels',
  text: `
    select ${HOTEL_WITH_ROOMS_COLUMNS}
    from unnest($1::bigint[]) with ordinality as requested (id, position)
    join hotels using (id)
    left join cities on cities.id = hotels.city_id
    order by requested.position`,
};

const FIND_HOTEL = {
  name: 'catalogue_find_hotel',
  text: `
    select ${HOTEL_WITH_ROOMS_COLUMNS},
      hotels.updated_at as "updatedAt",
      json_build_object(
        'facilities', hotels.facilities, 'tips', hotels.tips, 'description', hotels.description,
        'address', hotels.address, 'phone', hotels.phone, 'website', hotels.website,
        'checkIn', hotels.check_in, 'checkOut', hotels.check_out,
        'externalPlaceId', hotels.external_place_id, 'retired', hotels.retired,
        'credit', (select credit from sources where sources.name = hotels.source)
      ) as details
    from hotels
    left join cities on cities.id = hotels.city_id
    where hotels.id = $1`,
};

export function createHotelRepository(pool: Pool): HotelRepository {
  return {
    async listHotels(ids, date) {
      return (await pool.query<HotelWithRoomsRow>({ ...LIST_HOTELS, values: [ids, date] })).rows;
    },
    async findHotel(id, date) {
      return (await pool.query<HotelDetailRow>({ ...FIND_HOTEL, values: [id, date] })).rows[0];
    },
  };
}
