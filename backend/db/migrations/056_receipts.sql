-- The fare on the last receipt mailed for a ride.
create table receipts (
  ride_id uuid primary key references rides on delete cascade,
  total int not null
);
