-- How slow the roads were on a sample of completed trips. A row names no rider, driver or place.
create table trip_paces (
  ride_id uuid primary key,
  hour smallint not null check (hour between 0 and 167),
  -- Null for a trip that says nothing about traffic, such as one with a detour.
  slowdown real,
  ended_at timestamptz not null
);

create index on trip_paces (ended_at);

-- The median of those trips for each hour of the week, from Monday 00:00.
create table traffic_hours (
  hour smallint primary key,
  slowdown real not null,
  trips integer not null
);
