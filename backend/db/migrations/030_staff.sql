create table staff (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  role text not null
);

create table staff_sessions (
  token_hash text primary key,
  staff_id uuid not null references staff on delete cascade,
  expires_at timestamptz not null
);

-- Holds ids and figures, never a rider's details, so that erasing a rider leaves it whole.
create table audit_log (
  id uuid primary key default gen_random_uuid(),
  -- Null for what an operator did on the command line.
  staff_email text,
  action text not null,
  subject text not null,
  details jsonb not null,
  at timestamptz not null
);
create index on audit_log (at, id);
create index on audit_log (subject);
