export const sharedLabReportsMigration = `
  create table shared_lab_reports (
    appointment_id uuid not null references appointments on delete cascade,
    -- An amendment replaces the row of lab_reports, but keeps the row of lab_resource_versions.
    report_id uuid not null references lab_resource_versions on delete cascade,
    primary key (appointment_id, report_id)
  );
  create index on shared_lab_reports (report_id);
`;
