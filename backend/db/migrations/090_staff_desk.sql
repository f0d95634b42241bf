create index on rides (created_at, id);
create index rides_without_driver on rides (start_at, id) where status = 'searching' and scheduled_at is not null;
create index rides_reported_ended on rides (ended_at) where reported_ended_at is not null;

create index on travel_bookings (created_at);
-- Partners write references with dashes and spaces, which callers leave out.
create index travel_references on travel_bookings (upper(regexp_replace(reference, '[^A-Za-z0-9]', '', 'g')));

create index on promos (created_at, id);
