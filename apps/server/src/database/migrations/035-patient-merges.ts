export const patientMergesMigration = `
  -- A number that a merge has retired. Its patients row is deleted.
  create table patient_merges (
    merged_patient_number text primary key,
    -- The id of the deleted row, from which the ids of its lab resources derive.
    merged_patient_id uuid not null,
    -- The surviving patient. A later merge updates it, so it is the end of the chain.
    patient_id uuid not null references patients on delete cascade
  );
  create index on patient_merges (patient_id);
`;
