export const resourceSourceKeysMigration = `
  -- The key from which the id derives, as in DiagnosticReport/42. A merge uses it to find the reports
  -- and documents that both patients have.
  alter table lab_resource_versions add source_key text;
`;
