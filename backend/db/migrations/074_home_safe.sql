create table home_safe_settings (
  user_id uuid primary key references users on delete cascade,
  share_at_night boolean not null default false,
  check_in_at_night boolean not null default false
);

-- A check-in that is still awaited. Checking in removes it.
create table check_ins (
  ride_id uuid primary key references rides,
  user_id uuid not null references users on delete cascade,
  due_at timestamptz not null,
  reminded boolean not null default false,
  alerted_at timestamptz
);
create index on check_ins (user_id);
create index on check_ins (due_at);
