create table travel_bookings (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  mode text not null check (mode in ('flight', 'bus', 'train', 'hotel')),
  reference text,
  summary jsonb not null,
  from_code text,
  to_code text,
  start_at timestamptz not null,
  end_at timestamptz not null,
  passengers smallint not null,
  price integer not null,
  status text not null check (status in ('pending', 'confirmed', 'cancelled', 'failed')),
  sealed_travellers text not null,
  -- A keyed hash of the journey or stay and who takes it.
  fingerprint text not null,
  partner_id text not null,
  option_id text not null,
  payment_url text,
  -- Set while a cancellation waits for the partner: the least that the rider accepts.
  agreed_refund integer,
  refund integer,
  -- Set while the partner owes a final answer, to the order or to its cancellation.
  waiting_since timestamptz,
  order_sent_at timestamptz not null,
  answered_at timestamptz,
  created_at timestamptz not null
);
create index on travel_bookings (user_id, start_at, id);
create index on travel_bookings (waiting_since, id) where waiting_since is not null;
create unique index on travel_bookings (user_id, fingerprint) where status in ('pending', 'confirmed');

create table travel_cabs (
  travel_booking_id uuid primary key references travel_bookings on delete cascade,
  ride_id uuid not null unique references rides on delete cascade
);
