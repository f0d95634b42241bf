create table saved_places (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('home', 'work', 'other')),
  name text check ((name is not null) = (kind = 'other')),
  place jsonb not null
);
create index on saved_places (user_id);
create unique index on saved_places (user_id, kind) where kind <> 'other';
