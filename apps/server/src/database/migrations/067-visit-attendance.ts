export const visitAttendanceMigration = `
  -- True while only the appointment_id of a visit reports the attendance, so that a correction undoes it.
  alter table attendance_records add is_from_visit boolean not null default false;
`;
