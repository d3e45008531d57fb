export const documentsMigration = `
  create type document_category as enum ('lab', 'radiology', 'prescription', 'exam', 'other');
  create type document_mime_type as enum (
    'application/pdf', 'image/jpeg', 'image/png', 'image/heic', 'image/heif'
  );

  create table documents (
    id uuid primary key default gen_random_uuid(),
    -- A user's document has profile_id. A facility document has patient_id, code and content_hash.
    profile_id uuid references profiles on delete cascade,
    patient_id uuid references patients,
    code text unique,
    content_hash text,
    visit_id uuid references visits on delete set null,
    category document_category not null,
    date date not null,
    facility text not null,
    note text not null,
    rx_names text[] not null,
    search_text text not null,
    file_key text not null unique,
    mime_type document_mime_type not null,
    size_bytes integer not null,
    created_at timestamptz not null,
    check (num_nonnulls(profile_id, patient_id) = 1)
  );
  create index on documents (profile_id, date, created_at, id);
  create index on documents (patient_id, date, created_at, id);
  create index on documents (visit_id);

  -- Keeps a repeated upload from restoring a document that its owner has deleted.
  create table deleted_documents (
    profile_id uuid not null references profiles on delete cascade,
    document_id uuid not null,
    primary key (profile_id, document_id)
  );
`;
