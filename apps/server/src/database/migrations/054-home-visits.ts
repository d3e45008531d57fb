export const homeVisitsMigration = `
  alter table catalogue_items
    add column preparation text not null default '',
    add column turkish_preparation text;

  alter table home_care_requests
    add column arrival_starts_at timestamptz,
    add column arrival_ends_at timestamptz,
    -- When staff last set the arrival. A reminder that was due earlier is not sent.
    add column arrival_set_at timestamptz,
    add column contact_phone text,
    add column quoted_preparation text not null default '',
    add check (num_nulls(arrival_starts_at, arrival_ends_at, arrival_set_at) in (0, 3));
  create index on home_care_requests (arrival_starts_at) where status = 'confirmed';

  create table home_care_areas (
    -- The normalized city and district, so that another spelling updates the same row.
    import_key text primary key,
    city text not null,
    district text not null,
    withdrawn boolean not null
  );

  create table saved_addresses (
    id uuid primary key default gen_random_uuid(),
    profile_id uuid not null references profiles on delete cascade,
    address text not null,
    contact_phone text,
    last_used_at timestamptz not null,
    unique (profile_id, address)
  );

  insert into saved_addresses (profile_id, address, last_used_at)
  select profile_id, address, max(created_at) from home_care_requests group by profile_id, address;
`;
