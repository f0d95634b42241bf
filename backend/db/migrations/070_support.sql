create table holidays (
  day date primary key,
  name text not null
);

create table tickets (
  id uuid primary key,
  reference text not null,
  user_id uuid not null references users on delete cascade,
  type text not null,
  ride_id uuid references rides,
  -- The driver at the time, whom the ride itself forgets once it finds another.
  driver_id uuid references drivers,
  driver jsonb,
  text text not null,
  client_key text,
  status text not null default 'open',
  awaits_staff boolean not null default true,
  unread_by_rider boolean not null default false,
  created_at timestamptz not null,
  closed_at timestamptz
);
create index on tickets (user_id, created_at, id);
create index on tickets (status, type, created_at, id);
create index on tickets (status, created_at, id);
create unique index on tickets (user_id) where type = 'emergency' and status = 'open';

create table ticket_replies (
  id uuid primary key,
  turn bigint generated always as identity,
  ticket_id uuid not null references tickets on delete cascade,
  sender text not null,
  text text not null,
  client_key text,
  at timestamptz not null
);
create index on ticket_replies (ticket_id, turn);

create table emergencies (
  id uuid primary key references tickets on delete cascade,
  cause text not null,
  -- The rider's own phone: {lat, lng, at}.
  position jsonb,
  -- The phone numbers that were sent the present link.
  told jsonb not null default '[]',
  link_ends_at timestamptz not null,
  waiting_since timestamptz not null,
  escalated_at timestamptz,
  acknowledged_at timestamptz,
  acknowledged_by text
);
create index on emergencies (link_ends_at) where position is not null;
