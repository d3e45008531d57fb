export const hospitalAppointmentsMigration = `
  alter table appointments
    -- The profile that booked. Null when the hospital booked, or that account has been deleted.
    alter column profile_id drop not null,
    -- Null when the hospital chose the time. The appointment then blocks each slot that it overlaps.
    alter column slot_id drop not null,
    -- Null until the booking profile is linked, or an import names the patient.
    add column patient_id uuid references patients,
    add column is_hospital_booked boolean not null default false,
    add column code text,
    add column instructions text not null default '',
    add column self_only boolean not null default false,
    add column withheld boolean not null default false,
    -- What the hospital last sent. An import applies only what differs from it.
    add column imported_row jsonb,
    -- The starts that the patient has moved away from since an import last set the time.
    add column superseded_starts timestamptz[] not null default '{}',
    -- The profile that last joined the video call.
    add column caller_profile_id uuid references profiles on delete set null,
    add constraint appointments_have_patient check (profile_id is not null or patient_id is not null),
    -- The hospital may overbook, so this covers only the times that were chosen in the app.
    drop constraint appointments_no_overlap,
    add constraint appointments_no_overlap
      exclude using gist (profile_id with =, tstzrange(starts_at, ends_at) with &&)
      where (status = 'booked' and slot_id is not null);

  update appointments set patient_id = profiles.patient_id
  from profiles where profiles.id = profile_id and profiles.patient_id is not null;

  create unique index on appointments (code) where code is not null;
  create index on appointments (patient_id, starts_at) where patient_id is not null;
  create index on appointments (caller_profile_id) where caller_profile_id is not null;
  create index on appointments (doctor_id, starts_at);
  create index on appointments (starts_at, id);
  create index appointments_blocking_slots on appointments (doctor_id, ends_at, starts_at)
    where slot_id is null and status <> 'cancelled';

  -- Triggers cover every way in which a profile is linked or a patient is corrected.
  create function assign_bookings_to_patient() returns trigger language plpgsql as $$
  begin
    update appointments set patient_id = new.patient_id
    where id in (
      select id from appointments where profile_id = new.id and patient_id is null
      order by id for no key update
    );
    return null;
  end $$;

  create trigger assign_bookings_to_patient after update of patient_id on profiles
  for each row when (new.patient_id is not null) execute function assign_bookings_to_patient();

  -- The record may now describe another person, who must not inherit the app's bookings.
  create function detach_bookings_from_patient() returns trigger language plpgsql as $$
  begin
    update appointments set patient_id = null
    where patient_id = new.id and profile_id is not null and code is null;
    return null;
  end $$;

  create trigger detach_bookings_from_patient after update of identity_number, birth_date on patients
  for each row when ((old.identity_number, old.birth_date) <> (new.identity_number, new.birth_date))
  execute function detach_bookings_from_patient();
`;
