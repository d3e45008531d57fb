export const optionalIdentityNumbersMigration = `
  alter table patients alter column identity_number drop not null;
  create index on patients (birth_date) where identity_number is null;

  -- A first identity number can show that a booking was made for another person, or confirm it.
  create or replace function detach_bookings_from_patient() returns trigger language plpgsql as $$
  begin
    update appointments set patient_id = null
    from profiles
    where profiles.id = appointments.profile_id and appointments.patient_id = new.id and code is null
      and (profiles.identity_number <> new.identity_number or profiles.birth_date <> new.birth_date);
    return null;
  end $$;

  drop trigger detach_bookings_from_patient on patients;
  create trigger detach_bookings_from_patient after update of identity_number, birth_date on patients
  for each row
  when ((old.identity_number, old.birth_date) is distinct from (new.identity_number, new.birth_date))
  execute function detach_bookings_from_patient();
`;
