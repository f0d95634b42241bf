-- One row: a keyed hash that identifies the DATA_KEY of this database without revealing it.
create table data_key (
  singleton boolean primary key default true check (singleton),
  fingerprint text not null
);
