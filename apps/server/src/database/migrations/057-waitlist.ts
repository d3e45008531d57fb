export const waitlistMigration = `
  create type waitlist_status as enum ('waiting', 'fulfilled', 'withdrawn', 'expired', 'consentEnded');

  -- What the waitlist job last saw of a doctor's schedule.
  create table free_slot_snapshots (
    doctor_id uuid not null references doctors,
    kind appointment_kind not null,
    slot_ids uuid[] not null,
    -- The start of the last of slot_ids. Null when they are all of the free slots.
    truncated_at timestamptz,
    primary key (doctor_id, kind)
  );

  create table waitlist_entries (
    id uuid primary key,
    sequence_number bigint not null generated always as identity,
    profile_id uuid not null references profiles on delete cascade,
    -- A trigger copies it from the profile.
    patient_id uuid references patients,
    doctor_id uuid not null references doctors,
    unit_id uuid not null references units,
    kind appointment_kind not null,
    appointment_id uuid references appointments on delete cascade,
    -- The start of appointment_id at created_at.
    initial_starts_at timestamptz check ((initial_starts_at is null) = (appointment_id is null)),
    -- The appointments that were booked with the doctor at created_at.
    initial_appointment_ids uuid[] not null,
    status waitlist_status not null default 'waiting',
    created_at timestamptz not null,
    ended_at timestamptz check ((ended_at is null) = (status = 'waiting'))
  );
  create index on waitlist_entries (profile_id);
  create index on waitlist_entries (patient_id) where patient_id is not null;
  create index on waitlist_entries (appointment_id) where appointment_id is not null;
  create index on waitlist_entries (doctor_id, kind, sequence_number) where status = 'waiting';

  create table waitlist_offers (
    entry_id uuid not null references waitlist_entries on delete cascade,
    slot_id uuid not null references slots,
    offered_at timestamptz not null,
    has_notification boolean not null,
    primary key (entry_id, slot_id)
  );
  create index on waitlist_offers (slot_id);

  -- A trigger covers every way in which a profile is linked, unlinked or merged.
  create function copy_patient_to_waitlist_entries() returns trigger language plpgsql as $$
  begin
    update waitlist_entries set patient_id = new.patient_id
    where id in (select id from waitlist_entries where profile_id = new.id order by id for no key update);
    return null;
  end $$;

  create trigger copy_patient_to_waitlist_entries after update of patient_id on profiles
  for each row when (old.patient_id is distinct from new.patient_id)
  execute function copy_patient_to_waitlist_entries();
`;
