export const clinicalSourceKeysMigration = `
  -- The key from which the id of a FHIR resource derives, as in MedicationRequest/42. A merge uses it
  -- to find the items that both patients have.
  alter table clinical_items add source_key text;
`;
