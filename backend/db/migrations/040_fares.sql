-- Amounts are paise. A rental's per_km is for distance beyond its package.
create table fare_rules (
  id uuid primary key default gen_random_uuid(),
  booking_type text not null,
  vehicle_class text check ((vehicle_class is null) = (booking_type = 'driverHire')),
  base_fare int not null check (base_fare >= 0),
  per_km int not null check (per_km >= 0),
  per_min int not null check (per_min >= 0),
  min_fare int not null check (min_fare >= 0),
  unique (booking_type, vehicle_class)
);

insert into fare_rules (booking_type, vehicle_class, base_fare, per_km, per_min, min_fare) values
  ('city', 'auto', 3000, 1000, 100, 4000),
  ('city', 'micro', 4000, 1000, 150, 7000),
  ('city', 'mini', 5000, 1200, 200, 8000),
  ('city', 'prime', 7000, 1500, 250, 11000),
  ('city', 'suv', 10000, 2000, 300, 16000),
  ('rental', 'micro', 0, 1200, 0, 0),
  ('rental', 'mini', 0, 1400, 0, 0),
  ('rental', 'prime', 0, 1600, 0, 0),
  ('rental', 'suv', 0, 2100, 0, 0),
  ('outstation', 'micro', 25000, 1100, 0, 100000),
  ('outstation', 'mini', 30000, 1200, 0, 120000),
  ('outstation', 'prime', 35000, 1400, 0, 150000),
  ('outstation', 'suv', 45000, 1900, 0, 200000),
  ('driverHire', null, 10000, 0, 200, 30000);

create table rental_packages (
  rental_package text not null,
  vehicle_class text not null,
  price int not null check (price >= 0),
  primary key (rental_package, vehicle_class)
);

insert into rental_packages values
  ('4h40km', 'micro', 85000), ('8h80km', 'micro', 160000), ('12h120km', 'micro', 230000),
  ('4h40km', 'mini', 95000), ('8h80km', 'mini', 180000), ('12h120km', 'mini', 260000),
  ('4h40km', 'prime', 115000), ('8h80km', 'prime', 220000), ('12h120km', 'prime', 320000),
  ('4h40km', 'suv', 160000), ('8h80km', 'suv', 300000), ('12h120km', 'suv', 430000);

-- A null cap, date or limit means that there is none.
create table promos (
  id uuid primary key default gen_random_uuid(),
  code text not null unique,
  flat int check (flat > 0),
  percent int check (percent between 1 and 100),
  cap int,
  min_fare int not null default 0,
  starts_at timestamptz,
  ends_at timestamptz,
  rider_limit int,
  total_limit int,
  uses int not null default 0 check (uses >= 0),
  created_at timestamptz not null,
  check ((flat is null) <> (percent is null))
);
