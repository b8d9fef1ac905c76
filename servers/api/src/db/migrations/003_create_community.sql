-- Published reviews by rating. Apart from the catalogue's rows, so that an import blocks no review.
create table rating_summaries (
  target_type text not null,
  target_id bigint not null,
  breakdown integer[] not null default '{0,0,0,0,0}',
  -- Lets each API process poll for changes without missing a transaction that commits late.
  changed_in xid8 not null default pg_current_xact_id(),
  primary key (target_type, target_id)
);
create index rating_summaries_changed_in on rating_summaries (changed_in);
