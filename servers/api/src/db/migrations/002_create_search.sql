create extension if not exists unaccent;

-- The form in which names are indexed and queries are looked up: lower case, without accents or
-- punctuation, abbreviations expanded. Explicit collations make it independent of the locale.
create function normalize_search_text(input text) returns text
language plpgsql immutable strict parallel safe as $$
declare
  folded text collate "C" := left(input, 150);
begin
  if octet_length(folded) > length(folded) then
    folded := public.unaccent('public.unaccent', normalize(folded, nfkd));
    folded := translate(lower(left(folded, 150) collate "und-x-icu"), 'ς', 'σ');
  end if;
  folded := ' ' || trim(regexp_replace(
    replace(lower(folded), '''s', 's'),
    ' *[^ a-z0-9\u00c0-\u1fff\u2c00-\u2fff\u3005-\ud7ff][^a-z0-9\u00c0-\u1fff\u2c00-\u2fff\u3005-\ud7ff]*|  +',
    ' ',
    'g'
  ));
  return ltrim(replace(replace(replace(folded, ' st ', ' saint '), ' ft ', ' fort '), ' mt ', ' mount '));
end
$$;

-- A one-degree grid cell as an index term, so that one index scan matches words and position.
create function get_cell_term(lat double precision, lng double precision) returns text
language sql immutable parallel safe
return '#' || (floor(lat)::integer * 1000 + floor(lng)::integer)::text;

create function list_search_terms(search_name text, lat double precision, lng double precision)
returns text[] language sql immutable parallel safe
return string_to_array(search_name, ' ') || get_cell_term(lat, lng);

alter table hotels
  add search_name text collate "C" generated always as (normalize_search_text(name)) stored;
create index hotels_search_name on hotels (search_name) where not retired;
create index hotels_search_terms on hotels
  using gin (list_search_terms(search_name, lat, lng)) where not retired;

alter table places
  add search_name text collate "C" generated always as (normalize_search_text(name)) stored;
create index places_search_name on places (search_name) where not retired;
create index places_search_terms on places
  using gin (list_search_terms(search_name, lat, lng)) where not retired;

-- The tables below are derived from the catalogue by `updateSearchIndex`. Their keys are deferrable
-- so that one statement can delete a row and insert its replacement.

-- Cities and areas (countries, regions, counties, holiday areas).
create table search_destinations (
  id text collate "C" primary key deferrable,
  kind text not null,
  name text not null,
  country text not null,
  context text not null,
  lat double precision not null,
  lng double precision not null,
  population double precision not null,
  -- On a logarithmic scale: about log10 of the population.
  prominence real not null,
  -- The areas that contain this destination.
  area_ids text[] collate "C" not null,
  -- Areas only.
  bbox jsonb,
  -- The words that select this destination after another name: "Paris, TX", "Hotel Adlon, Berlin".
  qualifier_words text collate "C"
);

create table search_names (
  name text collate "C" not null,
  -- Prominence in steps, from 0 (highest) to 14.
  tier smallint not null,
  destination_id text collate "C" not null,
  kind text not null,
  is_alternate boolean not null,
  primary key (name, tier, destination_id) deferrable
);
-- Returns the most prominent names under a prefix without reading the rest. Its operator class
-- differs from the primary key's so that the planner cannot choose that instead.
create index search_names_tier_name on search_names (tier, name text_pattern_ops) where tier < 14;

-- The vocabulary from which a word is completed or corrected.
create table search_words (
  word text collate "C" not null,
  catalogue_table text collate "C" not null,
  frequency integer not null,
  primary key (catalogue_table, word) deferrable
);

create table search_hotel_counts (
  destination_id text collate "C" primary key deferrable,
  hotel_count integer not null,
  -- Cities only: how far the city's hotels reach from its centre.
  radius_metres integer
);
