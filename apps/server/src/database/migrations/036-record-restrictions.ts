export const recordRestrictionsMigration = `
  alter table units add column confidential boolean not null default false;

  alter table visits
    add column release_at timestamptz,
    add column self_only boolean not null default false;

  alter table documents
    add column release_at timestamptz,
    add column self_only boolean not null default false;

  -- These outlive a retraction, and the replacement of a report's rows by a correction.
  alter table lab_resource_versions
    add column release_at timestamptz,
    add column self_only boolean not null default false;

  -- The strictest values in lab_resource_versions of the report and its Observations.
  alter table lab_reports
    add column release_at timestamptz,
    add column self_only boolean not null default false;

  -- Incremented when the profile loses a record that it could read, so that phones discard it.
  alter table profiles add column access_revision integer not null default 0;

  -- A record whose readers are told of it at release_at.
  create table pending_releases (
    record_id uuid primary key,
    record_table text not null,
    release_at timestamptz not null,
    -- The parameter of the deferred notification. Null when there is none.
    is_correction boolean
  );
  create index on pending_releases (release_at);
`;
