-- A ride has one thread for each driver that it had.
create table ride_messages (
  id uuid primary key,
  turn bigint generated always as identity,
  ride_id uuid not null references rides,
  driver_id uuid not null references drivers,
  user_id uuid not null references users on delete cascade,
  sender text not null,
  text text not null,
  client_key text,
  at timestamptz not null
);
create index on ride_messages (ride_id, driver_id, turn);
create index on ride_messages (user_id);
