export const verificationCodesMigration = `
  alter table verification_codes
    -- A random value from which SIGNING_SECRET derives the code, so that it can be sent again.
    add column seed text,
    add column challenge_id uuid references sign_in_challenges on delete cascade,
    add column profile_id uuid references profiles on delete cascade;
  create index on verification_codes (challenge_id);
  create index on verification_codes (profile_id);

  -- The attempts on one phone number, patient or relative's address since its last correct code.
  create table code_attempts (
    key text primary key,
    attempt_count integer not null,
    last_attempt_at timestamptz not null
  );

  -- When it is set, a code is sent only if the number's account has this address.
  alter table sign_in_challenges add column account_email text;

  alter table profiles add column consent_code_length integer not null default 6;
`;
