export const doctorAbsencesMigration = `
  create table doctor_absences (
    code text primary key,
    doctor_id uuid not null references doctors,
    -- The midnights before the first day and after the last day.
    starts_at timestamptz not null,
    ends_at timestamptz not null check (ends_at > starts_at),
    reason text not null,
    withdrawn boolean not null
  );
  create index on doctor_absences (doctor_id, ends_at);
`;
