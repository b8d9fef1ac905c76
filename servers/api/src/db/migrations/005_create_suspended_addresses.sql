-- The addresses of accounts that were deleted while suspended. A new account there starts suspended.
create table suspended_addresses (
  address_hash bytea primary key,
  expires_at timestamptz not null
);
