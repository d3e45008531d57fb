export const labResultDetailsMigration = `
  alter type document_mime_type add value 'application/rtf';

  create type report_category as enum ('laboratory', 'pathology', 'genetics', 'imaging', 'other');

  alter table lab_resource_versions
    add column updated_at timestamptz,
    -- The resource whose security label withholds this one: itself, its report or its panel.
    add column withheld_by uuid;

  alter table lab_reports
    add column category report_category not null default 'laboratory',
    add column coded_conclusion text,
    add column narrative text;

  -- A report can list an Observation that has not arrived yet.
  alter table lab_report_observations drop constraint lab_report_observations_observation_id_fkey;

  alter table lab_values
    -- The numbers as the laboratory wrote them, such as 1.020.
    add column value_digits text,
    add column range_low_digits text,
    add column range_high_digits text,
    add column is_range_low_exclusive boolean not null default false,
    add column is_range_high_exclusive boolean not null default false,
    add column other_ranges text[] not null default '{}',
    add column has_attachment boolean not null default false;

  -- A file of a DiagnosticReport or an Observation. documents has a row with document_id only while
  -- a report shows the file, and only if its content was accepted.
  create table lab_attachments (
    document_id uuid primary key,
    resource_id uuid not null references lab_resource_versions,
    patient_id uuid not null references patients,
    sort_index integer not null
  );
  create index on lab_attachments (resource_id);
  create index on lab_attachments (patient_id);
`;
