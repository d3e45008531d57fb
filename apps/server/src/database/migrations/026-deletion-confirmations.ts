export const deletionConfirmationsMigration = `
  -- The emails that have not been sent yet. No foreign key, because the erasure does not wait for them.
  create table deletion_confirmations (
    user_id uuid primary key,
    email text not null,
    language language not null,
    created_at timestamptz not null
  );
`;
