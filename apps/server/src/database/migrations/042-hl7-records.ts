export const hl7RecordsMigration = `
  -- What earlier HL7 v2 messages said about a patient, appointment, report or document.
  create table hl7_records (
    id bigint generated always as identity primary key,
    -- After a merge, a patient can have two rows with one key until its next message.
    record_key uuid not null,
    -- Null for an appointment, whose patient can change.
    patient_id uuid references patients on delete cascade,
    message_hashes text[] not null,
    state jsonb not null
  );
  create index on hl7_records (record_key, patient_id);
  create index on hl7_records (patient_id);
`;
