-- Each time that Ride watch asked "Are you OK?".
create table ride_questions (
  id uuid primary key default gen_random_uuid(),
  ride_id uuid not null references rides,
  user_id uuid not null references users on delete cascade,
  reason text not null,
  asked_at timestamptz not null,
  answered_at timestamptz,
  answered_by text,
  ok boolean
);
create index on ride_questions (ride_id, reason);
create index on ride_questions (user_id, asked_at);
create index on ride_questions (asked_at, id) where answered_at is null;
