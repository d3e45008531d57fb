export const indicatorsMigration = `
  create type indicator_type as enum (
    'bloodPressure', 'glucose', 'weight', 'bmi', 'pulse',
    'temperature', 'height', 'steps', 'heartRate', 'bodyFat'
  );
  create type indicator_source as enum ('manual', 'healthStore', 'derived');

  create table indicator_entries (
    profile_id uuid not null references profiles on delete cascade,
    id uuid not null,
    type indicator_type not null,
    source indicator_source not null,
    -- The systolic pressure when type is bloodPressure.
    value double precision not null,
    diastolic double precision,
    measured_at timestamptz not null,
    -- measured_at in ISO 8601 with the UTC offset of the measurement, which timestamptz discards.
    local_instant text not null,
    local_date date not null,
    note text not null,
    external_id text,
    -- One health store record can hold many samples, whose ids are record#suffix.
    external_record_id text generated always as (split_part(external_id, '#', 1)) stored,
    -- The health store import that sent this sample last.
    import_id uuid,
    primary key (profile_id, id),
    check ((type = 'bloodPressure') = (diastolic is not null))
  );
  -- This index does not start with profile_id. Otherwise the planner, which expects few rows per
  -- profile, can pick it and read a whole history to find one id.
  create index on indicator_entries (type, profile_id, measured_at, id);
  -- profile_id comes first, so that one import writes to adjacent index pages.
  create index on indicator_entries (profile_id, external_record_id)
    where external_record_id is not null;

  -- Keeps a repeated create or a later sync from restoring an entry that the user deleted.
  create table indicator_tombstones (
    profile_id uuid not null references profiles on delete cascade,
    entry_id uuid not null,
    primary key (profile_id, entry_id)
  );

  -- The daily rollup of indicator_entries, written in the same transaction.
  create table indicator_days (
    profile_id uuid not null references profiles on delete cascade,
    type indicator_type not null,
    local_date date not null,
    entry_count integer not null,
    value_sum double precision not null,
    value_min double precision not null,
    value_max double precision not null,
    diastolic_sum double precision,
    diastolic_min double precision,
    diastolic_max double precision,
    primary key (profile_id, type, local_date)
  );
`;
