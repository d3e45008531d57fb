export const fhirResourceKeysMigration = `
  -- The key from which the id of a published FHIR resource derives, as in Observation/42. A merge
  -- uses it to find the resources that both patients have.
  create table fhir_resource_keys (
    patient_id uuid not null references patients on delete cascade,
    source_key text not null
  );
  -- A hash, because a source_key can exceed the size limit of an index entry.
  create unique index on fhir_resource_keys (patient_id, md5(source_key));
`;
