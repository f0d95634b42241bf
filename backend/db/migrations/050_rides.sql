create table rides (
  id uuid primary key,
  reference text not null,
  -- An erased rider's rides keep their figures, and lose their user, places and driver.
  user_id uuid references users on delete set null,
  quote_id text not null,

  kind text not null,
  booking_type text not null,
  trip_way text,
  vehicle_class text,
  rental_package text,
  transmission text,
  hours smallint,
  rider_car text,
  party_size smallint not null,
  pickup jsonb,
  stops jsonb not null,
  destination jsonb,
  scheduled_at timestamptz,
  return_at timestamptz,

  -- Frozen by the quote, with the promo's terms.
  rates jsonb not null,
  promo_code text,
  -- Each is {metres, seconds, lines}. The final one also has its distanceSource.
  estimate jsonb not null,
  final jsonb,
  estimate_fare int not null,
  final_fare int,
  discount int not null,
  driving_seconds int not null,

  status text not null,
  version int not null default 1,
  timeline jsonb not null,
  flags jsonb not null default '{}',
  driver_id uuid references drivers,
  -- The driver and vehicle as they were on this ride.
  driver jsonb,
  excluded_drivers uuid[] not null default '{}',
  otp text,
  wrong_otps smallint not null default 0,
  payment_method text,
  rating jsonb,

  created_at timestamptz not null,
  start_at timestamptz not null generated always as (coalesce(scheduled_at, created_at)) stored,
  expected_end_at timestamptz not null,
  searching_since timestamptz not null,
  search_until timestamptz not null,
  assigned_at timestamptz,
  arrived_at timestamptz,
  started_at timestamptz,
  reported_ended_at timestamptz,
  ended_at timestamptz,
  paid_at timestamptz,
  -- When this ride's next timer is due.
  timer_at timestamptz
);
create index on rides (user_id, start_at, id);
create index on rides (reference);
create index on rides (timer_at) where timer_at is not null;
create index on rides (ended_at) where ended_at is not null;
create index on rides (user_id, promo_code) where promo_code is not null;
create index open_rides on rides (user_id) where status in ('searching', 'assigned', 'arriving', 'started');
create index rides_with_driver on rides (driver_id) where status in ('assigned', 'arriving', 'started');
create index searching_rides on rides using gist (point((pickup -> 'lng')::float8, (pickup -> 'lat')::float8))
  where status = 'searching';

-- No foreign key: checking one would lock the ride's row for every fix.
create table ride_fixes (
  ride_id uuid not null,
  at timestamptz not null,
  lat float8 not null,
  lng float8 not null,
  accuracy real,
  heading smallint not null,
  primary key (ride_id, at)
);
create index on ride_fixes using brin (at);

-- One row for each driver on the way to a pickup or on a trip.
create table ride_progress (
  ride_id uuid primary key references rides,
  -- The ride's version when this leg began.
  leg int not null,
  -- The position that the figures below were last taken up for.
  fix_at timestamptz,
  -- {polyline, metres, seconds}: the way to the next place.
  route jsonb,
  routed_at timestamptz,
  route_version int not null default 0,
  -- The first way to that place, once the driver has left it.
  planned_polyline text,
  places_reached smallint not null default 0,
  eta_seconds int,
  -- Rewritten for every fix and never queried, so json avoids the cost of converting to jsonb.
  meter json,
  metered_until timestamptz,
  metres int not null default 0
) with (fillfactor = 50);

create table ride_paths (
  ride_id uuid primary key references rides,
  polyline text not null,
  at timestamptz not null
);
create index on ride_paths (at);
