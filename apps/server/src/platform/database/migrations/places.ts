export const places = /* sql */ `
-- One row for each stretch of a street that has its own ZIP code or town.
create table streets (
  id integer generated always as identity primary key,
  street_key text collate "C" not null,
  stem text collate "C" not null,
  postcode text collate "C" not null,
  city_key text collate "C" not null,
  region text collate "C" not null,
  street text not null,
  city text not null,
  unique (stem, postcode, city_key, region, street_key)
);
create index streets_by_postcode on streets (postcode, stem);
create index streets_by_city on streets (city_key, stem, region);

create table address_points (
  street_id integer not null,
  number_key text collate "C" not null,
  number text not null,
  lat double precision not null,
  lng double precision not null,
  primary key (street_id, number_key)
);
`;
