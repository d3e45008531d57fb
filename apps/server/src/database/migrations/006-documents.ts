export const documentsMigration = `
  create type document_category as enum ('lab', 'radiology', 'prescription', 'exam', 'other');

  create table documents (
    id uuid primary key default gen_random_uuid(),
    -- A user's document has profile_id. A facility document has patient_id and code.
    profile_id uuid references profiles on delete cascade,
    patient_id uuid references patients,
    code text unique,
    visit_id uuid references visits on delete set null,
    category document_category not null,
    date date not null,
    facility text not null,
    note text not null,
    rx_names text[] not null,
    search_text text not null,
    file_key text not null unique,
    mime_type text not null,
    size_bytes integer not null,
    created_at timestamptz not null,
    check (num_nonnulls(profile_id, patient_id) = 1)
  );
  create index on documents (profile_id, date, id);
  create index on documents (patient_id, date, id);
  create index on documents (visit_id);
`;
