export const pendingChangesMigration = `
  -- A request that may have committed a change, and whose access_log_entries are not stored yet.
  create table access_log_pending_changes (
    id uuid primary key,
    occurred_at timestamptz not null,
    subject_ids uuid[] not null,
    actor_kind logged_actor_kind not null,
    actor_id uuid,
    record_kind text not null,
    route text not null
  );
`;
