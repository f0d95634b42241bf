create table bank_accounts (
  -- Every edit takes a new id, so that a verification cannot land on details that staff never saw.
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null unique references users on delete cascade,
  -- Sealed {holderName, accountNumber, bankCode}.
  details text not null,
  status text not null default 'checking' check (status in ('checking', 'verified', 'rejected')),
  name_at_bank text,
  reason text,
  created_at timestamptz not null
);
create index on bank_accounts (created_at, id) where status = 'checking';

create table payout_batches (
  id uuid primary key,
  number int generated always as identity,
  created_at timestamptz not null
);
create index on payout_batches (created_at, id);

create table withdrawals (
  id uuid primary key,
  reference text not null unique,
  wallet_id uuid not null references wallets,
  user_id uuid references users on delete set null,
  amount bigint not null check (amount > 0),
  status text not null default 'requested' check (status in ('requested', 'paid', 'rejected')),
  -- A sealed copy of the verified details, so that a later edit cannot redirect the money.
  payee text check (payee is not null or status <> 'requested'),
  batch_id uuid references payout_batches,
  bank_reference text,
  reason text,
  at timestamptz not null,
  settled_at timestamptz
);
create index on withdrawals (user_id, at, id);
create index on withdrawals (batch_id, at, id);
create index on withdrawals (at, id) where batch_id is null and status = 'requested';
