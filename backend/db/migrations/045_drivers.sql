create table drivers (
  id uuid primary key,
  name text not null,
  phone text not null,
  photo_url text not null,
  rating numeric(2, 1),
  face_verified_at timestamptz,
  payment_qr_payload text not null,
  vehicle jsonb,
  -- The vehicle class and the transmissions that this driver may be offered.
  serves text[] not null,
  suspended boolean not null,
  -- Apart from `suspended`, so that the companion apps cannot lift it.
  staff_suspended_at timestamptz,
  suspended_by_staff boolean generated always as (staff_suspended_at is not null) stored
);
create index on drivers (staff_suspended_at, id) where suspended_by_staff;

create table driver_sessions (
  token_hash text primary key,
  driver_id uuid not null references drivers,
  expires_at timestamptz not null
);

-- Rewritten every few seconds. The index is on coarse cells that seldom change, and pages keep room,
-- so that most updates touch no index.
create table driver_positions (
  driver_id uuid primary key references drivers,
  lat float8 not null,
  lng float8 not null,
  heading smallint not null,
  at timestamptz not null,
  lat_cell int generated always as (floor(lat * 50)) stored,
  lng_cell int generated always as (floor(lng * 50)) stored
) with (fillfactor = 50);
create index on driver_positions (lat_cell, lng_cell);
