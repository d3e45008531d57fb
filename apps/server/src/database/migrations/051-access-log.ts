import { SEARCH_NAME_COLUMN } from './048-console-search.ts';

export const accessLogMigration = `
  create type access_action as enum ('read', 'change');
  create type logged_actor_kind as enum ('caregiver', 'staff', 'clinician', 'integration');

  -- It has no foreign key, because an entry outlives a deletion, a retraction and a merge.
  create table access_log_entries (
    occurred_at timestamptz not null,
    id bigint not null generated always as identity,
    -- The id of a patient, or else of a profile that was not linked.
    subject_id uuid not null,
    actor_kind logged_actor_kind not null,
    -- The id of a user, a staff member or a doctor. Null for the API key.
    actor_id uuid,
    action access_action not null,
    record_kind text not null,
    route text not null,
    -- The actor worked in a confidential unit at the time.
    is_confidential boolean not null,
    primary key (occurred_at, id)
  );
  create index on access_log_entries (subject_id, occurred_at);
  create index on access_log_entries (actor_id, occurred_at) where actor_id is not null;

  -- Concurrent reads each find no recent entry. This index lets only one of them insert it.
  create unique index on access_log_entries (
    date_bin('1 hour', occurred_at, timestamptz '2000-01-01 00:00+00'), subject_id, actor_id, record_kind
  ) nulls not distinct where action = 'read';

  create function refuse_access_log_change() returns trigger language plpgsql as $$
  begin
    raise exception 'access_log_entries is append-only';
  end $$;

  create trigger refuse_change before update or truncate on access_log_entries
  execute function refuse_access_log_change();

  -- The database's own clock decides. The retention job deletes an entry two days later.
  create trigger refuse_early_deletion before delete on access_log_entries
  for each row when (old.occurred_at > now() - interval '730 days')
  execute function refuse_access_log_change();

  create index on patient_merges (merged_patient_id);
  alter table staff_members add column ${SEARCH_NAME_COLUMN};
`;
