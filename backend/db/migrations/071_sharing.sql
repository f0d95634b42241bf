create table trusted_contacts (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  name text not null,
  phone text not null,
  unique (user_id, phone)
);

-- A link follows a ride or an emergency. One that follows neither was stopped by its rider.
create table share_links (
  token_hash text primary key,
  -- So that sharing again gives the same link.
  sealed_token text not null,
  user_id uuid not null references users on delete cascade,
  ride_id uuid unique references rides,
  emergency_id uuid unique references emergencies on delete cascade,
  created_at timestamptz not null
);
create index on share_links (user_id);
create index on share_links (created_at);
