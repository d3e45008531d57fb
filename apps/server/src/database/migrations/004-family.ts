export const familyMigration = `
  create type revocation_cause as enum ('accountHolder', 'relative', 'hospital', 'adulthood');

  -- The address whose sign-in code was last entered. Null after the back office changes email.
  alter table users add column confirmed_email text;

  alter table profiles
    -- Where an adult relative's consent code goes.
    add column consent_email text,
    -- The address whose consent code was entered. It never changes once it is set.
    add column confirmed_email text,
    -- The address whose code set patient_id. Null when staff set it.
    add column link_email text,
    add column revocation_cause revocation_cause,
    add column is_expiry_notified boolean not null default false,
    -- A removed relative keeps its row, because its appointments and requests stand.
    add column is_removed boolean not null default false,
    add constraint profiles_linked_only_when_active
      check (patient_id is null or consent_status = 'active');
  create index on profiles (consent_expires_at)
    where consent_status = 'active' and consent_expires_at is not null;

  -- Staff ended this account's access to this person, so a code no longer links the two.
  create table patient_link_blocks (
    user_id uuid not null references users on delete cascade,
    identity_number text not null,
    primary key (user_id, identity_number)
  );
`;
