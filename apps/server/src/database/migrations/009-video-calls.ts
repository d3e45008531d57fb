export const videoCallsMigration = `
  create type attendance_evidence as enum ('reportedByHospital', 'patientJoined', 'clinicianJoined');

  create table attendance_records (
    appointment_id uuid not null references appointments on delete cascade,
    evidence attendance_evidence not null,
    recorded_at timestamptz not null,
    primary key (appointment_id, evidence)
  );

  create table shared_indicators (
    appointment_id uuid not null references appointments on delete cascade,
    type indicator_type not null,
    primary key (appointment_id, type)
  );

  create table shared_documents (
    appointment_id uuid not null references appointments on delete cascade,
    document_id uuid not null references documents on delete cascade,
    primary key (appointment_id, document_id)
  );
  create index on shared_documents (document_id);
`;
