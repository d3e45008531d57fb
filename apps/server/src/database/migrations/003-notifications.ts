export const notificationsMigration = `
  create type device_platform as enum ('ios', 'android');

  create table notifications (
    id uuid primary key default gen_random_uuid(),
    -- Orders the inbox. Items of one transaction can have the same created_at.
    sequence_number bigint not null generated always as identity,
    user_id uuid not null references users on delete cascade,
    profile_id uuid not null references profiles on delete cascade,
    -- Set for an item about a hospital record. It is visible while the profile has this patient_id.
    patient_id uuid references patients on delete cascade,
    -- Both are set for a reminder. It is pushed only while the appointment is booked at this time.
    appointment_id uuid references appointments on delete cascade,
    appointment_starts_at timestamptz,
    type text not null,
    deduplication_key text not null,
    title text not null,
    body text not null,
    lock_screen_body text not null,
    link text not null,
    created_at timestamptz not null,
    read_at timestamptz,
    unique (profile_id, deduplication_key)
  );
  create index on notifications (user_id, sequence_number);
  create index on notifications (user_id) where read_at is null;
  create index on notifications (patient_id);
  create index on notifications (appointment_id);

  create table notification_preferences (
    user_id uuid primary key references users on delete cascade,
    muted_types text[] not null,
    shows_details boolean not null
  );

  create table device_tokens (
    session_id uuid primary key references sessions on delete cascade,
    platform device_platform not null,
    token text not null unique
  );
`;
