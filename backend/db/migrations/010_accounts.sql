create table users (
  id uuid primary key default gen_random_uuid(),
  -- phone and email hold only addresses that a code has confirmed.
  phone text unique,
  email text unique,
  pending_email text,
  name text,
  language text not null,
  referral_code text not null unique,
  referred_by uuid references users on delete set null,
  created_at timestamptz not null,
  deletion_requested_at timestamptz
);
create index on users (referred_by) where referred_by is not null;
create index on users (deletion_requested_at) where deletion_requested_at is not null;

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table codes (
  id bigint generated always as identity primary key,
  address_hash text not null,
  ip_hash text not null,
  code_hash text not null,
  tries_left smallint not null,
  created_at timestamptz not null
);
create index on codes (address_hash, created_at);
create index on codes (ip_hash, created_at);
create index on codes (created_at);

create table idempotency_keys (
  actor_id uuid not null,
  key_hash text not null,
  request_hash text not null,
  record_id uuid not null,
  created_at timestamptz not null,
  primary key (actor_id, key_hash)
);
create index on idempotency_keys (created_at);
