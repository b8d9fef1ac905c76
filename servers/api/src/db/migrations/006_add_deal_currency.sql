-- The currency of `deal_rate`. It is null until the deal's file or its hotel provides one.
alter table deals add column currency text;

update deals set currency = coalesce(
  (select currency from hotels where id = deals.hotel_id),
  (select min(currency) from room_rates where hotel_id = deals.hotel_id and valid_to >= current_date)
);
