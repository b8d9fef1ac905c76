-- Unlogged: the counters change constantly and are worthless after a crash.
create unlogged table rate_limit_windows (
  key text primary key,
  request_count integer not null,
  expires_at timestamptz not null
);
