export const accountsMigration = `
  create type language as enum ('en', 'tr');
  create type sex as enum ('female', 'male', 'other');
  create type identity_type as enum ('nationalId', 'passport');
  create type relation as enum ('self', 'spouse', 'child', 'parent', 'sibling', 'other');
  create type consent_status as enum ('pending', 'active', 'revoked');
  create type code_purpose as enum ('signIn', 'consent', 'hospitalRecords');

  create table users (
    id uuid primary key default gen_random_uuid(),
    -- Null after the back office has released the number or deletion has been requested.
    phone text unique,
    email text not null,
    language language not null,
    sex sex,
    created_at timestamptz not null,
    deletion_requested_at timestamptz
  );

  -- Tombstones, which outlive the users row. They tell a deleted account from an ended session.
  create table deleted_users (
    id uuid primary key
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    created_at timestamptz not null,
    last_used_at timestamptz not null
  );
  create index on sessions (user_id);

  create table sign_in_challenges (
    id uuid primary key default gen_random_uuid(),
    phone text not null,
    registration_email text,
    -- The address that the code went to. Null while no code has been sent.
    recipient_email text,
    language language not null,
    attempt_count integer not null default 0,
    expires_at timestamptz not null
  );

  create table verification_codes (
    purpose code_purpose not null,
    subject_id uuid not null,
    code_hash text not null,
    expires_at timestamptz not null,
    primary key (purpose, subject_id)
  );

  create table hourly_quotas (
    key text primary key,
    use_times timestamptz[] not null
  );

  -- The hospital's record of a person. It exists whether or not that person has an account.
  create table patients (
    id uuid primary key default gen_random_uuid(),
    patient_number text not null unique,
    name text not null,
    birth_date date not null,
    identity_number text not null,
    email text
  );
  create index on patients (identity_number);
  -- Unlike a B-tree, it cannot serve "is not null", which stale statistics make appear selective.
  create index on patients using hash (email);

  create table profiles (
    id uuid primary key default gen_random_uuid(),
    owner_user_id uuid not null references users on delete cascade,
    relation relation not null,
    name text not null,
    birth_date date not null,
    identity_type identity_type not null,
    identity_number text not null,
    consent_status consent_status not null,
    consent_at timestamptz,
    -- The start of the 18th birthday for a guardian link, and null otherwise.
    consent_expires_at timestamptz,
    patient_id uuid references patients,
    created_at timestamptz not null
  );
  create index on profiles (owner_user_id);
  create index on profiles (identity_number);
  -- Partial, so that a patient import does not start its plan from the unlinked profiles.
  create index on profiles (patient_id) where patient_id is not null;
  create unique index profiles_one_self on profiles (owner_user_id) where relation = 'self';
`;
