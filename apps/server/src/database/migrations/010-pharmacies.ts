export const pharmaciesMigration = `
  create type pharmacy_source as enum ('backOffice', 'feed');

  create table pharmacy_duties (
    id uuid primary key default gen_random_uuid(),
    -- Identifies one pharmacy's duty on one date within its source.
    import_key text not null unique,
    source pharmacy_source not null,
    name text not null,
    city text not null,
    city_search_text text not null,
    district text not null,
    district_search_text text not null,
    address text not null,
    phone text not null,
    latitude double precision not null,
    longitude double precision not null,
    note text,
    duty_date date not null,
    starts_at timestamptz not null,
    ends_at timestamptz not null check (ends_at > starts_at),
    withdrawn boolean not null,
    updated_at timestamptz not null
  );
  create index on pharmacy_duties (ends_at, starts_at);
`;
