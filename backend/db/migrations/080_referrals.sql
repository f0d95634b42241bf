-- A wallet outlives its rider, so that erasing an account never touches the ledger.
create table wallets (
  id uuid primary key default gen_random_uuid(),
  user_id uuid unique references users on delete set null,
  -- Royalty that was withdrawn before its fare was lowered. Later credits pay it back.
  overpaid bigint not null default 0 check (overpaid >= 0)
);

create table ledger (
  wallet_id uuid not null references wallets,
  position int not null,
  kind text not null check (kind in ('royalty', 'correction', 'withdrawal', 'returned', 'lapsed')),
  amount bigint not null check (amount <> 0),
  balance bigint not null check (balance >= 0),
  -- The referral or withdrawal that caused the entry.
  cause_id uuid,
  created_at timestamptz not null,
  primary key (wallet_id, position)
);
create unique index on ledger (cause_id, kind) where kind <> 'correction';

create function refuse_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'The ledger is append-only';
end $$;
create trigger append_only before update or delete on ledger
  for each statement execute function refuse_ledger_change();

create table referrals (
  id uuid primary key default gen_random_uuid(),
  wallet_id uuid not null references wallets,
  referee_id uuid unique references users on delete set null,
  status text not null default 'joined' check (status in ('joined', 'qualified', 'paid')),
  royalty bigint not null default 0 check (royalty >= 0),
  ride_id uuid,
  withdrawal_id uuid,
  created_at timestamptz not null
);
create index on referrals (wallet_id, created_at, id);
create index on referrals (withdrawal_id) where withdrawal_id is not null;

-- Keyed hashes that outlive erasure, so that a re-created account earns no second royalty.
create table royalty_phones (phone_hash text primary key);
