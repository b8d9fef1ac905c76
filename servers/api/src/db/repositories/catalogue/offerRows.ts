import type { Interest, RateRange } from '@nightpin/core';
import pg from 'pg';
import type { FieldReader } from '../../binaryCopy';

export interface RoomRatesRow {
  hotelId: number;
  rooms: RateRange[];
}

export function selectRoomRates(date: string): string {
  return `
    select hotel_id,
      json_agg(json_build_object('currency', currency, 'minRate', min, 'maxRate', max))
    from (
      select hotel_id, currency, min(nightly_rate), max(nightly_rate)
      from room_rates
      where date ${pg.escapeLiteral(date)} between valid_from and valid_to
      group by hotel_id, currency
    ) as ranges
    group by hotel_id`;
}

export function readRoomRatesRow(fields: FieldReader): RoomRatesRow {
  return { hotelId: fields.readBigint(), rooms: JSON.parse(fields.readText()) };
}

export interface DealRow {
  id: number;
  hotelId: number;
  title: string;
  discountPct: number;
  dealRate: number;
  currency: string | null;
  interests: Interest[];
  startsAtMs: number;
  endsAtMs: number;
}

export function selectDeals(date: string): string {
  return `
    select id, hotel_id, title, discount_pct, deal_rate, currency, interests,
      floor(extract(epoch from starts_at) * 1000)::bigint,
      floor(extract(epoch from ends_at) * 1000)::bigint
    from deals
    where active and ends_at > timestamp ${pg.escapeLiteral(date)} at time zone 'UTC'
    order by discount_pct desc, id`;
}

export function readDealRow(fields: FieldReader): DealRow {
  return {
    id: fields.readBigint(),
    hotelId: fields.readBigint(),
    title: fields.readText(),
    discountPct: fields.readSmallint(),
    dealRate: fields.readDouble(),
    currency: fields.skipNull() ? null : fields.readText(),
    interests: fields.readArray(() => fields.readText() as Interest),
    startsAtMs: fields.readBigint(),
    endsAtMs: fields.readBigint(),
  };
}
