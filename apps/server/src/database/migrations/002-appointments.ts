export const appointmentsMigration = `
  create extension if not exists btree_gist;

  create type appointment_kind as enum ('inPerson', 'video');
  create type appointment_status as enum ('booked', 'cancelled', 'completed', 'noShow');
  create type cancelling_party as enum ('patient', 'hospital');

  create table hospitals (
    id uuid primary key default gen_random_uuid(),
    code text not null unique,
    name text not null,
    search_text text not null,
    city text not null,
    district text not null,
    address text not null,
    latitude double precision not null,
    longitude double precision not null,
    phone text not null
  );

  create table units (
    id uuid primary key default gen_random_uuid(),
    code text not null unique,
    hospital_id uuid not null references hospitals,
    name text not null,
    search_text text not null,
    description text not null
  );
  create index on units (hospital_id);
  create index on units (search_text, id);

  create table doctors (
    id uuid primary key default gen_random_uuid(),
    code text not null unique,
    unit_id uuid not null references units,
    name text not null,
    search_text text not null,
    title text not null,
    biography text not null,
    languages text[] not null,
    video_enabled boolean not null,
    photo_url text
  );
  create index on doctors (unit_id);
  create index on doctors (search_text, id);

  -- A time-ordered UUID (RFC 9562), so that an import appends to the primary key index.
  create function generate_uuid_v7() returns uuid language sql volatile
  return (
    lpad(to_hex((date_part('epoch', clock_timestamp()) * 1000)::bigint), 12, '0')
    || '7' || substr(gen_random_uuid()::text, 16)
  )::uuid;

  create table slots (
    id uuid primary key default generate_uuid_v7(),
    doctor_id uuid not null references doctors,
    starts_at timestamptz not null,
    ends_at timestamptz not null check (ends_at > starts_at),
    kind appointment_kind not null,
    taken boolean not null default false,
    withdrawn boolean not null default false,
    unique (doctor_id, starts_at)
  );

  create table appointments (
    id uuid primary key,
    profile_id uuid not null references profiles on delete cascade,
    slot_id uuid not null references slots,
    doctor_id uuid not null references doctors,
    unit_id uuid not null references units,
    kind appointment_kind not null,
    status appointment_status not null default 'booked',
    starts_at timestamptz not null,
    ends_at timestamptz not null,
    call_room_id uuid unique,
    cancelled_by cancelling_party,
    cancellation_reason text,
    -- When the current slot was taken; rescheduling updates it.
    booked_at timestamptz not null,
    constraint appointments_no_overlap
      exclude using gist (profile_id with =, tstzrange(starts_at, ends_at) with &&)
      where (status = 'booked')
  );
  create unique index appointments_one_per_slot on appointments (slot_id) where status <> 'cancelled';
  create index on appointments (profile_id, starts_at, id);
  create index on appointments (starts_at) where status = 'booked';

  create table feed_events (
    id bigint primary key generated always as identity,
    -- Assigned after commit, when the feed is read. See assignSequenceNumbers.
    sequence_number bigint unique,
    type text not null,
    data jsonb not null,
    occurred_at timestamptz not null
  );
  create index on feed_events (id) where sequence_number is null;
`;
