-- One row for each finished import. The newest is the map in service, so one insert switches
-- routing, places and tiles together.
create table maps (
  id integer generated always as identity primary key,
  folder text not null, -- under MAP_DIR
  name text,
  centre jsonb not null,
  bounds jsonb not null
);
