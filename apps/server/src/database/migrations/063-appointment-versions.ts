export const appointmentVersionsMigration = `
  -- The latest meta.lastUpdated of each FHIR Appointment. It has no foreign key, because a
  -- retraction can arrive before its booking.
  create table fhir_appointment_versions (
    code text primary key,
    updated_at timestamptz not null
  );
`;
