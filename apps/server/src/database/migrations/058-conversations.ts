export const conversationsMigration = `
  alter table units
    add column accepts_questions boolean not null default false,
    add column reply_days integer;

  create type conversation_status as enum ('awaitingReply', 'answered', 'closed');
  create type conversation_subject_kind as enum ('visit', 'labReport', 'medication');
  create type message_sender as enum ('account', 'unit');

  create table conversations (
    id uuid primary key,
    profile_id uuid not null references profiles on delete cascade,
    patient_id uuid not null references patients on delete cascade,
    unit_id uuid not null references units,
    subject_kind conversation_subject_kind not null,
    -- No foreign key, here or for document_ids: a conversation outlives a retracted record.
    subject_id uuid not null,
    status conversation_status not null,
    status_changed_at timestamptz not null,
    updated_at timestamptz not null
  );
  create index on conversations (profile_id);
  create index on conversations (patient_id);
  create index on conversations (unit_id, status, status_changed_at, id);
  create index on conversations (status, status_changed_at, id);

  create table conversation_messages (
    conversation_id uuid not null references conversations on delete cascade,
    id uuid not null,
    sequence_number bigint not null generated always as identity,
    sender message_sender not null,
    staff_id uuid references staff_members on delete set null,
    text text not null,
    document_ids uuid[] not null,
    sent_at timestamptz not null,
    primary key (conversation_id, id)
  );
  create index on conversation_messages (staff_id);
`;
