-- A rollup of finished rides for the staff desk's figures. Rides append rows, so that they never contend
-- for a counter, and a job merges the rows that share the first four columns.
create table ride_totals (
  booked_on date not null,
  -- Null unless the status is 'completed'.
  ended_on date,
  status text not null,
  gap_percent float8,
  ride_count int not null,
  fares bigint not null
);
