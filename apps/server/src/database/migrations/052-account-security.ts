export const accountSecurityMigration = `
  alter type code_purpose add value 'accountDeletion';
  alter type code_purpose add value 'currentEmail';
  alter type code_purpose add value 'newEmail';
  alter type code_purpose add value 'newPhone';

  alter table sessions add column device_name text not null default '';
  alter table sign_in_challenges add column purpose code_purpose not null default 'signIn';

  alter table verification_codes add column user_id uuid references users on delete cascade;
  create index on verification_codes (user_id);

  -- What a mail job needs to send the codes of a change, because job data holds no contact details.
  create table contact_changes (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    -- The account's address at the time of the request.
    account_email text not null,
    -- The new address or phone number.
    new_value text not null,
    expires_at timestamptz not null
  );
  create index on contact_changes (user_id);
`;
