export const labResultsMigration = `
  create type lab_status as enum
    ('registered', 'preliminary', 'final', 'amended', 'cancelled', 'unknown');
  create type lab_flag as enum
    ('normal', 'low', 'high', 'abnormal', 'criticalLow', 'criticalHigh', 'critical');
  create type lab_comparator as enum ('<', '<=', '>=', '>');

  -- The latest version of each imported DiagnosticReport and Observation. A row outlives a
  -- retraction, so that an older bundle cannot publish the resource again.
  create table lab_resource_versions (
    id uuid primary key,
    status_rank integer not null,
    issued_at timestamptz,
    content_hash text not null
  );

  -- A DiagnosticReport, or an Observation that is in no report. It has the id of that resource.
  create table lab_reports (
    id uuid primary key references lab_resource_versions,
    patient_id uuid not null references patients,
    code_system text,
    code text,
    name text not null,
    search_text text not null,
    status lab_status not null,
    effective_at timestamptz not null,
    -- effective_at as the laboratory wrote it, which may be a date without a time.
    effective_text text not null,
    conclusion text
  );
  create index on lab_reports (patient_id, effective_at, id);

  create table lab_report_observations (
    report_id uuid not null references lab_reports on delete cascade,
    observation_id uuid not null references lab_resource_versions,
    sort_index integer not null,
    primary key (report_id, observation_id)
  );
  create index on lab_report_observations (observation_id);

  -- The value of an Observation or of one of its components. It is visible to the patient only
  -- while a report lists observation_id.
  create table lab_values (
    id uuid primary key,
    observation_id uuid not null references lab_resource_versions,
    sort_index integer not null,
    patient_id uuid not null references patients,
    code_system text,
    code text,
    name text not null,
    search_text text not null,
    test_key text not null
      generated always as (coalesce(code_system, '') || '|' || coalesce(code, search_text)) stored,
    status lab_status not null,
    effective_at timestamptz not null,
    effective_text text not null,
    value double precision,
    comparator lab_comparator,
    value_text text,
    value_code_system text,
    value_code text,
    unit text,
    ucum_code text,
    unit_key text not null generated always as (coalesce(ucum_code, unit, '')) stored,
    range_low double precision,
    range_high double precision,
    range_text text,
    flag lab_flag,
    note text
  );
  create index on lab_values (observation_id);
  create index on lab_values (patient_id, effective_at, id);
`;
