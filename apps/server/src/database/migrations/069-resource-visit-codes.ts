export const resourceVisitCodesMigration = `
  -- The visits that a DocumentReference names. A code need not be published yet.
  create table resource_visit_codes (
    resource_id uuid not null references lab_resource_versions on delete cascade,
    visit_code text not null,
    primary key (resource_id, visit_code)
  );
  create index on resource_visit_codes (visit_code);
`;
