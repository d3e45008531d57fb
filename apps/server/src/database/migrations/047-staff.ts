export const staffMigration = `
  -- A row stays after its sessions end, because stored actors name its id.
  create table staff_members (
    id uuid primary key default gen_random_uuid(),
    issuer text not null,
    subject text not null,
    -- As of the latest sign-in.
    name text not null,
    email text,
    unique (issuer, subject)
  );

  create table staff_sessions (
    token_hash text primary key,
    staff_id uuid not null references staff_members,
    roles text[] not null,
    created_at timestamptz not null,
    last_active_at timestamptz not null
  );
`;
