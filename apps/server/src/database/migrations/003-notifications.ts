export const notificationsMigration = `
  create table notifications (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    profile_id uuid not null references profiles on delete cascade,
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
  create index on notifications (user_id, created_at, id);
`;
