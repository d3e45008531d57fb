export const resourceVisitCodesMigration = `
  -- The visits that a DocumentReference names. A code need not be published yet.
  alter table lab_resource_versions add visit_codes text[];
  create index on lab_resource_versions using gin (visit_codes) where visit_codes is not null;
`;
