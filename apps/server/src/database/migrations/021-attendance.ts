export const attendanceMigration = `
  alter type attendance_evidence add value 'noShowReportedByHospital';

  -- True for a completed appointment of which the hospital has reported nothing.
  alter table appointments add column is_attendance_unconfirmed boolean not null default false;

  -- Version 1 stored every unreported in-person appointment as a no-show.
  update appointments
  set status = 'completed', is_attendance_unconfirmed = true, status_actor = '{"kind": "system"}'
  where status = 'noShow' and kind = 'inPerson' and not exists (
    select from appointments as attended
    join attendance_records on appointment_id = attended.id and evidence = 'reportedByHospital'
    where attended.doctor_id = appointments.doctor_id
      and attended.starts_at::date = appointments.starts_at::date
      and attended.status <> 'cancelled'
      and recorded_at <= appointments.ends_at + interval '24 hours'
  );
`;
