export const videoCallsMigration = `
  create type attendance_evidence as enum ('reportedByHospital', 'patientJoined', 'clinicianJoined');

  create table attendance_records (
    appointment_id uuid not null references appointments on delete cascade,
    evidence attendance_evidence not null,
    recorded_at timestamptz not null,
    primary key (appointment_id, evidence)
  );
`;
